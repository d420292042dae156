import type { RequestState } from '@event-photo-sales/contract';
import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { EventEntity } from '../events/event.entity';
import { LiveLog } from '../live/live-log';
import { PhotoSalesService } from '../photos/photo-sales.service';
import type { PutRequestDto } from './dto/put-request.dto';
import { RequestEntity } from './request.entity';
import { RequestsRepository } from './requests.repository';

@Injectable()
export class RequestIntakeService {
  constructor(
    private readonly db: Database,
    private readonly requests: RequestsRepository,
    private readonly photoSales: PhotoSalesService,
    private readonly live: LiveLog,
    private readonly clock: Clock,
  ) {}

  /** Returns the request's state: the first decision stands, and no call reopens it. */
  put(
    id: string,
    dto: PutRequestDto,
    madeAt = this.clock.now(),
  ): Promise<RequestState> {
    const { eventId, photoId, bib, kind, email, state = 'pending' } = dto;
    const claim = { id, eventId, photoId, bib, kind };
    return this.db.transaction(async () => {
      if (!(await this.db.em.count(EventEntity, eventId)))
        throw unknownReference('eventId', eventId);
      const request = {
        ...claim,
        email,
        locale: dto.locale ?? null,
        state,
        createdAt: new Date(madeAt),
      };
      if (await this.requests.insert(request)) {
        if (state === 'pending') this.live.publish('request', eventId, id);
        return state;
      }
      const stored = await this.db.em.findOne(RequestEntity, id, {
        lockMode: LockMode.PESSIMISTIC_WRITE,
      });
      if (!stored) throw unknownReference('photoId', photoId);
      requireSame('Request', stored, claim);
      if (stored.state !== 'pending' || state === 'pending')
        return stored.state;
      await this.db.em.nativeUpdate(RequestEntity, id, { state });
      this.live.changed('request', eventId, id);
      return state;
    });
  }

  /** Requests that were approved elsewhere, in the transaction of the top-up that pays for them. Nobody is told. */
  async addSold(
    eventId: string,
    requests: Pick<RequestEntity, 'id' | 'photoId' | 'bib' | 'email'>[],
    createdAt: Date,
  ): Promise<void> {
    const sold = {
      kind: 'add_to_pack',
      state: 'approved',
      outcome: 'sold',
    } as const;
    await this.db.insertNew(
      RequestEntity,
      ...requests.map((request) => ({
        ...request,
        ...sold,
        eventId,
        createdAt,
      })),
    );
    const photoIds = requests.map(({ photoId }) => photoId);
    await this.photoSales.markSold(
      await this.photoSales.hold(eventId, photoIds),
    );
  }
}
