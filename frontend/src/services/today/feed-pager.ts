import { applyToPage, type FeedFilter } from '@event-photo-sales/contract';
import { reportError } from '@/services/error-reporter';
import { type CachedDay, editDay } from '@/services/live/day-cache';
import { withOvertaken } from '@/services/live/live-batches';
import { type OlderRows, withoutOlder } from '@/utils/today/paged-day';
import { fetchFeedPage } from './today-service';

/** Adds the feed's next page to the cached day. */
export async function readOlder(
  query: CachedDay,
  filter: FeedFilter,
): Promise<void> {
  const day = query.state.data;
  const older = day?.older?.filter === filter ? day.older : undefined;
  const cursor = (older?.pages.at(-1) ?? day)?.nextCursor;
  if (!day || !cursor || older?.loading) return;
  const loading = Symbol();
  query.setState({
    data: { ...day, older: { filter, pages: older?.pages ?? [], loading } },
  });
  const finish = (change: (older: OlderRows) => OlderRows) =>
    editDay(query, (now) =>
      now.older?.loading === loading
        ? { ...now, older: change(now.older) }
        : now,
    );
  const { timeZone, date } = day;
  await withOvertaken(
    () => fetchFeedPage({ timeZone, date, filter, cursor }),
    (page, events) =>
      finish(({ pages }) => ({
        filter,
        pages: [...pages, applyToPage({ ...page, cursor }, events, day)],
      })),
  ).catch((error) => {
    reportError(error, 'Reading the feed');
    finish(({ pages }) => ({ filter, pages, error }));
  });
}

export const dropOlder = (query: CachedDay, filter: FeedFilter): void =>
  editDay(query, (day) =>
    day.older?.filter === filter ? withoutOlder(day) : day,
  );
