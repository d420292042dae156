/** Every error code, with its HTTP status. The app reads codes, never messages. */
export const ERROR_STATUS = {
  invalid: 400,
  wrong_credentials: 401,
  unauthorized: 401,
  demo_read_only: 403,
  forbidden: 403,
  link_expired: 403,
  not_found: 404,
  demo_off: 404,
  conflict: 409,
  email_taken: 409,
  photo_sold: 409,
  already_handled: 409,
  event_ended: 409,
  face_matching_off: 409,
  refund_exceeds_gross: 409,
  too_large: 413,
  unsupported_format: 415,
  unreadable_image: 422,
  unknown_reference: 422,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorReply {
  code: ErrorCode;
  message: string;
  /** On a 429 or a 503: how long to wait. */
  retryAfterSeconds?: number;
}
