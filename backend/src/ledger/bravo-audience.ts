// Who may see a bravo: an event's organizers, and the photographer whom it applauds.
import sql, { join, raw } from 'sql-template-tag';
import { type Books, TEAM } from './books';

/** The owners whose books count it. */
export const bravoOwners = <Id>(photographerId: Id) => [TEAM, photographerId];

/** Someone who has left an event keeps its money, not its applause. */
export const seesBravosOf = (
  books: Books,
  eventId: string,
  photographerId?: string,
): boolean =>
  books.joined.includes(eventId) &&
  bravoOwners(photographerId).includes(books.ownerIn(eventId));

/** Keeps the rows of `bravos` that are in a `book` of `Books.table`. */
export const IN_BOOK = sql`event_id = book.event_id and book.owner in (${join(bravoOwners(raw('photographer_id')))})`;
