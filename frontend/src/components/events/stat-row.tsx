import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import type { PluralKey } from '@/i18n/translate';
import { space, useColors } from '@/styles/theme';
import { QuietText } from '@/components/common/quiet-text';

/** A count takes its label from a message that agrees with it. */
type Stat =
  { unit: PluralKey; count: number } | { label: string; value: string };

interface StatRowProps {
  stats: Stat[];
  /** Over the brand gradient. */
  onHero?: boolean;
}

export function StatRow({ stats, onHero }: StatRowProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const tint = onHero && { color: colors.onHero };
  const worded = stats.map((stat) =>
    'unit' in stat
      ? {
          label: t(stat.unit, { count: stat.count }),
          value: format.count(stat.count),
        }
      : stat,
  );
  return (
    <View style={styles.row}>
      {worded.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="titleLarge" style={tint}>
            {value}
          </Text>
          <QuietText style={tint}>{label}</QuietText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    columnGap: space.lg,
  },
  stat: { flexGrow: 1 },
});
