import { type Area, distance, heightOf, holds, widthOf } from './area';
import { type NumberRead, onBlack, readNumber } from './number-reader';
import { MOST_PEOPLE, type PeopleFinder } from './people-finder';
import { part, type Picture } from './picture';
import type { TextReader } from './text-reader';

const TORSO_EDGE = 288;
/** Bounds the time spent on a photo of a results board. */
const MOST_LINES = 60;
const LEAST_CONFIDENCE = 0.3;
const SURE = 0.85;

/** A small photo is enlarged, since the detector misses digits of a few pixels. */
const searchEdge = ({ width, height }: Picture) =>
  Math.max(960, width * 0.6, height * 0.6);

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
  if (Math.min(widthOf(torso), heightOf(torso)) < 16) return [];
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

/**
 * Reads the whole photo. Finding the people costs as much again, so it is done
 * only when a read needs a wearer, or to look closer when nothing is sure.
 */
export async function findBibs(
  reader: TextReader,
  peopleFinder: () => Promise<PeopleFinder>,
  picture: Picture,
): Promise<NumberRead[]> {
  let reads = await numbersIn(reader, picture, searchEdge(picture));
  const suspects = reads.filter((read) => mayBeScenery(picture, read));
  const sure = reads.filter(
    (read) => read.confidence >= SURE && !suspects.includes(read),
  );
  if (!sure.length || sure.length < reads.length) {
    const people = await (await peopleFinder()).find(picture);
    // With nobody found, or a crowd, an unseen runner may wear it.
    if (people.length && people.length < MOST_PEOPLE) {
      reads = reads.filter(
        (read) =>
          !suspects.includes(read) ||
          people.some(({ torso }) => holds(torso, read.frame)),
      );
    }
    for (const { torso } of people) {
      if (!sure.some(({ frame }) => holds(torso, frame)))
        reads.push(...(await numbersOn(reader, picture, torso)));
    }
  }
  return reads.filter((read) => !reads.some((other) => yieldsTo(read, other)));
}
