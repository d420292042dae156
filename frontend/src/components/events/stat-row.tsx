import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useColors } from '../../styles/theme';
import { QuietText } from '../common/quiet-text';

interface StatRowProps {
  stats: { label: string; value: string }[];
  /** Over the brand gradient. */
  onHero?: boolean;
}

export function StatRow({ stats, onHero }: StatRowProps) {
  const colors = useColors();
  const tint = onHero && { color: colors.onHero };
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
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
