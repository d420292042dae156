import type { Instant } from './days';
import type { Visibility } from './event';
import type { ApprovalOutcome, RequestKind } from './request';
import type { PlacedSpot } from './scouting';

export interface PhotoBibs {
  eventId: string;
  photoId: string;
  bibs: number[];
}

export interface RequestNews {
  eventId: string;
  requestId: string;
  photoId: string;
  bib: number;
  kind: RequestKind;
  /** Null for a rejection. */
  outcome: ApprovalOutcome | null;
  /** The pack that the photo was added to. */
  packOrderId: string | null;
}

/** The `data` of each webhook. */
export interface WebhookData {
  /** A member changed the event's visibility in the app. */
  'event.visibility_changed': { eventId: string; visibility: Visibility };
  /** A photo went online, after the reading of its bibs. */
  'photo.online': PhotoBibs;
  /** A person, a start list or a later reading changed a photo's bibs. */
  'photo.tagged': PhotoBibs;
  /** A deleted photo was brought back. */
  'photo.restored': { eventId: string; photoId: string };
  /** One deletion, of one photo or several. */
  'photos.deleted': { eventId: string; photoIds: string[] };
  /** A member edited the plan in the app. */
  'plan.edited': {
    eventId: string;
    userId: string;
    /** Those added or moved. */
    spots: PlacedSpot[];
    removedSpotIds: string[];
  };
  /** A member approved a runner's request. */
  'request.approved': RequestNews;
  /** A member rejected a runner's request. */
  'request.rejected': RequestNews;
  /** A payment that came after the approval completed it. */
  'request.paid': RequestNews;
}

export type WebhookType = keyof WebhookData;

/** What is posted to `WEBHOOK_URL`. */
export interface WebhookMessage {
  type: WebhookType;
  timestamp: Instant;
  data: WebhookData[WebhookType];
}
