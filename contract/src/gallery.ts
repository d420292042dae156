import type { Role } from './event';
import type { Photo } from './photo';

export const PHOTO_FILTERS = [
  'all',
  'no_bib',
  'sold',
  'unsold',
  'liked',
  'applauded',
  'hand',
  'ai',
] as const;
export type PhotoFilter = (typeof PHOTO_FILTERS)[number];

/** `GET /events/{id}/photos`. */
export interface GalleryQuery {
  filter?: PhotoFilter;
  /** A bib or a photo number. */
  search?: number;
  cursor?: string;
}

export interface GalleryPage {
  /** The highest number first. */
  photos: Photo[];
  nextCursor: string | null;
}

export interface PhotoSelection {
  photoIds: string[];
}

/** What became of each photo of a selection. */
export interface DeletionOutcome {
  deleted: string[];
  sold: string[];
  /** Someone else's. */
  forbidden: string[];
}

/** `PUT /photos/{id}/bibs`: the whole list. */
export interface BibCorrection {
  bibs: number[];
}

/** `PATCH /photos/{id}/bibs`. Bibs that it does not name stay as they are. */
export interface BibChanges {
  add?: number[];
  remove?: number[];
}

export const bibChanges = (
  from: number[],
  to: number[],
): Required<BibChanges> => ({
  add: to.filter((bib) => !from.includes(bib)),
  remove: from.filter((bib) => !to.includes(bib)),
});

export const MAX_PHOTOS_PER_DELETION = 500;
export const MAX_BIBS_PER_PHOTO = 200;
/** How long a deleted photo's files wait for an order that was being paid. */
export const DELETED_PHOTO_DAYS = 30;

/** Photographers delete and correct their own photos, organizers any. */
export const mayEditPhoto = (
  { userId, role }: { userId: string; role: Role },
  { photographerId }: Pick<Photo, 'photographerId'>,
): boolean => role === 'organizer' || photographerId === userId;
