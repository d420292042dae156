import {
  type RunnerPosition,
  type RunnerPositions,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { EventEntity } from '../events/event.entity';
import { RunnerPositionEntity } from './runner-position.entity';
import { RunnerPositionsRepository } from './runner-positions.repository';

@Injectable()
export class RunnerPositionsService {
  constructor(
    private readonly db: Database,
    private readonly positions: RunnerPositionsRepository,
    private readonly clock: Clock,
  ) {}

  /** Adds to what is stored. Of two reports for one bib and instant, the later sent stays. */
  async add(eventId: string, sent: RunnerPosition[]): Promise<void> {
    const reports = new Map(
      sent.map((report) => {
        const at = toInstant(Date.parse(report.at));
        return [`${report.bib} ${at}`, { ...report, at }];
      }),
    );
    await this.requireEvent(eventId);
    const bibs = sent.map((report) => report.bib);
    const stranger = await this.positions.stranger(eventId, bibs);
    if (stranger) throw unknownReference('positions.bib', `${stranger.bib}`);
    await this.positions.save(eventId, [...reports.values()]);
  }

  async nearest(eventId: string, instant?: string): Promise<RunnerPositions> {
    await this.requireEvent(eventId);
    const at = new Date(instant ?? this.clock.now());
    const rows = await this.positions.nearest(eventId, at);
    return {
      positions: rows.map((row) => ({
        ...row,
        at: toInstant(Math.round(row.at)),
      })),
    };
  }

  async clear(eventId: string): Promise<void> {
    await this.requireEvent(eventId);
    await this.db.em.nativeDelete(RunnerPositionEntity, { eventId });
  }

  private async requireEvent(eventId: string): Promise<void> {
    if (!(await this.db.em.count(EventEntity, eventId)))
      throw unknownReference('event', eventId);
  }
}
