import type { ChangeTopic, LiveType } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { EventEmitter } from 'node:events';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';

export const LIVE_CHANNEL = 'live_events';

/** What happened, in commit order. Streams read it; `committed` fires for this process's writes. */
@Injectable()
export class LiveLog extends EventEmitter<{ committed: [] }> {
  private readonly silenced = new Set<string>();

  constructor(private readonly db: Database) {
    super();
  }

  /** Logged with the open transaction, which it needs. */
  publish(
    type: Exclude<LiveType, 'change'>,
    eventId: string,
    id: string,
  ): void {
    this.append(type, null, eventId, id);
  }

  /** A silent event: the event's members should read this topic again. */
  changed(topic: ChangeTopic, eventId: string, id = eventId): void {
    this.append('change', topic, eventId, id);
  }

  /** For old news: nothing about these ids is logged while `work` runs. */
  async silencing(ids: string[], work: () => Promise<void>): Promise<void> {
    for (const id of ids) this.silenced.add(id);
    await work().finally(() => ids.forEach((id) => this.silenced.delete(id)));
  }

  /** Inside a snapshot, the last event whose change the snapshot holds. */
  async lastSeq(): Promise<number> {
    const last = await this.db.row<{ seq: number }>(
      prepared`select seq from live_events order by seq desc limit 1`,
    );
    return last?.seq ?? 0;
  }

  private append(
    type: LiveType,
    topic: ChangeTopic | null,
    eventId: string,
    id: string,
  ): void {
    if (this.silenced.has(id)) return;
    // The lock is the transaction's last, and lasts to its commit: so numbers
    // rise in commit order, and a reader at one number has missed none below it.
    this.db.beforeCommit(() =>
      this.db.run(prepared`
        insert into live_events (type, topic, event_id, subject_id)
        select ${type}, ${topic}, ${eventId}, ${id}
        from pg_advisory_xact_lock(hashtext(${LIVE_CHANNEL})), pg_notify(${LIVE_CHANNEL}, '')`),
    );
    this.db.afterCommit(() => this.emit('committed'));
  }
}
