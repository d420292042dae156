import {
  HOUR_MS,
  type LiveBravo,
  QUARTER_MS,
  type Role,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import {
  type BravoRow,
  FeedReader,
  type MoneyRow,
} from '../ledger/feed-reader';
import type { LiveEntry } from './live-entries.repository';

/** Anything older is an earlier day's in every zone. */
export const RECENT_MS = 26 * HOUR_MS;

interface Member {
  eventId: string;
  userId: string;
  role: Role;
}

/** What a batch of entries is about. A thing deleted since is missing. */
export interface Subjects {
  /** By event. */
  teams: Map<string, Member[]>;
  /** By `kind/id`: a line for each owner. */
  money: Map<string, MoneyRow[]>;
  bravos: Map<string, BravoRow>;
  /** By photo. */
  applause: Map<string, LiveBravo['applause']>;
  /** By photo. */
  photographers: Map<string, string>;
}

function groupBy<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/** Loads a batch's subjects once, with one query for each kind, however many streams wait. */
@Injectable()
export class LiveSubjectsRepository {
  constructor(
    private readonly db: Database,
    private readonly feed: FeedReader,
    private readonly clock: Clock,
  ) {}

  async of(entries: readonly LiveEntry[]): Promise<Subjects> {
    const idsOf = (type: LiveEntry['type']) =>
      entries.filter((entry) => entry.type === type).map(({ id }) => id);
    const bravos = await this.bravos(idsOf('bravo'));
    return {
      teams: await this.teams(entries),
      money: groupBy(
        await this.money(idsOf('sale'), idsOf('refund')),
        ({ kind, id }) => `${kind}/${id}`,
      ),
      bravos: new Map(bravos.map((bravo) => [bravo.id, bravo])),
      applause: await this.applause(bravos.map((bravo) => bravo.photoId)),
      photographers: await this.photographers(idsOf('online')),
    };
  }

  private async teams(entries: readonly LiveEntry[]) {
    const eventIds = [...new Set(entries.map((entry) => entry.eventId))];
    const members = await this.db.rows<Member>(sql`
      select event_id as "eventId", user_id as "userId", role from members where event_id = any(${eventIds})`);
    return groupBy(members, (member) => member.eventId);
  }

  private async money(sales: string[], refunds: string[]): Promise<MoneyRow[]> {
    if (!sales.length && !refunds.length) return [];
    return this.feed.moneyRows(sql`
      select * from ledger where kind = 'sale' and id = any(${sales})
      union all select * from ledger where kind = 'refund' and id = any(${refunds})`);
  }

  private async bravos(ids: string[]): Promise<BravoRow[]> {
    if (!ids.length) return [];
    return this.feed.bravoRows(
      sql`select * from bravos where id = any(${ids})`,
    );
  }

  private async applause(photoIds: string[]): Promise<Subjects['applause']> {
    if (!photoIds.length) return new Map();
    const rows = await this.db.rows<{
      photoId: string;
      quarter: number;
      count: number;
    }>(sql`
      select p.id as "photoId", floor(extract(epoch from b.created_at) * 1000 / ${QUARTER_MS}) as quarter, count(*)
      from photos p join bravos b on b.photo_id = p.id
      where p.id = any(${photoIds}) and p.status <> 'deleted' and b.created_at >= ${new Date(this.clock.now() - RECENT_MS)}
      group by 1, 2 order by 2`);
    return new Map(
      [...groupBy(rows, (row) => row.photoId)].map(([photoId, quarters]) => [
        photoId,
        quarters.map(({ quarter, count }) => ({
          at: toInstant(quarter * QUARTER_MS),
          count,
        })),
      ]),
    );
  }

  private async photographers(ids: string[]): Promise<Map<string, string>> {
    if (!ids.length) return new Map();
    const rows = await this.db.rows<{ id: string; by: string }>(sql`
      select id, photographer_id as by from photos where id = any(${ids})`);
    return new Map(rows.map(({ id, by }) => [id, by]));
  }
}
