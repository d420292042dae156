import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { figures, space } from '@/styles/theme';
import { QuietText } from '@/components/common/quiet-text';

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: string;
  strong?: boolean;
}

/** One line of a table of money. */
export function AmountRow({ label, detail, amount, strong }: AmountRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <Text variant={strong ? 'titleMedium' : 'bodyLarge'}>{label}</Text>
        {detail !== undefined && (
          <QuietText variant="bodySmall">{detail}</QuietText>
        )}
      </View>
      <Text variant={strong ? 'titleMedium' : 'bodyLarge'} style={figures}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
});
