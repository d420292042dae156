// Where photos are, within DATA_DIR.
import { isDemoId } from '../common/demo-ids';
import { PHOTOS_FOLDER } from '../settings/places';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** On the photos' own disk. What lies here is swept once it is an hour old. */
export const DRAFTS_FOLDER = `${PHOTOS_FOLDER}/drafts.tmp`;

export function photoPath(fileKey: string, size: PhotoSize): string {
  const folder = isDemoId(fileKey)
    ? 'cache/demo'
    : `${PHOTOS_FOLDER}/${fileKey.slice(0, 2)}`;
  return `${folder}/${fileKey}.${size}.jpg`;
}

export const retiredPath = (fileKey: string, size: PhotoSize): string =>
  `${DRAFTS_FOLDER}/${fileKey}.${size}.retired`;
