import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import type { Books } from '../ledger/books';
import { BooksService } from '../ledger/books.service';

export interface Scope {
  books: Books;
  eventIds: string[];
}

@Injectable()
export class SalesScope {
  constructor(
    private readonly db: Database,
    private readonly books: BooksService,
  ) {}

  /** Reads, at one moment, one of the user's events, or else all of them and those that they left with earnings. */
  read<T>(
    userId: string,
    eventId: string | undefined,
    work: (scope: Scope) => Promise<T>,
  ): Promise<T> {
    return this.db.snapshot(async () => {
      const books = await this.books.of(userId);
      if (eventId !== undefined) {
        if (!books.joined.includes(eventId)) throw notFound('event');
        return work({ books, eventIds: [eventId] });
      }
      const left = await this.db.rows<{ id: string }>(sql`
        select distinct event_id as id from ${books.rowsOf('ledger_totals')} t where event_id <> all(${books.joined})`);
      return work({
        books,
        eventIds: [...books.joined, ...left.map((event) => event.id)],
      });
    });
  }
}
