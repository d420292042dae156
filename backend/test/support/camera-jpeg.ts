import sharp from 'sharp';
import { plainJpeg } from './clients';

/** One red, as an Adobe RGB camera stores it and as sRGB has it. */
export const STORED_RED = [201, 60, 50];
export const TRUE_RED = [233, 56, 46];

const hex = (value, digits) => value.toString(16).padStart(digits, '0');
const short = (tag, value) => `${tag}000300000001${hex(value, 4)}0000`;
const pointer = (tag, offset) => `${tag}000400000001${hex(offset, 8)}`;
const directory = (...entries) =>
  `${hex(entries.length, 4)}${entries.join('')}00000000`;

/** That JPEG with a camera's EXIF block, which sharp cannot write. */
export function withCameraTags(
  jpeg,
  { orientation = 1, colourSpace = 0xffff, index = 'R03' } = {},
) {
  const tiff = [
    '4d4d002a00000008',
    directory(short('0112', orientation), pointer('8769', 38)),
    directory(short('a001', colourSpace), pointer('a005', 68)),
    directory(`0001000200000004${Buffer.from(`${index}\0`).toString('hex')}`),
  ].join('');
  const segment = `ffe1${hex(8 + tiff.length / 2, 4)}457869660000${tiff}`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(segment, 'hex'),
    jpeg.subarray(2),
  ]);
}

export const cameraJpeg = async (width, height, tags = {}) =>
  withCameraTags(await plainJpeg(width, height, `rgb(${STORED_RED})`), tags);

/** How far a plain JPEG is from that colour, to a viewer that takes it for sRGB. */
export async function colourError(jpeg, colour) {
  const pixels = await sharp(jpeg, { ignoreIcc: true }).raw().toBuffer();
  return Math.max(...colour.map((value, at) => Math.abs(pixels[at] - value)));
}
