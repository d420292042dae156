import type { ErrorCode, ErrorReply } from '@event-photo-sales/contract';

export class ApiError extends Error {
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.reply = { code, message, retryAfterSeconds };
  }
}

export const notFound = (what: string): ApiError =>
  new ApiError('not_found', `No such ${what}`);

export const unavailable = (message: string): ApiError =>
  new ApiError('unavailable', message, 5);

export const unknownReference = (field: string, id: string): ApiError =>
  new ApiError('unknown_reference', `${field}: "${id}" is unknown`);

/** Throws for the first id that is not among the rows found. */
export function requireAll(
  field: string,
  ids: readonly string[],
  found: readonly { id: string }[],
): void {
  const known = new Set(found.map((row) => row.id));
  const missing = ids.find((id) => !known.has(id));
  if (missing !== undefined) throw unknownReference(field, missing);
}
