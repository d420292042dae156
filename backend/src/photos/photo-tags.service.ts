import {
  type BibChanges,
  bibChanges,
  MAX_BIBS_PER_PHOTO,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ApiError, notFound } from '../common/api-error';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { LiveLog } from '../live/live-log';
import { Webhooks } from '../webhooks/webhooks';
import { applyBibRule, type BibMark, type TaggedPhoto } from './bib-rule';

const byHand = (
  photoId: string,
  { add = [], remove = [] }: BibChanges,
): BibMark[] =>
  [...new Set([...add, ...remove])].map((bib) => ({
    photoId,
    bib,
    source: 'hand',
    verdict: add.includes(bib) ? 'present' : 'absent',
  }));

/** Everything that tags a photo comes through here, and so through the rule in `bib-rule.ts`. */
@Injectable()
export class PhotoTagsService {
  constructor(
    private readonly db: Database,
    private readonly live: LiveLog,
    private readonly webhooks: Webhooks,
  ) {}

  /** A person's word. Returns the photos that gained the bib. */
  add(photoIds: string[], bib: number): Promise<string[]> {
    return this.db.transaction(async () => {
      const photos = await this.lock(photoIds);
      const tagged = await this.record(
        photos.flatMap(({ id }) => byHand(id, { add: [bib] })),
      );
      await this.announce(tagged);
      return tagged.map(({ photoId }) => photoId);
    });
  }

  /** A person's changes, or the whole list that they want, of which only the differences count. */
  correct(photoId: string, wanted: BibChanges | number[]): Promise<void> {
    return this.db.transaction(async () => {
      const [photo] = await this.lock([photoId]);
      if (!photo) throw notFound('photo');
      const changes = Array.isArray(wanted)
        ? bibChanges(photo.bibs, wanted)
        : wanted;
      const both = changes.add?.find((bib) => changes.remove?.includes(bib));
      if (both !== undefined)
        throw new ApiError('invalid', `add and remove both hold ${both}`);
      const tagged = await this.record(byHand(photoId, changes));
      const limit = Math.max(MAX_BIBS_PER_PHOTO, photo.bibs.length);
      if (tagged.some(({ bibs }) => bibs.length > limit))
        throw new ApiError(
          'invalid',
          `add is too long: a photo has at most ${MAX_BIBS_PER_PHOTO} bibs`,
        );
      await this.announce(tagged);
    });
  }

  /** In the transaction that changed the list, which holds the event's row. */
  async followStartList(eventId: string): Promise<void> {
    // Whoever tags or restores one of them has either committed by then, or will see the new list.
    const photos = await this.db.rows<{ id: string }>(
      sql`select id from photos where event_id = ${eventId} order by id for no key update`,
    );
    await this.reapply(photos.map(({ id }) => id));
  }

  /** For photos that the open transaction holds. */
  async reapply(photoIds: string[]): Promise<void> {
    await this.announce(await this.db.rows(applyBibRule(photoIds)));
  }

  /** For photos that the open transaction holds or made. Returns those that changed, and tells nobody. */
  async record(marks: BibMark[]): Promise<TaggedPhoto[]> {
    if (!marks.length) return [];
    await this.db.run(prepared`
      insert into bib_marks (photo_id, bib, source, verdict, confidence)
      select * from json_to_recordset(${JSON.stringify(marks)})
        as ("photoId" text, bib integer, source text, verdict text, confidence real)
      on conflict (photo_id, bib, source) do update set verdict = excluded.verdict, confidence = excluded.confidence`);
    return this.db.rows(applyBibRule(marks.map(({ photoId }) => photoId)));
  }

  async announce(photos: TaggedPhoto[]): Promise<void> {
    await this.webhooks.sendAll('photo.tagged', photos);
    // Apps read the whole topic again, so one live event serves all of an event's photos.
    const byEvent = new Map(photos.map((photo) => [photo.eventId, photo]));
    for (const { eventId, photoId } of byEvent.values())
      this.live.changed('photo', eventId, photoId);
  }

  private lock(photoIds: string[]): Promise<{ id: string; bibs: number[] }[]> {
    return this.db.rows(sql`
      select id, bibs from photos where id = any(${photoIds}) and status <> 'deleted'
      order by id for no key update`);
  }
}
