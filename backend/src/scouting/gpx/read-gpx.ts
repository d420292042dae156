import {
  kmBetween,
  type LatLng,
  measureLine,
} from '@event-photo-sales/contract';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../common/api-error';
import { chainInOrder } from './chain-by-ends';
import {
  chainSegments,
  chainTracks,
  MAX_UNORDERED_SECTIONS,
} from './one-course';
import { otherFormatFault } from './other-format';
import { type GpxLine, type GpxSegment, parseGpx } from './parse-gpx';
import { MAX_COURSE_POINTS } from './points';
import { pointsAlong, type Section, sum, toSection } from './section';

const MOST_LISTED = 30;
const LONGEST_NAME = 200;
const NEAREST_STRAY_KM = 2;

interface Track extends Section {
  isRoute: boolean;
  /** One of several courses that the file holds as segments of one track. */
  standsAlone: boolean;
}

const invalid = (message: string) => new ApiError('invalid', message);

/** A receiver may log where it last was: a lone point, further off than the track is long. */
function withoutStrays(segments: GpxSegment[]): GpxSegment[] {
  const lines = segments.filter(({ points }) => points.length > 1);
  if (!lines.length || lines.length === segments.length) return segments;
  const km = sum(lines.map(({ points }) => measureLine(points).kms.at(-1)!));
  const ends = [lines[0]!.points[0]!, lines.at(-1)!.points.at(-1)!];
  const reach = Math.max(km, NEAREST_STRAY_KM);
  return segments.filter(
    ({ points }) =>
      points.length > 1 ||
      ends.some((end) => kmBetween(end, points[0]!) <= reach),
  );
}

/** A lone point has no direction, so it stays with its neighbour. */
function withoutLonePoints(segments: GpxSegment[]): GpxSegment[] {
  const kept: GpxSegment[] = [];
  for (const segment of segments) {
    const last = kept.at(-1);
    if (last && (last.points.length === 1 || segment.points.length === 1)) {
      last.points = last.points.concat(segment.points);
      last.lastTime = segment.lastTime;
    } else kept.push(segment);
  }
  return kept;
}

function tracksOf({ name, segments }: GpxLine, isRoute: boolean): Track[] {
  const sections = withoutLonePoints(withoutStrays(segments)).map(
    ({ points, firstTime = '', lastTime = '' }) =>
      toSection(name, points, [Date.parse(firstTime), Date.parse(lastTime)]),
  );
  const chain = chainSegments(sections);
  const courses =
    chain && chain.length > 1
      ? [
          toSection(name, pointsAlong(chain), [
            sections[0]!.startedAt,
            sections.at(-1)!.finishedAt,
          ]),
        ]
      : sections;
  return courses
    .filter(({ km }) => km > 0)
    .map((course) => ({ ...course, isRoute, standsAlone: !chain }));
}

function listOf(tracks: Track[]): string {
  const listed = tracks
    .slice(0, MOST_LISTED)
    .map(({ name, km, isRoute }, at) => {
      const label = name
        ? JSON.stringify(name.slice(0, LONGEST_NAME))
        : 'unnamed';
      return `${at + 1}. ${label} (${isRoute ? 'route, ' : ''}${km.toFixed(1)} km)`;
    });
  const more = tracks.length - listed.length;
  return listed.join(', ') + (more ? `, and ${more} more` : '');
}

/** Some apps save a track twice, and many save it again as a route. */
function distinct(tracks: Track[]): Track[] {
  const lines = tracks.filter(({ isRoute }) => isRoute === tracks[0]!.isRoute);
  const isCopy = (one: Track, other: Track) =>
    one.km === other.km &&
    one.name === other.name &&
    isDeepStrictEqual(one.polyline, other.polyline);
  return lines.filter(
    (track, at) => lines.findIndex((other) => isCopy(track, other)) === at,
  );
}

const plain = (name: string) =>
  name.normalize().replace(/\s+/g, ' ').trim().toLowerCase();

function chosen(tracks: Track[], choice: string): Track[] {
  const named = tracks.filter(({ name }) => plain(name) === plain(choice));
  if (named.length) return named;
  const numbered = tracks[Number(choice) - 1];
  if (numbered) return [numbered];
  throw invalid(
    `track: gpx has no track ${JSON.stringify(choice)}. It holds ${listOf(tracks)}.`,
  );
}

/**
 * The file's one course. Each choice is a track's name or number, and several
 * are joined in the order given. With none, tracks win over routes.
 */
export async function readGpx(
  text: string,
  choices: string[] = [],
): Promise<LatLng[]> {
  const fault = otherFormatFault(text);
  if (fault) throw invalid(fault);
  const file = await parseGpx(text);
  if (Math.max(file.tracks.length, file.routes.length) > MAX_UNORDERED_SECTIONS)
    throw invalid(`gpx holds over ${MAX_UNORDERED_SECTIONS} tracks or routes`);
  const tracks = [
    ...file.tracks.flatMap((line) => tracksOf(line, false)),
    ...file.routes.flatMap((line) => tracksOf(line, true)),
  ];
  if (!tracks.length)
    throw invalid('gpx holds no track or route of two points or more');

  const courseOf = (candidates: Track[]): LatLng[] => {
    const parts = distinct(candidates);
    const apart = parts.length > 1 && parts.some((part) => part.standsAlone);
    const chain = apart ? undefined : chainTracks(parts);
    if (chain) return pointsAlong(chain);
    throw invalid(
      `gpx holds separate courses: ${listOf(tracks)}. Choose one by its name or number with track (--track on the command line), or give several to join them in that order.`,
    );
  };
  if (!choices.length) return courseOf(tracks);
  const parts: Section[] = [];
  let count = 0;
  for (const choice of choices) {
    const points = courseOf(chosen(tracks, choice));
    if ((count += points.length) > MAX_COURSE_POINTS)
      throw invalid(
        `track: the chosen tracks hold over ${MAX_COURSE_POINTS} points`,
      );
    parts.push(toSection(choice, points, [NaN, NaN]));
  }
  return pointsAlong(chainInOrder(parts));
}
