import {
  type BibChanges,
  bibChanges,
  MAX_BIBS_PER_PHOTO,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError, notFound } from '../common/api-error';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { LiveLog } from '../live/live-log';
import { Webhooks } from '../webhooks/webhooks';
import { type BibMark, BibMarkEntity } from './bib-mark.entity';
import { BibRuleRepository, type TaggedPhoto } from './bib-rule.repository';
import { type HeldPhoto, PhotoLockRepository } from './photo-lock.repository';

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

/** Everything that tags a photo comes through here, and so through `BibRuleRepository`. */
@Injectable()
export class PhotoTagsService {
  constructor(
    private readonly db: Database,
    private readonly locks: PhotoLockRepository,
    private readonly rule: BibRuleRepository,
    private readonly live: LiveLog,
    private readonly webhooks: Webhooks,
    events: DomainEvents,
  ) {
    // Whoever tags or restores one of them has either committed by then, or will see the new list.
    events.on('startList.changed', async ({ eventId }) =>
      this.reapply(await this.locks.holdEvent(eventId)),
    );
  }

  /** A person's word. Returns the photos that gained the bib. */
  add(photoIds: string[], bib: number): Promise<string[]> {
    return this.db.transaction(async () => {
      const photos = await this.hold(photoIds);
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
      const [photo] = await this.hold([photoId]);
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

  /** For photos that the open transaction holds. */
  async reapply(photoIds: string[]): Promise<void> {
    await this.announce(await this.rule.apply(photoIds));
  }

  /** For photos that the open transaction holds or made. Returns those that changed, and tells nobody. */
  async record(marks: BibMark[]): Promise<TaggedPhoto[]> {
    if (!marks.length) return [];
    await this.rule.mark(marks);
    return this.rule.apply(marks.map(({ photoId }) => photoId));
  }

  /**
   * For a held photo of release 0.1.0, given the bibs that its first reading gave. A person removed
   * those that are gone. Any other inherited bib came from the website, and stays.
   */
  async settleInherited(
    photoId: string,
    read: number[],
    corrected: boolean,
  ): Promise<void> {
    if (corrected)
      await this.db.insertNew(
        BibMarkEntity,
        ...byHand(photoId, { remove: read }),
      );
    else
      await this.db.em.nativeDelete(BibMarkEntity, {
        photoId,
        source: 'inherited',
        bib: { $in: read },
      });
  }

  async announce(photos: TaggedPhoto[]): Promise<void> {
    await this.webhooks.sendAll('photo.tagged', photos);
    // Apps read the whole topic again, so one live event serves all of an event's photos.
    const byEvent = new Map(photos.map((photo) => [photo.eventId, photo]));
    for (const { eventId, photoId } of byEvent.values())
      this.live.changed('photo', eventId, photoId);
  }

  private async hold(photoIds: string[]): Promise<HeldPhoto[]> {
    const photos = await this.locks.hold(photoIds);
    return photos.filter(({ status }) => status !== 'deleted');
  }
}
