import { joinBytes } from './join-bytes';

const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
const MAX_PARTS = 200;

/** Within a scan, 0xff is followed by 0 or by a restart marker. */
function endOfScan(jpeg: Uint8Array, from: number): number {
  let at = jpeg.indexOf(0xff, from);
  while (at >= 0 && (jpeg[at + 1] === 0 || jpeg[at + 1]! >> 3 === 0xd0 >> 3))
    at = jpeg.indexOf(0xff, at + 2);
  return at;
}

/**
 * Each marker with its data, up to the end of the image and so without any
 * trailer. Undefined for another format, or a JPEG cut off or laid out unusually.
 */
export function jpegParts<Bytes extends Uint8Array>(
  jpeg: Bytes,
): Bytes[] | undefined {
  if (jpeg[0] !== 0xff || jpeg[1] !== START_OF_IMAGE) return undefined;
  const part = (from: number, to: number) => jpeg.subarray(from, to) as Bytes;
  const parts = [part(0, 2)];
  for (let at = 2; jpeg[at] === 0xff && parts.length <= MAX_PARTS;) {
    const marker = jpeg[at + 1]!;
    if (marker === END_OF_IMAGE) return [...parts, part(at, at + 2)];
    if (marker < 0xc0 || marker === 0xff || at + 4 > jpeg.length) break;
    const next = at + 2 + ((jpeg[at + 2]! << 8) | jpeg[at + 3]!);
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, next) : next;
    parts.push(part(at, end));
    at = end;
  }
  return undefined;
}

/** APP0 to APP15, and comments. */
export const isMetadata = (part: Uint8Array): boolean =>
  part[1] === COMMENT || part[1]! >> 4 === 0xe;

/**
 * A photo's image key is the sha256 of these bytes, which no change of metadata
 * alters. Stored keys and websites depend on this rule, so it must never change.
 */
export function imageKeyBytes(
  file: Uint8Array,
): Uint8Array<ArrayBuffer> | undefined {
  const parts = jpegParts(file)?.filter((part) => !isMetadata(part));
  return parts && joinBytes(parts);
}
