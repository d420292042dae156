import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../common/api-error';
import type { PhotoSettings } from './photo-settings';

const MAX_MEGAPIXELS = 120;
const THUMBNAIL_SHORT_EDGE = 360;

// Each file is read once, and a cached one could not be deleted on Windows.
sharp.cache(false);

export interface PreparedJpeg {
  /** Unset when the source is fit to serve, which spares it a second compression. */
  full?: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

export async function inspect(source: string | Buffer): Promise<Metadata> {
  const metadata = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new ApiError('unsupported_format', 'The body is not a JPEG image');
    });
  if (metadata.format !== 'jpeg') {
    const format =
      metadata.format === 'heif' ? 'HEIC/HEIF' : metadata.format.toUpperCase();
    throw new ApiError('unsupported_format', `The body is ${format}, not JPEG`);
  }
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'too_large',
      `The photo is over ${MAX_MEGAPIXELS} megapixels`,
    );
  }
  return metadata;
}

/** Upright, in sRGB, within the platform's size and without metadata. */
export async function prepareJpeg(
  source: string | Buffer,
  settings: PhotoSettings,
): Promise<PreparedJpeg> {
  const { width, height, exif, xmp, iptc, icc, comments, space } =
    await inspect(source);
  const edge = settings.PHOTO_LONG_EDGE;
  const fit =
    !(exif || xmp || iptc || icc || comments) &&
    space === 'srgb' &&
    Math.max(width, height) <= edge;
  const open = () => sharp(source, { autoOrient: true, failOn: 'truncated' });
  const [thumbnail, full] = await Promise.all([
    open()
      .resize(THUMBNAIL_SHORT_EDGE, THUMBNAIL_SHORT_EDGE, {
        fit: 'outside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: 72 })
      .toBuffer(),
    fit
      ? undefined
      : open()
          .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
          .jpeg({ quality: settings.PHOTO_QUALITY })
          .toBuffer({ resolveWithObject: true }),
  ]).catch(() => {
    throw new ApiError('unreadable_image', 'The JPEG is cut off or damaged');
  });
  return {
    thumbnail,
    full: full?.data,
    width: full?.info.width ?? width,
    height: full?.info.height ?? height,
  };
}
