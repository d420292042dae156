import {
  imageKeyBytes,
  lacksCameraProfile,
  withCameraProfile,
} from '@event-photo-sales/contract/camera';
import { subtle } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '../common/api-error';
import { DECODERS } from '../common/thread-pool';
import { bareJpeg } from './bare-jpeg';
import { isSrgb } from './is-srgb';
import type { PhotoSettings } from './photo-settings';

const MAX_MEGAPIXELS = 120;
// A progressive JPEG is decoded whole, at up to six bytes a pixel, however small its file.
const MAX_PROGRESSIVE_MEGAPIXELS = 64;
const decoding = pLimit(DECODERS);
const progressiveDecoding = pLimit(1);
const THUMBNAIL_SHORT_EDGE = 360;
const EXIF_HEADER = 'Exif\0\0';

// Each file is read once, and a cached one could not be deleted on Windows.
sharp.cache(false);

export interface PreparedJpeg {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
  /** Of the file as it came. */
  imageKey?: string;
}

export async function inspect(source: string): Promise<Metadata> {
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
  const [what, limit] = metadata.isProgressive
    ? ['progressive JPEG', MAX_PROGRESSIVE_MEGAPIXELS]
    : ['photo', MAX_MEGAPIXELS];
  if (metadata.width * metadata.height > limit * 1e6)
    throw new ApiError('too_large', `The ${what} is over ${limit} megapixels`);
  return metadata;
}

async function imageKeyOf(file: Buffer): Promise<string | undefined> {
  const bytes = imageKeyBytes(file);
  return (
    bytes && Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex')
  );
}

function profiledCopy(
  file: Buffer,
  { exif, icc, space }: Metadata,
): Uint8Array | undefined {
  return exif &&
    !icc &&
    space === 'srgb' &&
    lacksCameraProfile(exif.subarray(EXIF_HEADER.length))
    ? withCameraProfile(file)
    : undefined;
}

/** What the app has prepared is spared a second compression. */
async function asItIs(
  file: Buffer,
  metadata: Metadata,
  settings: PhotoSettings,
): Promise<Buffer | undefined> {
  const { width, height, orientation = 1 } = metadata;
  if (
    orientation !== 1 ||
    Math.max(width, height) > settings.PHOTO_LONG_EDGE ||
    !(await isSrgb(metadata))
  )
    return undefined;
  return bareJpeg(file, settings.PHOTO_QUALITY);
}

/** Upright, in sRGB, within the platform's size and quality, and without metadata. */
export async function prepareJpeg(
  source: string,
  settings: PhotoSettings,
): Promise<PreparedJpeg> {
  const metadata = await inspect(source);
  const edge = settings.PHOTO_LONG_EDGE;
  const file = await readFile(source);
  const profiled = profiledCopy(file, metadata);
  const fit = profiled ? undefined : await asItIs(file, metadata, settings);
  const open = () =>
    sharp(profiled ?? source, { autoOrient: true, failOn: 'truncated' });
  const render = (image: Sharp, quality: number) => {
    const run = () =>
      decoding(() =>
        image.jpeg({ quality }).toBuffer({ resolveWithObject: true }),
      );
    return metadata.isProgressive ? progressiveDecoding(run) : run();
  };
  const [thumbnail, full, imageKey] = await Promise.all([
    render(
      open().resize(THUMBNAIL_SHORT_EDGE, THUMBNAIL_SHORT_EDGE, {
        fit: 'outside',
        withoutEnlargement: true,
      }),
      72,
    ),
    fit
      ? undefined
      : render(
          open().resize(edge, edge, {
            fit: 'inside',
            withoutEnlargement: true,
          }),
          settings.PHOTO_QUALITY,
        ),
    imageKeyOf(file),
  ]).catch(() => {
    throw new ApiError('unreadable_image', 'The JPEG is cut off or damaged');
  });
  return {
    thumbnail: thumbnail.data,
    full: fit ?? full!.data,
    width: full?.info.width ?? metadata.width,
    height: full?.info.height ?? metadata.height,
    imageKey,
  };
}
