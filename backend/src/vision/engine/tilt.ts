import { sum } from '@event-photo-sales/contract';
import { holds } from './area';
import type { Person } from './people-finder';
import type { Picture } from './picture';
import { type Segment, segmentsOf } from './segments';

/** Less is not seen, and more was meant. */
const [LEAST_TILT, MOST_TILT] = [1, 13];
/** The least chance that turning helps, and ends within `CLOSE` degrees of level. */
const SURE = 0.8;
const CLOSE = 3;
/** The leans that are weighed, in degrees clockwise. */
const LEANS = Array.from({ length: 145 }, (_, index) => (index - 72) / 4);
const LEVEL = LEANS.indexOf(0);
/** How far plumb lines fan out along the long edge, in degrees, when the camera looks up or down. */
const SPLAYS = [0, 3, -3, 6, -6, 9, -9, 13, -13, 18, -18];
/** Any photo has about this many segments at any lean. */
const BY_CHANCE = 8;

/** The log of the odds of each of `LEANS`. The weights below were fitted on turned photos. */
type Odds = number[];

const together = (...cues: Odds[]): Odds =>
  LEANS.map((_, index) => sum(cues.map((odds) => odds[index]!)));

/** The root, since the segments of one wall are no separate witnesses. */
function support(segments: Segment[], tolerance: number): Odds {
  return LEANS.map((candidate) => {
    let votes = BY_CHANCE;
    for (const { lean, strength } of segments) {
      const off = (lean - candidate) / tolerance;
      if (Math.abs(off) < 4) votes += strength * Math.exp((-off * off) / 2);
    }
    return Math.sqrt(votes);
  });
}

/** Posts, walls and trunks point to one vanishing point, and the line to it from the centre is plumb. */
function oddsOfUprights(uprights: Segment[]): Odds {
  const bySplay = SPLAYS.map((splay) => {
    const nearness = (splay * Math.PI) / 180;
    const centred = uprights.map((post) => ({
      ...post,
      lean: post.lean - (splay * post.x) / (1 - nearness * post.y),
    }));
    return support(centred, 1.2).map(
      (odds) => 2 * odds - 0.22 * Math.abs(splay),
    );
  });
  return LEANS.map((_, index) =>
    Math.max(...bySplay.map((odds) => odds[index]!)),
  );
}

/** A weak cue: runners lean into their stride, and all the same way. */
const oddsOfPeople = (people: Person[]): Odds =>
  LEANS.map(
    (candidate) =>
      -sum(
        people.map(({ lean }) => Math.log1p(((lean - candidate) / 6) ** 2)),
      ) / Math.sqrt(people.length || 1),
  );

/** Kerbs and shadows recede, so level edges count half as much as uprights, and loosely. */
async function oddsOfLevels(picture: Picture, people: Person[]): Promise<Odds> {
  const { width, height } = picture;
  const edge = Math.max(width, height);
  const isWorn = ({ x, y }: Segment) =>
    people.some(({ body }) =>
      holds(body, { x: width / 2 + y * edge, y: height / 2 - x * edge }),
    );
  const levels = await segmentsOf(picture, 90);
  return support(
    levels.filter((segment) => !isWorn(segment)),
    2,
  );
}

/** The degrees clockwise that level the photo, or null when it is level or unsure. */
export async function findTilt(
  picture: Picture,
  people: Person[],
): Promise<number | null> {
  const standing = together(
    oddsOfUprights(await segmentsOf(picture, 0)),
    oddsOfPeople(people),
  );
  const odds = together(
    standing,
    await oddsOfLevels(picture, people),
    // Most photos are nearly level.
    LEANS.map((lean) => -0.15 * Math.abs(lean)),
  );
  const best = odds.indexOf(Math.max(...odds));
  const tilt = LEANS[best]!;
  const chances = odds.map((value) => Math.exp(value - odds[best]!));
  const helped = chances.filter(
    (_, index) =>
      Math.abs(LEANS[index]! - tilt) < Math.min(CLOSE, Math.abs(LEANS[index]!)),
  );
  const sure =
    sum(helped) >= sum(chances) * SURE &&
    // A hillside slopes by itself: what stands there must lean with it.
    standing[best]! >= standing[LEVEL]!;
  const seen = Math.abs(tilt) >= LEAST_TILT && Math.abs(tilt) <= MOST_TILT;
  return sure && seen ? -tilt : null;
}
