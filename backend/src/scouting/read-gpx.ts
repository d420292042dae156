import type { LatLng } from '@event-photo-sales/contract';
import { setImmediate } from 'node:timers/promises';
import sax from 'sax';
import { ApiError } from '../common/api-error';

export const MAX_COURSE_POINTS = 100_000;
const MAX_DEPTH = 32;
const MAX_TAG_LENGTH = 1_000_000;
const CHUNK_LENGTH = 2 ** 16;

export const isPoint = (value: unknown): value is LatLng =>
  Array.isArray(value) &&
  value.length === 2 &&
  value.every(Number.isFinite) &&
  Math.abs(value[0]) <= 90 &&
  Math.abs(value[1]) <= 180;

const degrees = (text: unknown) => (String(text).trim() ? Number(text) : NaN);

/** The file's track, its segments joined; failing that, its route. The parser expands no declared entity. */
export async function readGpx(text: string): Promise<LatLng[]> {
  const parser = sax.parser(true);
  const track: LatLng[] = [];
  const route: LatLng[] = [];
  const refusal = (cause: string) =>
    new ApiError('invalid', `gpx, line ${parser.line + 1}: ${cause}`);
  let depth = 0;
  parser.onerror = (error) => {
    throw refusal(`not valid XML (${error.message.split('\n')[0]})`);
  };
  parser.onclosetag = () => depth--;
  parser.onopentag = ({ name, attributes: { lat, lon } }) => {
    if (++depth > MAX_DEPTH)
      throw refusal(`nested over ${MAX_DEPTH} levels deep`);
    const tag = name.slice(name.indexOf(':') + 1);
    if (tag !== 'trkpt' && tag !== 'rtept') return;
    const point = [degrees(lat), degrees(lon)];
    if (!isPoint(point))
      throw refusal(
        `a ${tag} needs a lat from -90 to 90 and a lon from -180 to 180`,
      );
    if ((tag === 'trkpt' ? track : route).push(point) > MAX_COURSE_POINTS)
      throw refusal(`over ${MAX_COURSE_POINTS} points`);
  };
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, start + CHUNK_LENGTH));
    if (parser.position - parser.startTagPosition > MAX_TAG_LENGTH)
      throw refusal(`a tag and its text are over ${MAX_TAG_LENGTH} characters`);
    // Sales keep flowing while a long file is read.
    await setImmediate();
  }
  parser.close();
  const points = [track, route].find((line) => line.length > 1);
  if (!points)
    throw new ApiError(
      'invalid',
      'gpx holds no track or route of two points or more',
    );
  return points;
}
