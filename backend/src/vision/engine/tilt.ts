import { holds } from './area';
import type { Person } from './people-finder';
import type { Picture } from './picture';
import { type Segment, segmentsOf } from './segments';

/** Less is not seen, and more was meant. */
const [LEAST_TILT, MOST_TILT] = [0.8, 12];
const AGREEMENT_DEGREES = 1.2;
const MAJORITY = 0.6;
/** From one side of the photo to the other, in degrees, when the camera looks up or down. */
const SPLAYS = [0, 2, -2, 4, -4, 6, -6];

const total = (segments: Segment[]) =>
  segments.reduce((sum, { length }) => sum + length, 0);

const meanLean = (segments: Segment[]) =>
  segments.reduce((sum, { lean, length }) => sum + lean * length, 0) /
  total(segments);

const near = (segments: Segment[], lean: number) =>
  segments.filter((other) => Math.abs(other.lean - lean) <= AGREEMENT_DEGREES);

const longest = (groups: Segment[][]) =>
  groups.reduce(
    (best, group) => (total(group) > total(best) ? group : best),
    [],
  );

const consensus = (segments: Segment[]) =>
  longest(segments.map(({ lean }) => near(segments, lean)));

/** Posts, walls and trunks must mostly agree, on both sides of the photo. */
function leanOfPosts(uprights: Segment[], width: number): number | undefined {
  const side = ({ x }: Segment) => x / width - 0.5;
  const agreed = longest(
    SPLAYS.map((splay) =>
      consensus(
        uprights.map((post) => ({
          ...post,
          lean: post.lean - splay * side(post),
        })),
      ),
    ),
  );
  const sure =
    total(agreed) >= Math.max(0.5, total(uprights) * MAJORITY) &&
    [-1, 1].every(
      (sign) => total(agreed.filter((post) => sign * side(post) > 0)) >= 0.1,
    );
  return sure ? meanLean(agreed) : undefined;
}

/** One straight line across most of the photo, with most level edges parallel to it. */
function leanOfHorizon(
  levels: Segment[],
  picture: Picture,
): number | undefined {
  const agreed = consensus(levels);
  const slope = Math.tan((meanLean(agreed) * Math.PI) / 180);
  const line = longest(
    agreed.map((one) =>
      agreed.filter(
        ({ x, y }) => Math.abs(y - one.y - (x - one.x) * slope) < 4,
      ),
    ),
  );
  const breadth = picture.width / Math.max(picture.width, picture.height);
  const sure =
    total(line) >= breadth / 2 && total(agreed) >= total(levels) * MAJORITY;
  return sure ? meanLean(line) : undefined;
}

/** A hillside slopes by itself, and an arch may sag: what stands there must lean the same way. */
function isConfirmed(tilt: number, uprights: Segment[], people: Person[]) {
  const follows = (lean: number) => Math.abs(lean - tilt) < Math.abs(lean);
  return (
    (total(uprights) < 0.3 || follows(meanLean(consensus(uprights)))) &&
    (!people.length ||
      people.filter(({ lean }) => follows(lean)).length > people.length / 2)
  );
}

/** The degrees clockwise that level the photo, or null when it is level or unsure. */
export async function findTilt(
  picture: Picture,
  people: Person[],
): Promise<number | null> {
  const segments = (await segmentsOf(picture)).filter(
    (segment) => !people.some(({ body }) => holds(body, segment)),
  );
  const uprights = segments.filter(({ upright }) => upright);
  const levels = segments.filter(({ upright }) => !upright);
  const lean =
    leanOfPosts(uprights, picture.width) ?? leanOfHorizon(levels, picture) ?? 0;
  const seen = Math.abs(lean) >= LEAST_TILT && Math.abs(lean) <= MOST_TILT;
  return seen && isConfirmed(lean, uprights, people)
    ? Math.round(-lean * 10) / 10
    : null;
}
