import { joinBytes } from './join-bytes';

const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
/** Then the part's number, and how many there are. */
const PROFILE_HEADER = [...'ICC_PROFILE\0\x01\x01'].map((letter) =>
  letter.charCodeAt(0),
);

/** The same JPEG under an ICC profile, which must fit one segment of 64 KB. */
export function withProfile(
  jpeg: Uint8Array,
  icc: Uint8Array,
): Uint8Array<ArrayBuffer> {
  const length = 2 + PROFILE_HEADER.length + icc.length;
  if (length > 0xffff) throw new RangeError('The profile is over 64 KB');
  // JFIF and EXIF must stay first.
  let at = 2;
  while (jpeg[at] === 0xff && [APP0, APP1].includes(jpeg[at + 1]!))
    at += 2 + ((jpeg[at + 2]! << 8) | jpeg[at + 3]!);
  const head = [0xff, APP2, length >> 8, length & 0xff, ...PROFILE_HEADER];
  return joinBytes([jpeg.subarray(0, at), head, icc, jpeg.subarray(at)]);
}
