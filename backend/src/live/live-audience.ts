import {
  type LiveData,
  type LiveEvent,
  type LiveType,
  type Role,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { Books } from '../ledger/books';
import { seesBravosOf } from '../ledger/bravo-audience';
import { FeedReader } from '../ledger/feed-reader';
import type { LiveEntry } from './live-entries.repository';
import {
  LiveSubjectsRepository,
  type Subjects,
} from './live-subjects.repository';

/** Someone who is no member has the books of one who has left. */
function booksIn(eventId: string, userId: string, role?: Role): Books {
  return new Books(
    userId,
    role === 'organizer' ? [eventId] : [],
    role ? [eventId] : [],
  );
}

/** A teammate's photo that goes online raises no alert, but its bibs are news to every member. */
function entryFor(
  books: Books,
  entry: LiveEntry,
  { photographers }: Subjects,
): LiveEntry {
  const { type, eventId, id } = entry;
  return type === 'online' &&
    !seesBravosOf(books, eventId, photographers.get(id))
    ? { ...entry, type: 'change', topic: 'photo' }
    : entry;
}

/** Who may see each entry, and as what. */
@Injectable()
export class LiveAudience {
  constructor(
    private readonly subjects: LiveSubjectsRepository,
    private readonly feed: FeedReader,
  ) {}

  /** Each listening user's events, in order. */
  async address(
    entries: readonly LiveEntry[],
    isListening: (userId: string) => boolean,
  ): Promise<Map<string, LiveEvent[]>> {
    const mail = new Map<string, LiveEvent[]>();
    if (!entries.length) return mail;
    const subjects = await this.subjects.of(entries);
    for (const entry of entries) {
      const { seq, type, topic, eventId, id } = entry;
      const roles = new Map(
        subjects.teams.get(eventId)?.map(({ userId, role }) => [userId, role]),
      );
      // A refund also reaches a photographer who has left.
      const paid = subjects.money.get(`${type}/${id}`) ?? [];
      const users =
        topic === 'account'
          ? [id]
          : new Set([...roles.keys(), ...paid.map((line) => line.owner)]);
      for (const userId of users) {
        if (!isListening(userId)) continue;
        const books = booksIn(eventId, userId, roles.get(userId));
        const seen = entryFor(books, entry, subjects);
        const data = this.seenBy(books, seen, subjects);
        if (!data) continue;
        if (!mail.has(userId)) mail.set(userId, []);
        mail.get(userId)!.push({ seq, type: seen.type, data } as LiveEvent);
      }
    }
    return mail;
  }

  private seenBy(
    books: Books,
    { type, topic, eventId, id, at }: LiveEntry,
    subjects: Subjects,
  ): LiveData[LiveType] | undefined {
    const owner = books.ownerIn(eventId);
    const subject = { id, eventId, createdAt: toInstant(at) };
    switch (type) {
      case 'sale':
      case 'refund': {
        const lines = subjects.money.get(`${type}/${id}`);
        const line = lines?.find((each) => each.owner === owner);
        return line && this.feed.toMoneyItem(line, books);
      }
      case 'bravo': {
        const bravo = subjects.bravos.get(id);
        if (!bravo || !seesBravosOf(books, eventId, bravo.photographerId))
          return undefined;
        const applause = subjects.applause.get(bravo.photoId) ?? [];
        return { ...this.feed.toBravoItem(bravo), applause };
      }
      case 'online':
      case 'request':
        return subject;
      case 'change':
        return { ...subject, topic: topic! };
    }
  }
}
