import {
  type RequestClue,
  type RequestDetail,
  type RequestDoubt,
  type RequestPage,
  type RunnerRequest,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../access/access.decorator';
import { notFound } from '../common/api-error';
import { toPage } from '../common/to-page';
import { Database } from '../database/database';
import { PhotoRepository } from '../photos/photo.repository';
import {
  APPROVABLE,
  CLAIM,
  PACK_ORDER_ID,
  TOPUP_IS_PAID,
} from './requests.repository';

const PAGE_SIZE = 30;
const BIB_PHOTOS = 30;

type Row = Omit<RunnerRequest, 'photo' | 'createdAt'> & { at: Date };

const signsThatHold = (
  signs: Partial<Record<RequestClue | RequestDoubt, Sql>>,
) =>
  Object.entries(signs).reduce(
    (list, [code, holds]) =>
      sql`${list} || case when ${holds} then array[${code}::text] end`,
    sql`'{}'::text[]`,
  );

const CLUES = signsThatHold({
  email_matches: sql`runner.emails @> to_jsonb(r.email)`,
  pack_bought: sql`pack.id is not null`,
  topup_paid: TOPUP_IS_PAID,
});

const DOUBTS = signsThatHold({
  email_differs: sql`runner.emails <> '[]' and not runner.emails @> to_jsonb(r.email)`,
  bib_unknown: sql`runner.bib is null and e.runner_count > 0`,
  no_pack: sql`r.kind = 'add_to_pack' and pack.id is null`,
});

/** Requests in their wire form. Emails are compared in the database, and never read. */
@Injectable()
export class RequestViewsRepository {
  constructor(
    private readonly db: Database,
    private readonly photos: PhotoRepository,
  ) {}

  pending(viewer: Viewer, cursor?: string): Promise<RequestPage> {
    const [at, id] = cursor?.split('~') ?? [];
    const older = cursor
      ? sql`(created_at, id) < (${new Date(Number(at))}, ${id})`
      : sql`true`;
    const perEvent = (select: Sql, rest: Sql = sql``) => sql`
      members m, lateral (select ${select} from requests where event_id = m.event_id and state = 'pending' ${rest}) found
      where m.user_id = ${viewer.id}`;
    const newest = sql`order by created_at desc, id desc limit ${PAGE_SIZE + 1}`;
    return this.db.snapshot(async () => {
      const [requests, nextCursor] = toPage(
        await this.list(
          sql`select found.* from ${perEvent(sql`*`, sql`and ${older} ${newest}`)} ${newest}`,
          viewer,
        ),
        PAGE_SIZE,
        (last) => `${Date.parse(last.createdAt)}~${last.id}`,
      );
      const total = await this.db.row<{ count: number }>(
        sql`select coalesce(sum(count), 0) as count from ${perEvent(sql`count(*)`)}`,
      );
      return { requests, nextCursor, pendingCount: total!.count };
    });
  }

  async get(id: string, viewer: Viewer): Promise<RunnerRequest> {
    const [request] = await this.list(
      sql`select * from requests where id = ${id}`,
      viewer,
    );
    if (!request) throw notFound('request');
    return request;
  }

  detail(id: string, viewer: Viewer): Promise<RequestDetail> {
    return this.db.snapshot(async () => {
      const request = await this.get(id, viewer);
      const others = await this.db.rows<{ id: string }>(sql`
        select id from photos
        where bib_keys(event_id, bibs) @> bib_keys(${request.eventId}, ${[request.bib]})
          and status <> 'deleted' and id <> ${request.photoId}
        order by number, id`);
      const shown = others.slice(0, BIB_PHOTOS).map((photo) => photo.id);
      return {
        ...request,
        bibPhotos: await this.photos.list(
          sql`where p.id = any(${shown}) order by p.number, p.id`,
        ),
        bibPhotoCount: others.length,
      };
    });
  }

  /** `requests` selects whole rows of `requests`. */
  private async list(
    requests: Sql,
    { sessionId }: Viewer,
  ): Promise<RunnerRequest[]> {
    // `limit 1` keeps each look-up on its index, whatever the planner believes of the tables.
    const rows = await this.db.rows<Row>(sql`
      select ${CLAIM}, r.state, r.created_at as at, r.outcome, r.notices,
        r.decided_in_session is not distinct from ${sessionId} as "decidedHere",
        r.pack_order_id as "packOrderId", ${CLUES} as clues, ${DOUBTS} as doubts, ${APPROVABLE} as approvable,
        (select min(id) from faces where photo_id = r.photo_id having count(*) = 1) as "faceId"
      from (${requests}) r
      join events e on e.id = r.event_id
      cross join lateral (select status, purged from photos where id = r.photo_id limit 1) p
      cross join lateral (select ${PACK_ORDER_ID} as id limit 1) pack
      left join lateral (select bib, jsonb_path_query_array(people, '$[*].email') as emails from runners where event_id = r.event_id and bib = r.bib limit 1) runner on true
      order by r.created_at desc, r.id desc`);
    const photos = await this.photos.list(
      sql`where p.id = any(${rows.map((row) => row.photoId)})`,
    );
    return rows.map(({ at, ...row }) => ({
      ...row,
      createdAt: toInstant(at),
      photo: photos.find((photo) => photo.id === row.photoId)!,
    }));
  }
}
