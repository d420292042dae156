import sharp from 'sharp';

/** A phone's photo with its position, and the same file as Android hands it over: blanked in place. */
export async function locatedJpeg(width = 1200, height = 800) {
  const original = await sharp({
    create: { width, height, channels: 3, background: '#c84' },
  })
    .withExif({ IFD3: { GPSLatitude: '45/1 55/1 25/1' } })
    .jpeg({ quality: 95 })
    .toBuffer();
  const latitude = Buffer.alloc(24);
  [45, 1, 55, 1, 25, 1].forEach((value, at) =>
    latitude.writeUInt32LE(value, 4 * at),
  );
  const at = original.indexOf(latitude);
  return { original, blanked: Buffer.from(original).fill(0, at, at + 24) };
}
