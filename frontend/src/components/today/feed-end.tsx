import type { FeedFilter } from '@event-photo-sales/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { DayFeedQuery } from '@/hooks/today/today-queries';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { Notice } from '@/components/common/notice';
import { FailureNotice } from '@/components/common/query-state';
import { FeedRowSkeleton } from '@/components/orders/feed-row';

const SKELETON_ROWS = 8;

interface FeedEndProps {
  feed: DayFeedQuery;
  filter: FeedFilter;
  isToday: boolean;
}

/** What follows the last row: rows to come, why they cannot, or what to do about having none. */
export function FeedEnd({ feed, filter, isToday }: FeedEndProps) {
  const t = useT();
  const navigation = useNavigation();
  const { data, error, hasMore } = feed;
  if (!data || hasMore)
    return error ? (
      <FailureNotice
        error={error}
        onRetry={data ? feed.loadMore : feed.refetch}
      />
    ) : (
      <View style={styles.skeleton}>
        {Array.from({ length: data ? 1 : SKELETON_ROWS }, (_, index) => (
          <FeedRowSkeleton key={index} />
        ))}
      </View>
    );
  if (data.length > 0) return null;
  if (!isToday)
    return (
      <Notice icon="weather-night" title={t('today.feed.nothingThatDay')} />
    );
  return (
    <Notice
      icon="run-fast"
      title={t(`today.feed.waiting.${filter}`)}
      hint={t('today.feed.waitingHint')}
      action={{
        label: t('today.feed.openEvents'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
      }}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { gap: space.sm } });
