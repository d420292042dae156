import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { QueryState } from './query-state';

interface MorePagesProps {
  query: UseInfiniteQueryResult<unknown>;
}

/** For a list's `onEndReached`. It waits for a refresh under way, which asking at once would cancel. */
export async function loadMore(
  query: UseInfiniteQueryResult<unknown>,
): Promise<void> {
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
}

/** The foot of a paged list: the next page is loading, or could not be read. */
export function MorePages({ query }: MorePagesProps) {
  if (!query.hasNextPage) return null;
  const error = query.isFetching ? null : query.error;
  return (
    <QueryState
      query={{ data: undefined, error, refetch: query.fetchNextPage }}
    >
      {() => null}
    </QueryState>
  );
}
