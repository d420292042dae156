import type { Day, FeedFilter, FeedItem } from '@event-photo-sales/contract';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useDayFeed } from '@/hooks/today/today-queries';
import type { Arrivals } from '@/hooks/today/use-arrivals';
import { useHeldFeed } from '@/hooks/today/use-held-feed';
import { useT } from '@/i18n/locale';
import { settleAll } from '@/services/error-reporter';
import { useLocalDay } from '@/stores/local-day.store';
import { space } from '@/styles/theme';
import { feedKey } from '@/utils/today/held-feed';
import { MoneyRow } from '@/components/orders/money-row';
import { BravoRow } from './bravo-row';
import { FeedEnd } from './feed-end';
import { FeedFilters } from './feed-filters';
import { FLOATING_ROOM, FloatingButton } from './floating-button';

/** Further down than this, the reader is reading, and rows must not move. */
const AT_TOP = 24;
const NO_ANCHOR = { disabled: true };

interface RowProps {
  item: FeedItem;
  currency: string;
  fresh: boolean;
  onOpenOrder: (orderId: string, row: FeedItem) => void;
}

const Row = memo(function Row({
  item,
  currency,
  fresh,
  onOpenOrder,
}: RowProps) {
  return (
    <View style={styles.row}>
      {item.kind === 'bravo' ? (
        <BravoRow item={item} fresh={fresh} />
      ) : (
        <MoneyRow
          item={item}
          currency={currency}
          fresh={fresh && item.kind === 'sale'}
          onOpen={(orderId) => onOpenOrder(orderId, item)}
        />
      )}
    </View>
  );
});

interface DayFeedProps extends Pick<RowProps, 'onOpenOrder'> {
  date: Day;
  isToday: boolean;
  /** Undefined while the day loads. */
  currency: string | undefined;
  arrivals: Arrivals;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  /** Whether the top third of `header` has scrolled out of sight. */
  onHeaderGone: (gone: boolean) => void;
  onRefresh: () => Promise<unknown>;
}

/** A day's sales, refunds and bravos. Once scrolled it holds still, and offers what is new. */
export function DayFeed({
  date,
  isToday,
  currency,
  arrivals,
  header,
  onHeaderGone,
  onRefresh,
  onOpenOrder,
}: DayFeedProps) {
  const t = useT();
  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<FeedItem>>(null);
  const filtersTop = useRef(0);
  const offset = useRef(0);
  const [filter, setFilter] = useState<FeedFilter>('all');
  const [scrolled, setScrolled] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const feed = useDayFeed(date, filter);
  const data = currency ? feed.data : undefined;
  const listId = [useLocalDay().timeZone, date, filter].join();
  const { rows, unseen, reveal } = useHeldFeed(data, listId, scrolled);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [date]);

  const showUnseen = () => {
    reveal();
    const top = Math.min(offset.current, filtersTop.current);
    list.current?.scrollToOffset({ offset: top, animated });
  };
  const refresh = async () => {
    setRefreshing(true);
    await settleAll([onRefresh(), feed.refetch()], 'Refreshing');
    setRefreshing(false);
  };

  return (
    <View style={styles.feed}>
      <FlashList
        ref={list}
        testID="day-feed"
        data={rows}
        keyExtractor={feedKey}
        // On a change of width the list also asks about rows that have just gone.
        getItemType={(item) => item?.kind}
        renderItem={({ item }) => (
          <Row
            item={item}
            currency={currency!}
            fresh={
              item.id === arrivals[item.kind === 'bravo' ? 'bravo' : 'sale']?.id
            }
            onOpenOrder={onOpenOrder}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header && (
              <View
                style={styles.above}
                onLayout={({ nativeEvent }) => {
                  filtersTop.current = nativeEvent.layout.height;
                }}
              >
                {header}
              </View>
            )}
            <FeedFilters filter={filter} onChange={setFilter} />
          </View>
        }
        ListFooterComponent={
          <View style={[styles.row, styles.end]}>
            <FeedEnd
              feed={{ ...feed, data }}
              filter={filter}
              isToday={isToday}
            />
          </View>
        }
        maintainVisibleContentPosition={NO_ANCHOR}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          offset.current = contentOffset.y;
          setScrolled(contentOffset.y > AT_TOP);
          if (contentOffset.y <= AT_TOP) feed.release();
          onHeaderGone(contentOffset.y > filtersTop.current / 3);
        }}
        onEndReached={feed.loadMore}
        onEndReachedThreshold={1}
        refreshing={refreshing}
        onRefresh={refresh}
      />
      {scrolled && <Divider style={styles.edge} />}
      {unseen > 0 && (
        <FloatingButton
          edge="top"
          icon="arrow-up"
          label={t('today.feed.unseen', { count: unseen })}
          onPress={showUnseen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  header: { paddingHorizontal: space.md },
  above: { paddingBottom: space.sm },
  row: { paddingHorizontal: space.md, paddingTop: 2, paddingBottom: 6 },
  edge: { position: 'absolute', top: 0, left: 0, right: 0 },
  end: { paddingBottom: FLOATING_ROOM },
});
