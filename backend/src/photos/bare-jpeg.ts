import { isMetadata, jpegParts } from '@event-photo-sales/contract/camera';

const QUANTIZATION = 0xdb;
/** APP0 (JFIF) and APP14 (Adobe) say how to decode the colours, so they stay. */
const COLOUR_MARKERS = [0xe0, 0xee];
/** Of the standard's luminance table, which encoders scale by the quality. */
const STANDARD_TABLE_SUM = 3688;

function isFinerThan(quality: number, table: Buffer): boolean {
  const scale = quality < 50 ? 50 / quality : 2 - quality / 50;
  const sum = table.subarray(5, 69).reduce((total, step) => total + step, 0);
  return sum < 0.95 * scale * STANDARD_TABLE_SUM;
}

/**
 * The same pixels, without metadata or anything after the image. Undefined for
 * a JPEG finer than that quality, or laid out unusually: compress it instead.
 */
export function bareJpeg(jpeg: Buffer, quality: number): Buffer | undefined {
  const kept = jpegParts(jpeg)?.filter(
    (part) => !isMetadata(part) || COLOUR_MARKERS.includes(part[1]!),
  );
  const table = kept?.find((part) => part[1] === QUANTIZATION);
  return kept && table && !isFinerThan(quality, table)
    ? Buffer.concat(kept)
    : undefined;
}
