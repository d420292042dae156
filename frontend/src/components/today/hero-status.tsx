import type { MoneyItem, TodayView } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useFormat } from '@/hooks/use-format';
import { useIsLive } from '@/hooks/live/use-is-live';
import { useLargeText } from '@/hooks/use-large-text';
import { useOneShot } from '@/hooks/today/use-one-shot';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';

function Landed({ amount }: { amount: string }) {
  const colors = useColors();
  const progress = useOneShot(350);
  const rise = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 12 * (1 - progress.get()) }],
  }));
  return (
    <Animated.View
      style={[
        styles.chip,
        styles.landed,
        { backgroundColor: colors.paper },
        rise,
      ]}
    >
      <Text variant="labelMedium" style={[styles.bold, { color: colors.ink }]}>
        {amount}
      </Text>
    </Animated.View>
  );
}

interface HeroStatusProps {
  day: TodayView;
  /** The sale that has just landed. */
  sale: MoneyItem | undefined;
}

/** "Live" only while it is; otherwise the time at which the figures were true. */
export function HeroStatus({ day, sale }: HeroStatusProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const large = useLargeText();
  const live = useIsLive();
  return (
    <View style={styles.status}>
      {sale && !large && (
        <View style={styles.beside}>
          <Landed
            key={sale.id}
            amount={format.money(sale.net, day.currency, { signed: true })}
          />
        </View>
      )}
      <View style={[styles.chip, { backgroundColor: colors.heroChip }]}>
        {live ? (
          <View style={[styles.dot, { backgroundColor: colors.live }]} />
        ) : (
          <Icon name="clock-outline" size={12} color={colors.onHero} />
        )}
        <Text variant="labelMedium" style={{ color: colors.onHero }}>
          {live
            ? t('today.live')
            : t('today.asOf', { time: format.time(day.asOf, day.timeZone) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row' },
  // Out of the flow: its coming and going moves nothing.
  beside: { position: 'absolute', right: '100%', width: 140 },
  landed: { alignSelf: 'flex-end', marginRight: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 4,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  bold: { fontWeight: '700' },
});
