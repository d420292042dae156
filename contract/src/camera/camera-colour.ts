import { load } from 'exifreader';
import { ADOBE_RGB_PROFILE } from './adobe-rgb-profile';
import { withProfile } from './with-profile';

const SRGB = 1;
/** Not in the EXIF standard, but some cameras write it. */
const ADOBE_RGB = 2;

/**
 * Whether a JPEG, or its EXIF block, is Adobe RGB by its tags alone. Cameras
 * embed no profile, and most decoders then take the pixels for sRGB.
 */
export function lacksCameraProfile(bytes: Uint8Array): boolean {
  try {
    const { exif, icc } = load(bytes, {
      expanded: true,
      includeTags: { exif: ['ColorSpace', 'InteroperabilityIndex'], icc: true },
    });
    const space = exif?.ColorSpace?.value;
    // An editor that converts to sRGB says so, but may leave the camera's index behind.
    if (icc || space === SRGB) return false;
    return (
      space === ADOBE_RGB || exif?.InteroperabilityIndex?.description === 'R03'
    );
  } catch {
    // Damaged tags are no reason to refuse a photo.
    return false;
  }
}

/** A copy that every decoder shows in its true colours, or undefined if the file needs none. */
export function withCameraProfile(
  file: Uint8Array,
): Uint8Array<ArrayBuffer> | undefined {
  const isJpeg = file[0] === 0xff && file[1] === 0xd8;
  return isJpeg && lacksCameraProfile(file)
    ? withProfile(file, ADOBE_RGB_PROFILE)
    : undefined;
}
