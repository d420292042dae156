import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useT } from '@/i18n/locale';
import { PillButton } from './pill-button';
import { FailureNotice, Loading } from './query-state';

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

/** The foot of a paged list that has more. */
export function MorePages({ query }: MorePagesProps) {
  const t = useT();
  if (!query.hasNextPage) return null;
  if (query.isFetching) return <Loading />;
  if (query.error)
    return <FailureNotice error={query.error} onRetry={query.fetchNextPage} />;
  return (
    <PillButton onPress={() => loadMore(query)}>
      {t('events.showMore')}
    </PillButton>
  );
}
