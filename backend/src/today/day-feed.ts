import {
  type ApplaudedPhoto,
  cursorAfter,
  type DayBounds,
  type FeedPage,
  type FeedQuery,
  foldBravos,
  newestFirst,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { LinkSigner } from '../access/link-signer';
import type { Books } from '../ledger/books';
import { readCursor } from '../ledger/feed-cursor';
import { FeedReader } from '../ledger/feed-reader';
import { type RaceFigures, TodayRepository } from './today.repository';

const PAGE_ROWS = 30;
/** How far a page that folds looks into a run of applause. */
const FOLDED_BRAVOS = 150;

const applauded = (races: RaceFigures[]) =>
  races.filter((race) => race.bravos).map((race) => race.eventId);

/** A day's rows and its most applauded photos, read only from the races that have any. */
@Injectable()
export class DayFeed {
  constructor(
    private readonly figures: TodayRepository,
    private readonly reader: FeedReader,
    private readonly signer: LinkSigner,
  ) {}

  async page(
    books: Books,
    day: DayBounds,
    races: RaceFigures[],
    { filter, cursor, fold }: FeedQuery,
  ): Promise<FeedPage> {
    const range = {
      from: new Date(day.start),
      before: readCursor(cursor, day.end),
    };
    const paid = races
      .filter((race) => race.sales || race.refundCount)
      .map((race) => race.eventId);
    const money = await this.reader.money(books, {
      ...range,
      eventIds: filter === 'bravos' ? [] : paid,
      limit: PAGE_ROWS + 1,
    });
    const size = fold ? FOLDED_BRAVOS : PAGE_ROWS;
    // Bravos older than the last sale read belong to a later page.
    const oldest = money[PAGE_ROWS];
    const bravos = await this.reader.bravos(books, {
      ...range,
      from: oldest ? new Date(oldest.createdAt) : range.from,
      eventIds: filter === 'sales' ? [] : applauded(races),
      limit: size + 1,
    });
    const rows = [...money, ...bravos].sort(newestFirst);
    const items = rows.slice(
      0,
      Math.min(size, oldest ? rows.indexOf(oldest) : size),
    );
    return {
      feed: fold ? foldBravos(items) : items,
      nextCursor:
        items.length < rows.length ? cursorAfter(items.at(-1)!) : null,
    };
  }

  async topPhotos(
    books: Books,
    day: DayBounds,
    races: RaceFigures[],
  ): Promise<ApplaudedPhoto[]> {
    const eventIds = applauded(races);
    if (!eventIds.length) return [];
    const rows = await this.figures.mostApplauded(books, day, eventIds);
    return rows.map((row) => ({ ...row, ...this.signer.photoLinks(row.id) }));
  }
}
