import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { FailureNotice, Loading } from './query-state';
import { Screen } from './screen';

/** A screen whose code is fetched when first opened. Unlike React's `lazy`, it tries again after a failure. */
export function lazyScreen<Props extends object>(
  name: string,
  load: () => Promise<ComponentType<Props>>,
) {
  return function LazyScreen(props: Props) {
    const query = useQuery({
      queryKey: ['screen', name],
      queryFn: async () => ({ Loaded: await load() }),
      staleTime: Infinity,
      meta: { store: 'never' },
    });
    if (query.data) return <query.data.Loaded {...props} />;
    return (
      <Screen stacked title="">
        {query.error ? (
          <FailureNotice error={null} onRetry={query.refetch} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  };
}
