import { type Area, distance, heightOf, holds, widthOf } from './area';
import { type NumberRead, onBlack, readNumber } from './number-reader';
import { MOST_PEOPLE, type Person } from './people-finder';
import { part, type Picture } from './picture';
import type { TextReader } from './text-reader';

/** The detector misses bold digits less often when they are large. */
const TORSO_EDGE = 448;
/** Bounds the time spent on a photo of a results board. */
const MOST_LINES = 60;
const LEAST_CONFIDENCE = 0.3;
const SURE = 0.85;

/** The whole photo is seen larger when that may be the only look at some runner. */
const searchEdge = ({ width, height }: Picture, allFound: boolean) =>
  Math.max(allFound ? 640 : 960, width * 0.6, height * 0.6);

/** The rest of the number may lie outside the picture. */
const isCutOff = (picture: Picture, { frame }: NumberRead) =>
  Math.min(frame.x, picture.width - frame.x) < frame.width / 2;

async function numbersIn(reader: TextReader, picture: Picture, edge: number) {
  const lines = (await reader.find(picture, edge))
    .sort((a, b) => b.height - a.height)
    .slice(0, MOST_LINES);
  const reads: NumberRead[] = [];
  for (const line of lines) {
    const read = await readNumber(reader, picture, line);
    if (read && read.confidence >= LEAST_CONFIDENCE && !isCutOff(picture, read))
      reads.push(read);
  }
  return reads;
}

async function numbersOn(reader: TextReader, picture: Picture, torso: Area) {
  // Its digits would be under six pixels high.
  if (heightOf(torso) < 64 || widthOf(torso) < 16) return [];
  const reads = await numbersIn(reader, part(picture, torso), TORSO_EDGE);
  for (const { frame } of reads) {
    frame.x += torso.left;
    frame.y += torso.top;
  }
  return reads;
}

/** Clocks, years, distances and banners read as numbers too. */
const mayBeScenery = (picture: Picture, { digits, frame }: NumberRead) =>
  digits.length < 3 ||
  /^20[0-4]\d$/.test(digits) ||
  frame.y < picture.height / 4 ||
  onBlack(picture, frame);

/** A part of the same bib, the small print beside it, or a worse read of it. */
function yieldsTo(read: NumberRead, other: NumberRead): boolean {
  const gap = distance(read.frame, other.frame);
  if (read.digits !== other.digits && other.digits.includes(read.digits))
    return gap < other.frame.width && other.confidence >= read.confidence / 2;
  if (read.digits.includes(other.digits)) return false;
  if (read.frame.height < other.frame.height * 0.65)
    return gap < other.frame.width && other.confidence >= SURE;
  return gap < other.frame.height / 2 && other.confidence > read.confidence;
}

/** Reads the whole photo, then looks closer at each person on whom nothing is sure. */
export async function findBibs(
  reader: TextReader,
  picture: Picture,
  people: Person[],
): Promise<NumberRead[]> {
  // With nobody found, or a crowd, an unseen runner may wear any number.
  const allFound = people.length > 0 && people.length < MOST_PEOPLE;
  const reads = await numbersIn(reader, picture, searchEdge(picture, allFound));
  const isSure = (read: NumberRead) =>
    read.confidence >= SURE && !mayBeScenery(picture, read);
  const isUnread = (torso: Area) =>
    !reads.some((read) => holds(torso, read.frame) && isSure(read));

  const torsos = people.map(({ torso }) => torso);
  for (const torso of torsos.filter(isUnread))
    reads.push(...(await numbersOn(reader, picture, torso)));

  // What may be scenery counts only on someone who has no better number. A lone digit always needs a wearer.
  const unread = torsos.filter(isUnread);
  const worn = reads.filter(
    (read) =>
      (!allFound && read.digits.length > 1) ||
      !mayBeScenery(picture, read) ||
      unread.some((torso) => holds(torso, read.frame)),
  );
  return worn.filter((read) => !worn.some((other) => yieldsTo(read, other)));
}
