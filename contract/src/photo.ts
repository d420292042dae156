export type PhotoStatus = 'processing' | 'online' | 'deleted';
export type TagSource = 'ai' | 'hand';

/** Enough to draw a photo. Both links are signed paths on the API, and expire. */
export interface PhotoLinks {
  id: string;
  url: string;
  thumbnailUrl: string;
}

export interface Photo extends PhotoLinks {
  eventId: string;
  eventName: string;
  number: number;
  photographerId: string;
  bibs: number[];
  tagSource: TagSource | null;
  sold: boolean;
  likes: number;
  bravos: number;
  sha256: string;
  status: PhotoStatus;
  width: number;
  height: number;
}

export interface HashCheck {
  hashes: string[];
  /** See `imageKeyBytes`. */
  imageKeys?: string[];
}

export interface HashCheckReply {
  online: string[];
  /** Given when `imageKeys` is. */
  onlineImageKeys?: string[];
}

export const MAX_BIB = 999_999_999;
export const MAX_HASHES_PER_CHECK = 5_000;
