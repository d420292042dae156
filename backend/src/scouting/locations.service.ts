import {
  type LocationFix,
  type LocationReceipt,
  type TeamLocations,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { LiveLog } from '../live/live-log';
import { LocationShareEntity } from './location-share.entity';
import { LocationsRepository } from './locations.repository';

type Sharer = { id: string } & Pick<
  LocationShareEntity,
  'sessionId' | 'tokenEpoch'
>;

/** Each teammate's latest position. No history is kept. */
@Injectable()
export class LocationsService {
  constructor(
    private readonly db: Database,
    private readonly shares: LocationsRepository,
    private readonly live: LiveLog,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.define('erase-locations', { cron: '*/10 * * * *' }, () =>
      this.eraseLapsed(),
    );
  }

  put(
    eventId: string,
    { id, sessionId, tokenEpoch }: Sharer,
    { lat, lng, at }: LocationFix,
  ): Promise<LocationReceipt> {
    const now = this.clock.now();
    // A phone whose clock runs fast must not outrank its later positions.
    const takenAt = new Date(Math.min(Date.parse(at), now));
    return this.db.transaction(async () => {
      const { endsAt } = await this.holdMember(eventId, id);
      if (endsAt.getTime() <= now)
        throw new ApiError('event_ended', 'The event has ended');
      const stored = await this.shares.save({
        eventId,
        userId: id,
        lat,
        lng,
        at: takenAt,
        sessionId,
        tokenEpoch,
      });
      if (stored) this.live.changed('location', eventId, id);
      return { endsAt: toInstant(endsAt) };
    });
  }

  stop(eventId: string, userId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.holdMember(eventId, userId);
      await this.db.em.upsert(LocationShareEntity, {
        eventId,
        userId,
        lat: null,
        lng: null,
        at: new Date(this.clock.now()),
      });
      this.live.changed('location', eventId, userId);
    });
  }

  /** Says that everyone in these events is still where they were. */
  renew(eventIds: string[]): Promise<number> {
    return this.db.em.nativeUpdate(
      LocationShareEntity,
      { eventId: eventIds },
      { at: new Date(this.clock.now()) },
    );
  }

  async list(eventId: string): Promise<TeamLocations> {
    const rows = await this.shares.active(eventId, this.clock.now());
    return {
      locations: rows.map((row) => ({ ...row, at: toInstant(row.at) })),
    };
  }

  eraseLapsed(): Promise<number> {
    return this.shares.eraseLapsed(this.clock.now());
  }

  /** The website may have removed them since the access check. From here, that waits. */
  private async holdMember(
    eventId: string,
    userId: string,
  ): Promise<{ endsAt: Date }> {
    const event = await this.shares.holdMember(eventId, userId);
    if (!event) throw notFound('event');
    return event;
  }
}
