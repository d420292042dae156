import { readFile } from 'node:fs/promises';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../common/api-error';
import { bareJpeg } from './bare-jpeg';
import type { PhotoSettings } from './photo-settings';

const MAX_MEGAPIXELS = 120;
const THUMBNAIL_SHORT_EDGE = 360;

// Each file is read once, and a cached one could not be deleted on Windows.
sharp.cache(false);

export interface PreparedJpeg {
  full: Buffer;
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

/** Browsers and phones attach an sRGB profile under many names, so it is judged by its effect. */
async function isSrgb(
  jpeg: Buffer,
  { space, icc }: Metadata,
): Promise<boolean> {
  if (space !== 'srgb') return false;
  if (!icc) return true;
  const sample = (ignoreIcc: boolean) =>
    sharp(jpeg, { ignoreIcc }).resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  return Promise.all([sample(true), sample(false)]).then(
    ([plain, converted]) =>
      plain.every((value, at) => Math.abs(value - converted[at]!) <= 2),
    () => false,
  );
}

/** What the app has prepared is spared a second compression. */
async function asItIs(
  source: string | Buffer,
  metadata: Metadata,
  settings: PhotoSettings,
): Promise<Buffer | undefined> {
  const { width, height, orientation = 1 } = metadata;
  if (orientation !== 1 || Math.max(width, height) > settings.PHOTO_LONG_EDGE)
    return undefined;
  const jpeg = typeof source === 'string' ? await readFile(source) : source;
  const bare = bareJpeg(jpeg, settings.PHOTO_QUALITY);
  return bare && (await isSrgb(jpeg, metadata)) ? bare : undefined;
}

/** Upright, in sRGB, within the platform's size and quality, and without metadata. */
export async function prepareJpeg(
  source: string | Buffer,
  settings: PhotoSettings,
): Promise<PreparedJpeg> {
  const metadata = await inspect(source);
  const edge = settings.PHOTO_LONG_EDGE;
  const fit = await asItIs(source, metadata, settings);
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
    full: fit ?? full!.data,
    width: full?.info.width ?? metadata.width,
    height: full?.info.height ?? metadata.height,
  };
}
