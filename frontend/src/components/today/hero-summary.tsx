import type { MoneyItem, TodayView } from '@event-photo-sales/contract';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/i18n/locale';
import { space, useColors } from '@/styles/theme';
import { compareDay, netLabel } from '@/utils/today/day-words';
import { Bone, TextBone } from '@/components/common/bone';
import { Icon } from '@/components/common/icon';
import { AMOUNT_HEIGHT, LABEL_HEIGHT } from './big-amount';
import { HeroStatus } from './hero-status';
import { NetTotal } from './net-total';

const TREND_ICONS = {
  more: 'arrow-up',
  less: 'arrow-down',
  same: 'equal',
} as const;

interface HeroSummaryProps {
  day: TodayView;
  isToday: boolean;
  sale: MoneyItem | undefined;
  onPress: () => void;
}

/** The net, whose it is, and how it compares with yesterday. */
export function HeroSummary({ day, isToday, sale, onPress }: HeroSummaryProps) {
  const t = useT();
  const format = useFormat();
  const color = useColors().onHero;
  const large = useLargeText();
  const { net, currency } = day;
  const label = t(netLabel(isToday, day.team));
  const comparison = compareDay(day, isToday, t, format);
  const ownShare =
    day.team &&
    t('today.ownShare', { amount: format.money(day.ownNet, currency) });
  const spoken = [
    `${label} ${format.money(net, currency)}`,
    ownShare,
    comparison.text,
  ];
  return (
    <View>
      <View style={[styles.top, large && styles.stacked]}>
        <Text
          variant="labelLarge"
          numberOfLines={large ? 2 : 1}
          style={[styles.shrinking, { color }]}
        >
          {label}
        </Text>
        {isToday && <HeroStatus day={day} sale={sale} />}
      </View>
      <Pressable
        role="button"
        aria-label={spoken.filter(Boolean).join('. ')}
        accessibilityHint={t('today.breakdown.hint')}
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <View style={styles.line}>
          <NetTotal
            key={`${day.date} ${day.timeZone}`}
            net={net}
            currency={currency}
          />
          <Icon name="chevron-right" size={space.lg} color={color} />
        </View>
        {ownShare && (
          <Text variant="titleSmall" style={[styles.bold, { color }]}>
            {ownShare}
          </Text>
        )}
        <View style={styles.line}>
          <Icon name={TREND_ICONS[comparison.trend]} size={16} color={color} />
          <Text variant="bodyMedium" style={[styles.shrinking, { color }]}>
            {comparison.text}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}

export function HeroSummarySkeleton() {
  const color = useColors().heroLine;
  return (
    <View>
      <View style={styles.top}>
        <TextBone variant="labelLarge" width="25%" color={color} />
      </View>
      <Bone color={color} style={styles.total} />
      <TextBone variant="bodyMedium" width="75%" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    minHeight: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  stacked: { flexWrap: 'wrap' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinking: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  pressed: { opacity: 0.7 },
  total: { width: '60%', height: AMOUNT_HEIGHT - 16, marginVertical: 8 },
});
