import type { LatLng } from '@event-photo-sales/contract';
import { setImmediate } from 'node:timers/promises';
import sax from 'sax';
import { ApiError } from '../../common/api-error';
import { hasFix, isPoint, MAX_COURSE_POINTS, readDegrees } from './points';

const MAX_DEPTH = 32;
const MAX_TAG_LENGTH = 1_000_000;
const MAX_SEGMENTS = 5_000;
const CHUNK_LENGTH = 2 ** 16;
const LONGEST_ENTITY = 32;
const BARE_AMPERSAND = /&(?!#?\w+;)/g;

export interface GpxSegment {
  points: LatLng[];
  firstTime?: string;
  lastTime?: string;
}

/** A track, or a route, which has one segment. */
export interface GpxLine {
  name: string;
  segments: GpxSegment[];
}

/** Cut between entities, with each bare `&` escaped as its author should have. */
function* chunksOf(text: string): Generator<string> {
  for (let start = 0; start < text.length;) {
    let chunk = text.slice(start, start + CHUNK_LENGTH);
    const last = chunk.lastIndexOf('&');
    if (last > CHUNK_LENGTH - LONGEST_ENTITY) chunk = chunk.slice(0, last);
    start += chunk.length;
    yield chunk.replace(BARE_AMPERSAND, '&amp;');
  }
}

/** The points that have a fix, as the file groups them. The parser expands no declared entity. */
export async function parseGpx(
  text: string,
): Promise<Record<'tracks' | 'routes', GpxLine[]>> {
  const parser = sax.parser(true);
  const refusal = (cause: string) =>
    new ApiError('invalid', `gpx, line ${parser.line + 1}: ${cause}`);
  const lines = { trkpt: [] as GpxLine[], rtept: [] as GpxLine[] };
  const counts = { trkpt: 0, rtept: 0, segments: 0 };
  const path: string[] = [];
  let line: GpxLine = { name: '', segments: [] };
  let segment: GpxSegment | undefined;
  let [point, time, content] = [undefined as LatLng | undefined, '', ''];

  function keep(tag: keyof typeof lines, place: LatLng) {
    if (++counts[tag] > MAX_COURSE_POINTS)
      throw refusal(`over ${MAX_COURSE_POINTS} points`);
    if (!segment) {
      if (++counts.segments > MAX_SEGMENTS)
        throw refusal(`over ${MAX_SEGMENTS} segments`);
      segment = { points: [], firstTime: time };
      if (line.segments.push(segment) === 1) lines[tag].push(line);
    }
    segment.points.push(place);
    segment.lastTime = time;
  }

  parser.onerror = (error) => {
    throw refusal(`not valid XML (${error.message.split('\n')[0]})`);
  };
  parser.ontext = (part) => (content += part);
  parser.oncdata = (part) => (content += part.replaceAll('&amp;', '&'));
  parser.onopentag = ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    if (path.push(tag) > MAX_DEPTH)
      throw refusal(`nested over ${MAX_DEPTH} levels deep`);
    content = '';
    if (tag === 'trk' || tag === 'rte')
      [line, segment] = [{ name: '', segments: [] }, undefined];
    else if (tag === 'trkseg') segment = undefined;
    else if (tag === 'trkpt' || tag === 'rtept') {
      const { lat, lon } = attributes as Record<string, string>;
      const place = [readDegrees(lat), readDegrees(lon)];
      [point, time] = [undefined, ''];
      if (!hasFix(place)) return;
      if (!isPoint(place))
        throw refusal(
          `a ${tag} needs a lat from -90 to 90 and a lon from -180 to 180`,
        );
      point = place;
    }
  };
  parser.onclosetag = () => {
    const [tag, parent] = [path.pop(), path.at(-1)];
    if (tag === 'name' && (parent === 'trk' || parent === 'rte'))
      line.name = content.replace(/\s+/g, ' ').trim();
    else if (tag === 'time') time = content;
    else if (tag === 'fix' && content.trim() === 'none') point = undefined;
    else if ((tag === 'trkpt' || tag === 'rtept') && point) keep(tag, point);
  };

  for (const chunk of chunksOf(text)) {
    parser.write(chunk);
    if (parser.position - parser.startTagPosition > MAX_TAG_LENGTH)
      throw refusal(`a tag and its text are over ${MAX_TAG_LENGTH} characters`);
    // Sales keep flowing while a long file is read.
    await setImmediate();
  }
  parser.close();
  return { tracks: lines.trkpt, routes: lines.rtept };
}
