import {
  applyToDay,
  applyToPage,
  type FeedFilter,
  type LiveEvent,
  type LivePage,
  type TodayView,
} from '@event-photo-sales/contract';
import { createStore } from 'zustand';
import { fetchFeedPage } from '@/services/today/today-service';
import { withOvertaken } from './live-batches';

interface Pages {
  /** The day as it was when paging began, kept live: a refresh would move its last row. */
  head?: TodayView;
  later: LivePage[];
  loading?: object;
  error?: unknown;
}

const NONE: Pages = { later: [] };

/** One day's feed past its first page, under one filter. It is never stored. */
export function createFeedPager(
  filter: FeedFilter,
  cachedDay: () => TodayView | undefined,
) {
  const store = createStore<Pages>(() => NONE);

  async function loadMore(): Promise<void> {
    const { head = cachedDay(), later, loading } = store.getState();
    const cursor = (later.at(-1) ?? head)?.nextCursor;
    if (loading || !head || !cursor) return;
    const turn = {};
    const finish = (change: (pages: Pages) => Partial<Pages>) => {
      if (store.getState().loading === turn)
        store.setState((pages) => ({ ...change(pages), loading: undefined }));
    };
    store.setState({ head, loading: turn, error: undefined });
    const { timeZone, date } = head;
    await withOvertaken(
      () => fetchFeedPage({ timeZone, date, filter, cursor }),
      (page, events) =>
        finish((pages) => ({
          later: [
            ...pages.later,
            applyToPage({ ...page, cursor }, events, head),
          ],
        })),
    ).catch((error) => finish(() => ({ error })));
  }

  function apply(events: LiveEvent[]): void {
    const { head, later } = store.getState();
    if (!head || !events.length) return;
    store.setState({
      head: applyToDay(head, events),
      later: later.map((page) => applyToPage(page, events, head)),
    });
  }

  return { store, loadMore, apply, reset: () => store.setState(NONE, true) };
}
