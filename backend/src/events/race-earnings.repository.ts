import { type LifetimeRace, toMoney } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Database } from '../database/database';
import type { Books } from '../ledger/books';
import { IS_TEAM } from '../ledger/is-team';
import { Settings } from '../settings/settings';

type RaceRow = Omit<LifetimeRace, 'net' | 'ownNet'> & {
  net: number;
  ownNet: number;
};

/** What each race has earned a user, from the ledger's running totals. */
@Injectable()
export class RaceEarningsRepository {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  /** Races with a sale, newest first: all of them, or only that one. */
  async of(books: Books, eventId?: string): Promise<LifetimeRace[]> {
    const rows = await this.db.rows<RaceRow>(sql`
      select e.id as "eventId", e.name, e.start_date as "startDate",
        race.net, race.sales as "salesCount", race.photos as "photosSold", own.net as "ownNet",
        ${IS_TEAM} as team
      from (
        select event_id, sum(net) as net, sum(sales) as sales, sum(photos) as photos
        from ${books.rowsOf('ledger_totals')} t ${eventId ? sql`where event_id = ${eventId}` : empty}
        group by event_id
      ) race
      join events e on e.id = race.event_id, lateral (
        select coalesce(sum(net), 0) as net, coalesce(sum(sales), 0) as sales
        from ledger_totals where event_id = race.event_id and owner = ${books.userId}
      ) own
      order by e.start_date desc, e.id`);
    const { CURRENCY } = this.settings;
    return rows.map((row) => ({
      ...row,
      net: toMoney(row.net, CURRENCY),
      ownNet: toMoney(row.ownNet, CURRENCY),
    }));
  }
}
