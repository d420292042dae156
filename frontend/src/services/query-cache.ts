import type { ChangeTopic, LiveType } from '@event-photo-sales/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  MutationCache,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { showFailure } from '@/stores/toast.store';
import { type PagedDay, withoutOlder } from '@/utils/today/paged-day';
import { accountStorage } from './account-storage';
import { reported, reportError } from './error-reporter';
import { toFailure } from './failure';
import { askedWaitMs, restAfter } from './retry';
import { STORED } from './storage-keys';

export type LiveTopic = Exclude<LiveType, 'change'> | ChangeTopic;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Live events that put this query out of date. */
      staleOn?: LiveTopic[];
      /** Only that event's, when set. */
      eventId?: string;
      /** `first` is the last to be dropped when the stored copy is full. */
      store?: 'first' | 'never';
    };
  }
}

// Android cannot read a stored value over 2 MB.
const STORED_BYTES = 1_500_000;
const STORED_PAGES = 2;

/** A reply younger than this is not asked for again when its screen opens. */
export const FRESH_MS = 10_000;

const PACE = { firstMs: 1_000, longestMs: 1_000 };
/** Someone is looking at the screen: it says what failed, rather than wait longer. */
const LONGEST_WAIT_MS = 5_000;

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        reportError(error, `Reading ${String(queryKey[0])}`),
    }),
    mutationCache: new MutationCache({ onError: reported('An action') }),
    defaultOptions: {
      queries: {
        // A request is always tried: one bar of signal often reads as none.
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: FRESH_MS,
        gcTime: Infinity,
        retry: (failures, error) =>
          failures < 1 &&
          toFailure(error).transient &&
          askedWaitMs(error) <= LONGEST_WAIT_MS,
        retryDelay: (failures, error) => restAfter(error, failures + 1, PACE),
      },
      mutations: { networkMode: 'always', gcTime: 0, onError: showFailure },
    },
  });

function firstPages(data: unknown): unknown {
  if ('older' in Object(data)) return withoutOlder(data as PagedDay);
  const { pages, pageParams } = Object(data) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? {
        pages: pages.slice(0, STORED_PAGES),
        pageParams: pageParams.slice(0, STORED_PAGES),
      }
    : data;
}

/** The most useful queries that fit, each as its last good reply, to be refreshed when shown. */
function serialize(client: PersistedClient): string {
  let room = STORED_BYTES;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPages(query.state.data),
        status: 'success',
        fetchStatus: 'idle',
        isInvalidated: true,
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort(
      (a, b) =>
        Number(b.meta?.store === 'first') - Number(a.meta?.store === 'first') ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      const { length } = new TextEncoder().encode(JSON.stringify(query));
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function persisterOf(userId: string): Persister {
  const persister = createAsyncStoragePersister({
    storage: accountStorage(userId).slot('queries'),
    serialize,
    retry: ({ error }) => reportError(error, 'Storing replies'),
  });
  return {
    ...persister,
    restoreClient: () =>
      Promise.resolve(persister.restoreClient()).catch(
        reported('Restoring replies'),
      ),
  };
}

export const storedCacheOf = (
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  persister: persisterOf(userId),
  maxAge: Infinity,
  buster: String(STORED.account.values.queries.version),
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.store !== 'never',
  },
});
