import sharp from 'sharp';

const SIDE = 256;
const SEA_LEVEL = 32_768;
/** Finer steps would only make the file larger. */
const STEPS_PER_METRE = 4;

// IGN marks no data with -99999 or -9999, and resampling blurs those marks.
const isHeight = (metres: number) => metres > -450 && metres < 9000;

/** A grid of floats as the PNG that MapLibre reads, or nothing if it holds no height. */
export async function toTerrarium(floats: Buffer): Promise<Buffer> {
  if (floats.length !== SIDE * SIDE * 4)
    throw new Error(`The reply is not ${SIDE} by ${SIDE} heights`);
  const heights = Float32Array.from({ length: SIDE * SIDE }, (_, index) =>
    floats.readFloatLE(index * 4),
  );
  const known = heights.filter(isHeight);
  if (!known.length) return Buffer.alloc(0);
  // The sea, or the land past a border, lies level with the lowest ground and makes no pit.
  const floor = Math.max(
    0,
    known.reduce((a, b) => Math.min(a, b)),
  );
  const pixels = Buffer.alloc(heights.length * 3);
  heights.forEach((metres, index) => {
    const steps = Math.round(
      (SEA_LEVEL + (isHeight(metres) ? metres : floor)) * STEPS_PER_METRE,
    );
    pixels.writeUIntBE(steps * (256 / STEPS_PER_METRE), index * 3, 3);
  });
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}
