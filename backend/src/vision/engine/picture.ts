import sharp from 'sharp';
import { type Area, heightOf, type Point, widthOf } from './area';

/** Upright RGB pixels, row by row. */
export interface Picture {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A rectangle in pixels, turned clockwise about its centre by `angle` radians. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

export async function openPicture(
  source: string | Buffer,
  longEdge: number,
): Promise<Picture> {
  const { data, info } = await sharp(source, {
    autoOrient: true,
    failOn: 'truncated',
  })
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export const toSharp = ({ data, width, height }: Picture) =>
  sharp(data, { raw: { width, height, channels: 3 } });

/** One byte of brightness a pixel, smoothed by that many pixels to quieten noise. */
export const brightness = (picture: Picture, sigma: number): Promise<Buffer> =>
  toSharp(picture)
    .greyscale()
    .blur({ sigma, minAmplitude: 0.02 })
    .raw()
    .toBuffer();

/** To about that long edge, in the steps of 32 pixels that the detectors need. */
export async function scaled(
  picture: Picture,
  longEdge: number,
): Promise<Picture> {
  const scale = longEdge / Math.max(picture.width, picture.height);
  const fitted = (side: number) => Math.round((side * scale) / 32) * 32 || 32;
  const [width, height] = [fitted(picture.width), fitted(picture.height)];
  const data = await toSharp(picture)
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  return { data, width, height };
}

/** The whole pixels of an area that lies in the picture. */
export function part(picture: Picture, area: Area): Picture {
  const [left, top] = [Math.floor(area.left), Math.floor(area.top)];
  const width = Math.max(1, Math.floor(widthOf(area)));
  const height = Math.max(1, Math.floor(heightOf(area)));
  const data = new Uint8Array(width * height * 3);
  for (let row = 0; row < height; row++) {
    const start = ((top + row) * picture.width + left) * 3;
    data.set(picture.data.subarray(start, start + width * 3), row * width * 3);
  }
  return { data, width, height };
}

/** The point that lies `across` and `down` a frame, from -0.5 to 0.5. */
export function pointIn(frame: Frame, across: number, down: number): Point {
  const [cos, sin] = [Math.cos(frame.angle), Math.sin(frame.angle)];
  const [x, y] = [across * frame.width, down * frame.height];
  return { x: frame.x + x * cos - y * sin, y: frame.y + x * sin + y * cos };
}

/** A frame's content, upright and at that size. Past the border, the border repeats. */
export function cut(
  picture: Picture,
  frame: Frame,
  width: number,
  height: number,
): Picture {
  // Shrinking averages several samples a pixel, or fine detail would alias.
  const samples = Math.min(4, Math.ceil(frame.height / height - 0.25)) || 1;
  const [columns, rows] = [width * samples, height * samples];
  const start = pointIn(frame, 0.5 / columns - 0.5, 0.5 / rows - 0.5);
  const offset = { ...frame, x: 0, y: 0 };
  const right = pointIn(offset, 1 / columns, 0);
  const below = pointIn(offset, 0, 1 / rows);
  const { data } = picture;
  const stride = picture.width * 3;
  const within = (value: number, size: number) =>
    Math.max(0, Math.min(size - 1.001, value - 0.5));
  const sums = new Float32Array(width * height * 3);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const x = within(
        start.x + column * right.x + row * below.x,
        picture.width,
      );
      const y = within(
        start.y + column * right.y + row * below.y,
        picture.height,
      );
      const [dx, dy] = [x % 1, y % 1];
      let from = Math.floor(y) * stride + Math.floor(x) * 3;
      let to =
        (Math.floor(row / samples) * width + Math.floor(column / samples)) * 3;
      for (let channel = 0; channel < 3; channel++, from++, to++) {
        const upper = data[from]! * (1 - dx) + data[from + 3]! * dx;
        const lower =
          data[from + stride]! * (1 - dx) + data[from + stride + 3]! * dx;
        sums[to]! += (upper * (1 - dy) + lower * dy) / samples ** 2;
      }
    }
  }
  return {
    data: new Uint8Array(new Uint8ClampedArray(sums).buffer),
    width,
    height,
  };
}
