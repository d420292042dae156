import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadMore, MorePages } from '@/components/common/more-pages';
import { Notice } from '@/components/common/notice';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { ToastRoom } from '@/components/common/toast-room';
import { OpenRequest } from '@/components/requests/open-request';
import { RequestRow } from '@/components/requests/request-row';
import {
  usePendingRequestCount,
  usePendingRequests,
} from '@/hooks/requests/request-queries';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import type { TabRoutes } from '@/navigation/routes';

export function RequestsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Requests'>) {
  const t = useT();
  const twoPanes = useTwoPanes();
  const query = usePendingRequests();
  const count = usePendingRequestCount();
  const { data: requests = [], refetch } = query;
  const pull = usePullToRefresh(refetch);
  const requestId = route.params?.requestId;
  const nextId = requests.find(({ id }) => id !== requestId)?.id;
  const choose = useCallback(
    (id?: string) => navigation.setParams({ requestId: id }),
    [navigation],
  );

  // The stream may be down, and the clues out of date.
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  );

  // Chosen once, so that a new arrival never takes the pane under the user's thumb.
  useEffect(() => {
    if (twoPanes && !requestId && nextId) choose(nextId);
  }, [twoPanes, requestId, nextId, choose]);

  return (
    <Screen
      title={t('common.tabs.requests')}
      subtitle={count ? t('requests.pending', { count }) : undefined}
      updatedAt={query.dataUpdatedAt}
    >
      <View style={styles.panes}>
        <View style={styles.pane}>
          <QueryState query={query}>
            {() => (
              <FlashList
                {...pull}
                data={requests}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                  <RequestRow
                    request={item}
                    selected={twoPanes && item.id === requestId}
                    onOpen={choose}
                  />
                )}
                onEndReached={() => loadMore(query)}
                ListFooterComponent={<MorePages query={query} />}
                ListEmptyComponent={
                  <Notice
                    icon="account-check-outline"
                    title={t('requests.empty')}
                    hint={t('requests.emptyHint')}
                  />
                }
              />
            )}
          </QueryState>
          <ToastRoom />
        </View>
        {requestId && (
          <OpenRequest
            key={requestId}
            requestId={requestId}
            known={requests.find(({ id }) => id === requestId)}
            inPane={twoPanes}
            onClose={() => choose()}
            onNext={nextId ? () => choose(nextId) : undefined}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
