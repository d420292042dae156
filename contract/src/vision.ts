import type { Photo } from './photo';

/** The long edge, in pixels, of the copy to send for analysis. */
export const ANALYSIS_LONG_EDGE = 1024;
export const MAX_FACE_MATCHES = 200;

/** Part of the upright photo, in fractions of its width and height. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * `POST /events/{id}/photos/analysis`, with a small upright JPEG copy as the
 * body. Nothing is stored. 429 when too many wait, 503 when the models cannot
 * run. `planEdit` turns the reply into a rotation and a crop.
 */
export interface PhotoAnalysis {
  /** Degrees clockwise that level the photo; null when it is level, or unsure. */
  tilt: number | null;
  /** Judged on the runners, or on the sharpest part of a photo without any. */
  blurry: boolean;
  /** Around the main runners; null when nobody is found. */
  runners: Box | null;
  /** The heads and bibs, which no edit may cut. */
  keep: Box[];
}

export interface Face {
  id: string;
  box: Box;
}

/**
 * `GET /photos/{id}/faces`. `off`: the event has no face matching. `pending`:
 * the photo waits its turn, and a `photo` change event follows.
 */
export interface PhotoFaces {
  matching: 'off' | 'pending' | 'ready';
  faces: Face[];
}

export interface FaceMatch {
  photo: Photo;
  box: Box;
}

/**
 * `GET /photos/{id}/faces/{faceId}/matches?bib=412`: the event's other photos
 * that show this face and lack the bib, closest first. 409 `face_matching_off`.
 */
export interface FaceMatches {
  matches: FaceMatch[];
  /** The event's photos that are not searched yet. */
  pendingCount: number;
}

/** `POST /photos/{id}/faces/{faceId}/tags`: the matches that the user confirmed. */
export interface FaceTagging {
  bib: number;
  photoIds: string[];
}

/** The photos that gained the bib. One that is no longer a match is left out. */
export interface FaceTaggingReply {
  photoIds: string[];
}
