import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import sql, { type Sql } from 'sql-template-tag';
import { DEMO_PREFIX } from '../common/demo-ids';
import { logFailure } from '../common/log';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { Jobs, type Queue } from '../jobs/jobs';
import { LiveLog } from '../live/live-log';
import { PhotoFiles } from '../photos/photo-files';
import { ModelProcess } from './model-process';
import type { FaceRead } from './vision-tasks';

/** Of an event `e`. The demo's photos are drawings. */
export const IS_SCANNED = sql`(e.face_matching and not starts_with(e.id, ${DEMO_PREFIX}))`;

/** The event's photos, as `p`, whose faces are still to be found. */
export const unscannedPhotos = (eventId: string): Sql => sql`
  from photos p join events e on e.id = p.event_id
  where e.id = ${eventId} and ${IS_SCANNED} and p.status <> 'deleted'
    and not exists (select from face_scans where photo_id = p.id)`;

/** Keeps the faces of an event's photos for as long as it has face matching. */
@Injectable()
export class FaceIndexService implements OnApplicationBootstrap {
  private readonly queue: Queue<{ eventId: string }>;

  constructor(
    private readonly db: Database,
    private readonly files: PhotoFiles,
    private readonly models: ModelProcess,
    private readonly live: LiveLog,
    jobs: Jobs,
  ) {
    this.queue = jobs.define<{ eventId: string }>(
      'find-faces',
      { policy: 'short', retryLimit: 5, retryDelay: 5, expireInSeconds: 300 },
      ({ eventId }) => this.scanNext(eventId),
    );
  }

  /** Resumes at once what a kill interrupted, and tries again what failed. */
  async onApplicationBootstrap(): Promise<void> {
    await this.db.transaction(async () => {
      await this.db.run(sql`delete from face_scans where failed`);
      await this.request(sql`true`);
    });
  }

  /** In an open transaction, for the events `e` that meet the condition. */
  async request(which: Sql): Promise<void> {
    const events = await this.db.rows<{ id: string }>(
      prepared`select e.id from events e where ${which} and ${IS_SCANNED}`,
    );
    for (const { id } of events)
      await this.queue.send({ eventId: id }, { singletonKey: randomUUID() });
  }

  async forgetPhotos(photoIds: string[]): Promise<void> {
    await this.db.run(
      sql`delete from face_scans where photo_id = any(${photoIds})`,
    );
  }

  async followSetting(eventId: string): Promise<void> {
    const forgotten = await this.db.run(sql`
      delete from face_scans s using events e
      where e.id = ${eventId} and not e.face_matching and s.event_id = e.id`);
    if (forgotten) this.live.changed('photo', eventId);
    await this.request(sql`e.id = ${eventId}`);
  }

  /** One photo a job, so that events take turns. Those that a runner asks about go first. */
  private async scanNext(eventId: string): Promise<void> {
    const photo = await this.db.row<{ id: string; fileKey: string }>(sql`
      select p.id, p.file_key as "fileKey" ${unscannedPhotos(eventId)}
      order by p.id in (select photo_id from requests where event_id = ${eventId} and state = 'pending') desc, p.number
      limit 1`);
    if (!photo) return;
    const path = await this.files.path(photo.fileKey, 'full');
    const scan = () => this.models.run('faces', path);
    const faces = await scan()
      .catch(scan)
      .catch((error) => void logFailure('Finding faces failed', error));
    await this.db.transaction(async () => {
      await this.store(eventId, photo.id, faces);
      // Only these follow-ups merge: a waiting job could run before a new photo is committed.
      await this.queue.send({ eventId }, { singletonKey: eventId });
    });
  }

  private async store(
    eventId: string,
    photoId: string,
    faces?: FaceRead[],
  ): Promise<void> {
    // Under these locks, a switch-off or a deletion either came first or will find the rows.
    const wanted =
      (await this.db.row(
        sql`select from events where id = ${eventId} and face_matching for share`,
      )) &&
      (await this.db.run(sql`
        insert into face_scans (photo_id, event_id, failed)
        select id, event_id, ${!faces} from photos where id = ${photoId} and status <> 'deleted' for share
        on conflict do nothing`));
    if (!wanted) return;
    const rows = (faces ?? []).map((face) => ({ id: randomUUID(), ...face }));
    await this.db.run(sql`
      insert into faces (id, photo_id, event_id, box, descriptor)
      select id, ${photoId}, ${eventId}, box, decode(descriptor, 'base64')
      from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as face (id text, box jsonb, descriptor text)`);
    this.live.changed('photo', eventId, photoId);
  }
}
