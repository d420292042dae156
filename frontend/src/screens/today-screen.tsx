import { addDays, type Day, type FeedItem } from '@event-photo-sales/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FailureNotice } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { ToastRoom } from '@/components/common/toast-room';
import { OrderSheet } from '@/components/orders/order-sheet';
import { ApplauseStrip } from '@/components/today/applause-strip';
import { BreakdownSheet } from '@/components/today/breakdown-sheet';
import { DayBar } from '@/components/today/day-bar';
import { DayFeed } from '@/components/today/day-feed';
import {
  FLOATING_ROOM,
  FloatingButton,
} from '@/components/today/floating-button';
import { HeroCard } from '@/components/today/hero-card';
import { useDay } from '@/hooks/today/today-queries';
import { useArrivals } from '@/hooks/today/use-arrivals';
import { useFormat } from '@/hooks/use-format';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import type { TabRoutes } from '@/navigation/routes';
import { useConnection } from '@/stores/connection.store';
import { useLocalDay } from '@/stores/local-day.store';
import { space } from '@/styles/theme';

type TodayScreenProps = BottomTabScreenProps<TabRoutes, 'Today'>;

export function TodayScreen({ route, navigation }: TodayScreenProps) {
  const t = useT();
  const format = useFormat();
  const wide = useTwoPanes();
  const { today } = useLocalDay();
  // Today is never stored as a pick, so that it turns at midnight.
  const [earlier, setEarlier] = useState<Day>();
  const date = earlier && earlier < today ? earlier : today;
  const isToday = date === today;
  const { data: day, error, updatedAt, refetch } = useDay(date);
  const online = useConnection((connection) => connection.online);
  const arrivals = useArrivals(isToday);
  const [explaining, setExplaining] = useState(false);
  const [totalGone, setTotalGone] = useState(false);
  const [tapped, setTapped] = useState<FeedItem>();
  const orderId = route.params?.orderId;

  const pick = (next: Day) => setEarlier(next < today ? next : undefined);
  const explain = useCallback(() => setExplaining(true), []);
  const openOrder = useCallback(
    (id: string | undefined, row?: FeedItem) => {
      setTapped(row);
      navigation.setParams({ orderId: id });
    },
    [navigation],
  );

  const earlierTitle =
    date === addDays(today, -1)
      ? t('today.yesterday')
      : format.day(date, 'd MMMM');
  // Once the card has scrolled away, the title keeps the total in sight.
  const total =
    day && isToday && totalGone && !wide
      ? format.money(day.net, day.currency)
      : undefined;
  const dayBar = <DayBar date={date} today={today} onPick={pick} />;
  const summary = (
    <>
      {dayBar}
      <HeroCard
        day={day}
        isToday={isToday}
        arrivals={arrivals}
        onOpenBreakdown={explain}
      />
      <ApplauseStrip photos={day?.topPhotos} isToday={isToday} />
    </>
  );

  return (
    <Screen
      tight
      title={isToday ? t('common.tabs.today') : earlierTitle}
      titleCover={total}
      updatedAt={updatedAt}
    >
      {!day && (error || !online) ? (
        <ScrollView contentContainerStyle={styles.summary}>
          {dayBar}
          <FailureNotice error={error} onRetry={refetch} />
        </ScrollView>
      ) : (
        <View style={styles.columns}>
          {wide && (
            <View style={styles.column}>
              <ScrollView contentContainerStyle={styles.summary}>
                {summary}
              </ScrollView>
            </View>
          )}
          <DayFeed
            date={date}
            isToday={isToday}
            currency={day?.currency}
            arrivals={arrivals}
            header={wide ? undefined : summary}
            onHeaderGone={setTotalGone}
            onRefresh={refetch}
            onOpenOrder={openOrder}
          />
        </View>
      )}
      {!isToday && <ToastRoom style={{ marginBottom: FLOATING_ROOM }} />}
      {!isToday && (
        <FloatingButton
          edge="bottom"
          icon="calendar-today"
          label={t('today.days.back')}
          onPress={() => pick(today)}
        />
      )}
      {explaining && day && (
        <BreakdownSheet
          day={day}
          isToday={isToday}
          onClose={() => setExplaining(false)}
        />
      )}
      {orderId && (
        <OrderSheet
          key={orderId}
          orderId={orderId}
          known={
            day && tapped?.kind === 'sale' && tapped.orderId === orderId
              ? { sale: tapped, currency: day.currency }
              : undefined
          }
          onClose={() => openOrder(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  summary: { paddingHorizontal: space.md, paddingBottom: FLOATING_ROOM },
});
