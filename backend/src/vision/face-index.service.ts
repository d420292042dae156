import { LockMode } from '@mikro-orm/core';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { logFailure } from '../common/log';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { EventEntity } from '../events/event.entity';
import { Jobs, type Queue } from '../jobs/jobs';
import { LiveLog } from '../live/live-log';
import { PhotoFiles } from '../photos/photo-files';
import { PhotoEntity } from '../photos/photo.entity';
import { FaceScanEntity } from './face-scan.entity';
import { FaceEntity } from './face.entity';
import { FaceRepository } from './face.repository';
import { ModelProcess } from './model-process';
import type { FaceRead } from './vision-tasks';

/** Keeps the faces of an event's photos for as long as it has face matching. */
@Injectable()
export class FaceIndexService implements OnApplicationBootstrap {
  private readonly queue: Queue<{ eventId: string }>;

  constructor(
    private readonly db: Database,
    private readonly faces: FaceRepository,
    private readonly files: PhotoFiles,
    private readonly models: ModelProcess,
    private readonly live: LiveLog,
    events: DomainEvents,
    jobs: Jobs,
  ) {
    events.on('photo.stored', ({ eventId }) => this.request(eventId));
    events.on('photo.restored', ({ eventId }) => this.request(eventId));
    events.on('photos.deleted', ({ photoIds }) => this.forget(photoIds));
    events.on('event.saved', ({ eventId }) => this.followSetting(eventId));
    this.queue = jobs.define<{ eventId: string }>(
      'find-faces',
      { policy: 'short', retryLimit: 5, retryDelay: 5, expireInSeconds: 300 },
      ({ eventId }) => this.scanNext(eventId),
    );
  }

  /** Resumes at once what a kill interrupted, and tries again what failed. */
  async onApplicationBootstrap(): Promise<void> {
    await this.db.transaction(async () => {
      await this.db.em.nativeDelete(FaceScanEntity, { failed: true });
      await this.request();
    });
  }

  /** In an open transaction, for photos that are never scanned. */
  async addKnown(faces: FaceEntity[]): Promise<void> {
    await this.db.insertNew(
      FaceScanEntity,
      ...faces.map(({ photoId, eventId }) => ({
        photoId,
        eventId,
        failed: false,
      })),
    );
    await this.db.em.insertMany(FaceEntity, faces);
  }

  /** For that event, or for all. */
  private async request(eventId?: string): Promise<void> {
    for (const { id } of await this.faces.scannedEvents(eventId))
      await this.queue.send({ eventId: id }, { singletonKey: randomUUID() });
  }

  private async forget(photoIds: string[]): Promise<void> {
    await this.db.em.nativeDelete(FaceScanEntity, {
      photoId: { $in: photoIds },
    });
  }

  /** The website may have switched face matching. */
  private async followSetting(eventId: string): Promise<void> {
    const { em } = this.db;
    if (await em.count(EventEntity, { id: eventId, faceMatching: true }))
      await this.request(eventId);
    else if (await em.nativeDelete(FaceScanEntity, { eventId }))
      this.live.changed('photo', eventId);
  }

  /** One photo a job, so that events take turns. */
  private async scanNext(eventId: string): Promise<void> {
    const photo = await this.faces.nextToScan(eventId);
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
    const { em } = this.db;
    // Under these locks, a switch-off or a deletion either came first or will find the rows.
    const lock = {
      lockMode: LockMode.PESSIMISTIC_READ,
      fields: ['id'],
    } as const;
    const wanted =
      (await em.findOne(
        EventEntity,
        { id: eventId, faceMatching: true },
        lock,
      )) &&
      (await em.findOne(
        PhotoEntity,
        { id: photoId, status: { $ne: 'deleted' } },
        lock,
      )) &&
      (await this.db.insertNew(FaceScanEntity, {
        photoId,
        eventId,
        failed: !faces,
      }));
    if (!wanted) return;
    await em.insertMany(
      FaceEntity,
      (faces ?? []).map(({ box, descriptor }) => ({
        id: randomUUID(),
        photoId,
        eventId,
        box,
        descriptor: Buffer.from(descriptor, 'base64'),
      })),
    );
    this.live.changed('photo', eventId, photoId);
  }
}
