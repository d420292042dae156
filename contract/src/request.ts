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

/** What an approval did. Each gives the photo the bib; `tagged` sells nothing. */
export type ApprovalOutcome = 'tagged' | 'sold' | 'added_to_pack';

/** A way by which a decision goes out: to the runner, or as a webhook. */
export type RequestNotice = 'mail' | 'website';

/** A photo is sold only to a runner who has paid. */
export function outcomeOfApproving(
  kind: RequestKind,
  paid: { pack: boolean; topup: boolean },
): ApprovalOutcome {
  if (kind !== 'add_to_pack') return 'tagged';
  if (paid.pack) return 'added_to_pack';
  return paid.topup ? 'sold' : 'tagged';
}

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
  /** Null unless it is approved. */
  outcome: ApprovalOutcome | null;
  /** The reader decided it, in this very session. */
  decidedHere: boolean;
  /** The ways by which its decision went out. */
  notices: RequestNotice[];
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
