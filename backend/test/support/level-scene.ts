import sharp from 'sharp';

export const LEVEL = { level: true, emptyCorners: 0 };

/** Looks at the horizon and the corners of a straightened `bibPhoto` of one runner. */
export async function inspectScene(jpeg) {
  const { data, info } = await sharp(jpeg)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixel = (x, y) => data.subarray(3 * (y * width + x));
  const lastRowOfSky = (share) =>
    Array.from(
      { length: height },
      (_, y) => pixel(Math.round(share * width), y)[2],
    ).findLastIndex((blue) => blue > 220);
  const reds = [0, width - 1].flatMap((x) =>
    [0, height - 1].map((y) => pixel(x, y)[0]),
  );
  return {
    level: Math.abs(lastRowOfSky(0.25) - lastRowOfSky(0.75)) < 6,
    // Black on a phone, white in a browser.
    emptyCorners: reds.filter((red) => red < 30 || red > 220).length,
  };
}
