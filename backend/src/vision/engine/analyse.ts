import type { PhotoAnalysis } from '@event-photo-sales/contract';
import {
  type Area,
  around,
  heightOf,
  holds,
  toBox,
  union,
  widen,
  widthOf,
} from './area';
import type { NumberRead } from './number-reader';
import { MOST_PEOPLE, type Person } from './people-finder';
import { type Picture, pointIn } from './picture';
import { isBlurry } from './sharpness';
import { findTilt } from './tilt';

/** Someone less than this share of the tallest's height is in the background. */
const FOREGROUND = 0.5;

/** The card is larger than its digits. */
const cardOf = ({ frame }: NumberRead) =>
  widen(
    around(
      [-0.5, 0.5].flatMap((x) => [
        pointIn(frame, x, -0.5),
        pointIn(frame, x, 0.5),
      ]),
    ),
    frame.height / 2,
  );

export async function analyse(
  picture: Picture,
  people: Person[],
  bibs: NumberRead[],
  bystanders: Area[],
): Promise<PhotoAnalysis> {
  const tallest = Math.max(...people.map(({ body }) => heightOf(body)));
  const runners = people.filter(
    ({ body }) => heightOf(body) >= tallest * FOREGROUND,
  );
  // In a crowd, or where a bib has no wearer, some heads are unknown and no crop is safe.
  const framed =
    runners.length > 0 &&
    people.length + bystanders.length < MOST_PEOPLE &&
    bibs.every(({ frame }) => people.some(({ body }) => holds(body, frame)));
  const keep = [
    ...people.map(({ head }) => widen(head, 0, heightOf(head) * 0.05)),
    ...bibs.map(cardOf),
  ];
  const bodies = runners.map(({ body }) => widen(body, tallest * 0.1));
  return {
    tilt: await findTilt(picture, people),
    blurry: await isBlurry(
      picture,
      runners.flatMap(({ core, head }) => [
        core,
        widen(head, -widthOf(head) / 5, -heightOf(head) / 5),
      ]),
    ),
    runners: framed ? toBox(union([...bodies, ...bystanders]), picture) : null,
    keep: keep.map((area) => toBox(area, picture)),
  };
}
