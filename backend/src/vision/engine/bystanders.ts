import { type Area, clip, heightOf, union } from './area';
import { isNewHead, type PeopleFinder, type Person } from './people-finder';
import { part, type Picture } from './picture';

/** Of the width. The two halves overlap, so that someone in the middle is whole in one. */
const HALF = 0.55;
/** Someone less than this share of the tallest's height is scenery. */
const NOTICED = 0.2;

/** The heads of those behind `people`, who are too small or too hidden to be found in the whole photo. */
export async function findBystanders(
  finder: PeopleFinder,
  picture: Picture,
  people: Person[],
): Promise<Area[]> {
  if (!people.length) return [];
  const tallest = Math.max(...people.map(({ body }) => heightOf(body)));
  const heads = people.map(({ head }) => head);
  // Far or near, heads are at much the same height in a photo.
  const top = Math.max(0, union(heads).top - tallest / 4);
  for (const start of [0, 1 - HALF]) {
    const left = start * picture.width;
    const right = left + HALF * picture.width;
    const view = clip(
      { left, top, right, bottom: top + tallest * 0.9 },
      picture,
    );
    for (const { body, head } of await finder.find(part(picture, view))) {
      const placed = {
        left: head.left + left,
        top: head.top + top,
        right: head.right + left,
        bottom: head.bottom + top,
      };
      if (isNewHead(placed, heads) && heightOf(body) >= tallest * NOTICED)
        heads.push(placed);
    }
  }
  return heads.slice(people.length);
}
