import type { Day, MoneyItem } from '@event-photo-sales/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshSales, useSalesOrders } from '@/hooks/sales/sales-queries';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { loadMore, MorePages } from '@/components/common/more-pages';
import { Notice } from '@/components/common/notice';
import { QueryState } from '@/components/common/query-state';
import { MoneyRow } from '@/components/orders/money-row';

/** How much of the header stays in sight above a chosen day's orders. */
const HEADER_KEPT = 200;

interface OrderListProps {
  eventId?: string;
  date?: Day;
  currency: string;
  /** Scrolls with the list. */
  header: ReactNode;
  /** Shown under the header in place of the orders. */
  instead?: ReactNode;
  onOpen: (item: MoneyItem) => void;
}

export function OrderList({
  eventId,
  date,
  currency,
  header,
  instead,
  onOpen,
}: OrderListProps) {
  const t = useT();
  const query = useSalesOrders(eventId, date);
  const list = useRef<FlashListRef<MoneyItem>>(null);
  const loaded = !!query.data;

  // On one page, a day's orders start below the fold.
  useEffect(() => {
    if (!date || !list.current) return;
    const offset = Math.max(0, list.current.getFirstItemOffset() - HEADER_KEPT);
    list.current.scrollToOffset({
      offset,
      animated: true,
    });
  }, [date, loaded]);

  return (
    <FlashList
      ref={list}
      {...usePullToRefresh(useRefreshSales())}
      data={instead ? [] : query.data}
      keyExtractor={({ kind, id }) => `${kind}:${id}`}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <MoneyRow
            item={item}
            currency={currency}
            showDay
            onOpen={() => onOpen(item)}
          />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={instead ? undefined : () => loadMore(query)}
      onEndReachedThreshold={1}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {instead || (
            <QueryState query={query}>
              {(orders) =>
                orders.length ? (
                  <MorePages query={query} />
                ) : (
                  <Notice
                    icon="calendar-blank-outline"
                    title={t('sales.noOrders')}
                  />
                )
              }
            </QueryState>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  row: { paddingHorizontal: space.md, paddingBottom: space.sm },
  footer: {
    minHeight: 240,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
});
