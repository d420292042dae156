import type { Money } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { radius, space, useColors } from '@/styles/theme';
import { StatementLine } from './statement';

interface ShareListProps {
  title: string;
  currency: string;
  shares: { id: string; label: string; net: Money }[];
}

/** Who or what a net came from, each with a bar for its part of the gains. */
export function ShareList({ title, currency, shares }: ShareListProps) {
  const format = useFormat();
  const colors = useColors();
  const gainOf = (net: Money) => Math.max(0, Number(net));
  const gains = shares.reduce((total, { net }) => total + gainOf(net), 0);
  return (
    <View style={styles.list}>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {shares.map(({ id, label, net }) => (
        <View key={id} style={styles.share}>
          <StatementLine label={label} value={format.money(net, currency)} />
          <View
            style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
          >
            <View
              style={[
                styles.bar,
                {
                  width: `${gains && (100 * gainOf(net)) / gains}%`,
                  backgroundColor: colors.secondary,
                },
              ]}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, marginTop: space.sm },
  share: { gap: space.xs },
  bar: { height: 5, borderRadius: radius.pill },
});
