const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const QUANTIZATION = 0xdb;
const COMMENT = 0xfe;
/** Of the standard's luminance table, which encoders scale by the quality. */
const STANDARD_TABLE_SUM = 3688;

// APP0 (JFIF) and APP14 (Adobe) say how to decode the colours, so they stay.
const isMetadata = (marker: number) =>
  marker === COMMENT || (marker > 0xe0 && marker <= 0xef && marker !== 0xee);

/** Within a scan, 0xff is followed by 0 or by a restart marker. */
function endOfScan(jpeg: Buffer, from: number): number {
  let at = jpeg.indexOf(0xff, from);
  while (at >= 0 && (jpeg[at + 1] === 0 || jpeg[at + 1]! >> 3 === 0xd0 >> 3))
    at = jpeg.indexOf(0xff, at + 2);
  return at;
}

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
  const kept = [jpeg.subarray(0, 2)];
  for (let at = 2, parts = 0; jpeg[at] === 0xff && parts < 200; parts++) {
    const marker = jpeg[at + 1]!;
    if (marker === END_OF_IMAGE) {
      const table = kept.find((part) => part[1] === QUANTIZATION);
      return table && !isFinerThan(quality, table)
        ? Buffer.concat([...kept, jpeg.subarray(at, at + 2)])
        : undefined;
    }
    if (marker < 0xc0 || marker === 0xff || at + 4 > jpeg.length) break;
    const next = at + 2 + jpeg.readUInt16BE(at + 2);
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, next) : next;
    if (!isMetadata(marker)) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return undefined;
}
