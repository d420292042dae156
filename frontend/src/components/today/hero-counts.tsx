import type { TodayView } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/i18n/locale';
import { figures, fontSize, radius, space, useColors } from '@/styles/theme';
import { TextBone } from '@/components/common/bone';
import { ApplauseBurst } from './applause-burst';

const COUNTS = [
  ['salesCount', 'today.sales'],
  ['photosSold', 'today.photosSold'],
  ['bravoCount', 'today.bravos'],
] as const;

interface HeroCountsProps {
  day: TodayView | undefined;
  /** The bravo that has just landed. */
  bravoId: string | undefined;
}

export function HeroCounts({ day, bravoId }: HeroCountsProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const large = useLargeText();
  const color = colors.onHero;
  return (
    <View
      style={[
        styles.counts,
        !large && styles.row,
        { backgroundColor: colors.heroBand },
      ]}
    >
      {COUNTS.map(([field, label]) => (
        <View
          key={field}
          accessible
          testID={field}
          style={large ? styles.line : styles.cell}
        >
          {day ? (
            <Text
              variant="titleMedium"
              style={[styles.count, figures, { color }]}
            >
              {format.count(day[field])}
            </Text>
          ) : (
            <TextBone
              variant="titleMedium"
              width={36}
              color={colors.heroLine}
            />
          )}
          <Text variant="bodySmall" style={{ color }}>
            {t(label, { count: day?.[field] ?? 2 })}
          </Text>
          {field === 'bravoCount' && bravoId && (
            <ApplauseBurst key={bravoId} color={color} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    marginTop: space.sm,
    marginHorizontal: -space.md,
    paddingVertical: 8,
    paddingHorizontal: space.md,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  count: { fontSize: fontSize.title },
});
