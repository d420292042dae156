import { ApiError } from '../common/api-error';

/** A place in the feed's order. Rows that arrive later cannot shift it. */
export interface FeedCursor {
  at: Date;
  kind: string;
  id: string;
}

/** Without a cursor, the place just before `end`. */
export function readCursor(
  cursor: string | undefined,
  end: number,
): FeedCursor {
  const first = { at: new Date(end), kind: '', id: '' };
  if (cursor === undefined) return first;
  const [, at, kind, id] =
    /^(\d{1,14})~(sale|refund|bravo)~([\w.-]+)$/.exec(cursor) ?? [];
  if (!kind || !id)
    throw new ApiError(
      'invalid',
      'cursor must be a nextCursor from an earlier reply',
    );
  return Number(at) < end ? { at: new Date(Number(at)), kind, id } : first;
}
