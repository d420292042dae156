import type { Instant } from './days';
import type { Photo } from './photo';

export const REQUEST_KINDS = ['thats_me', 'add_to_pack'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export type RequestDecision = 'approved' | 'rejected';
export type RequestState = 'pending' | RequestDecision | 'resolved_by_staff';

/** What speaks for a request. */
export type RequestClue = 'email_matches' | 'pack_bought' | 'topup_paid';
/** What speaks against it. */
export type RequestDoubt = 'email_differs' | 'bib_unknown' | 'no_pack';

/** The reply of `POST /requests/{id}/approve` and `/reject`. It never holds the runner's email. */
export interface RunnerRequest {
  id: string;
  eventId: string;
  photoId: string;
  photo: Photo;
  bib: number;
  kind: RequestKind;
  state: RequestState;
  createdAt: Instant;
  clues: RequestClue[];
  doubts: RequestDoubt[];
  /** The photo's face, when it shows just one. */
  faceId: string | null;
  /** False when its photo is deleted and an approval cannot bring it back. */
  approvable: boolean;
  /** The pack that an approval added the photo to. */
  packOrderId: string | null;
}

/** `GET /requests/{id}`, in any state. */
export interface RequestDetail extends RunnerRequest {
  /** The first of the event's other photos that carry the bib. */
  bibPhotos: Photo[];
  bibPhotoCount: number;
}

/** `GET /requests?cursor=`: the pending ones of all the user's events, newest first. */
export interface RequestPage {
  requests: RunnerRequest[];
  /** On all pages together. */
  pendingCount: number;
  nextCursor: string | null;
}
