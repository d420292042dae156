import {
  type Amounts,
  type BravoItem,
  type MoneyItem,
  type OrderType,
  toInstant,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { LinkSigner } from '../access/link-signer';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';
import { toWireAmounts } from './amounts';
import { type Books, TEAM } from './books';
import { IN_BOOK } from './bravo-audience';
import type { FeedCursor } from './feed-cursor';

export interface MoneyRow extends Amounts {
  kind: 'sale' | 'refund';
  id: string;
  owner: string;
  at: Date;
  orderId: string;
  eventId: string;
  eventName: string;
  type: OrderType;
  photosSold: number;
  toReview: boolean;
  photoCount: number;
  photoIds: string[];
  /** Each photographer's net. */
  shares: Record<string, number> | null;
}

export interface BravoRow {
  id: string;
  at: Date;
  eventId: string;
  eventName: string;
  photoId: string;
  photographerId: string;
  number: number;
}

export interface FeedRange {
  eventIds: string[];
  from: Date;
  before: FeedCursor;
  limit: number;
}

/** The photos of the order `o`, or else those of its requests. */
export const SHOWN_PHOTO_IDS = sql`
  case when o.photo_ids <> '{}' then o.photo_ids
  else array(select distinct photo_id collate "default" from requests where id = any(o.request_ids)) end`;

/** Feed rows, as Today, Sales and the live stream all show them. */
@Injectable()
export class FeedReader {
  constructor(
    private readonly db: Database,
    private readonly signer: LinkSigner,
    private readonly settings: Settings,
  ) {}

  async money(
    books: Books,
    { eventIds, from, before, limit }: FeedRange,
  ): Promise<MoneyItem[]> {
    if (!eventIds.length) return [];
    const rows = await this.moneyRows(sql`
      select l.* from ${books.table(eventIds)}, lateral (
        select * from ledger
        where event_id = book.event_id and owner = book.owner and at >= ${from}
          and (at, kind, id) < (${before.at}, ${before.kind}, ${before.id})
        order by at desc, kind desc, id desc limit ${limit}) l
      order by at desc, kind desc, id desc limit ${limit}`);
    return rows.map((row) => this.toMoneyItem(row, books));
  }

  async bravos(
    books: Books,
    { eventIds, from, before, limit }: FeedRange,
  ): Promise<BravoItem[]> {
    if (!eventIds.length) return [];
    // At one instant, sales and refunds come before every bravo.
    const beforeId = before.kind > 'bravo' ? '~' : before.id;
    const rows = await this.bravoRows(sql`
      select b.* from ${books.table(eventIds)}, lateral (
        select * from bravos
        where ${IN_BOOK} and created_at >= ${from}
          and (created_at, id) < (${before.at}, ${beforeId})
        order by created_at desc, id desc limit ${limit}) b
      order by created_at desc, id desc limit ${limit}`);
    return rows.map((row) => this.toBravoItem(row));
  }

  /** `lines` selects whole rows of `ledger`. */
  moneyRows(lines: Sql): Promise<MoneyRow[]> {
    return this.db.rows(sql`
      select l.kind, l.id, l.owner, l.at, l.gross, l.commission, l.fees, l.net, l.photos as "photosSold",
        l.order_id as "orderId", l.event_id as "eventId", o.type, o.photo_ids = '{}' as "toReview",
        cardinality(o.shown) as "photoCount", o.shown[:3] as "photoIds",
        (select name from events where id = l.event_id) as "eventName",
        (select json_object_agg(owner, net) from ledger where kind = l.kind and id = l.id and owner <> '*') as shares
      from (${lines}) l, lateral (
        select type, photo_ids, ${SHOWN_PHOTO_IDS} as shown from orders o where id = l.order_id limit 1) o
      order by l.at desc, l.kind desc, l.id desc`);
  }

  /** `bravos` selects whole rows of `bravos`. */
  bravoRows(bravos: Sql): Promise<BravoRow[]> {
    return this.db.rows(sql`
      select b.id, b.created_at as at, b.event_id as "eventId", b.photo_id as "photoId", b.photographer_id as "photographerId",
        (select name from events where id = b.event_id) as "eventName",
        (select number from photos where id = b.photo_id)
      from (${bravos}) b
      order by b.created_at desc, b.id desc`);
  }

  toMoneyItem(row: MoneyRow, books: Books): MoneyItem {
    const {
      kind,
      id,
      orderId,
      eventId,
      eventName,
      type,
      photosSold,
      photoCount,
      toReview,
    } = row;
    const shares = new Map(Object.entries(row.shares ?? {}));
    const alone = shares.size === 1 && shares.has(books.userId);
    return {
      kind,
      id,
      createdAt: toInstant(row.at),
      ...toWireAmounts(row, this.settings.CURRENCY),
      ownNet: toMoney(shares.get(books.userId) ?? 0, this.settings.CURRENCY),
      scope: alone ? 'own' : row.owner === TEAM ? 'team' : 'share',
      orderId,
      eventId,
      eventName,
      type,
      photosSold,
      photoCount,
      toReview,
      photos: books.joined.includes(eventId)
        ? row.photoIds.map((photoId) => this.signer.photoLinks(photoId))
        : [],
    };
  }

  toBravoItem({
    id,
    at,
    eventId,
    eventName,
    photoId,
    number,
  }: BravoRow): BravoItem {
    const photo = { ...this.signer.photoLinks(photoId), number };
    return {
      kind: 'bravo',
      id,
      createdAt: toInstant(at),
      eventId,
      eventName,
      photo,
      count: 1,
    };
  }
}
