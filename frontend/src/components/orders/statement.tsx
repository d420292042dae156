import {
  type Amounts,
  type Money,
  toMinor,
  toMoney,
} from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/i18n/locale';
import { figures, space, useColors } from '@/styles/theme';

interface StatementLineProps {
  label: string;
  value: string;
  /** Makes it a total, with its value in this colour. */
  totalColor?: string;
}

export function StatementLine({
  label,
  value,
  totalColor,
}: StatementLineProps) {
  const colors = useColors();
  const large = useLargeText();
  const variant = totalColor ? 'titleMedium' : 'bodyLarge';
  return (
    <View accessible style={!large && styles.line}>
      <Text
        variant={variant}
        style={[
          !large && styles.label,
          !totalColor && { color: colors.onSurfaceVariant },
        ]}
      >
        {label}
      </Text>
      <Text
        variant={totalColor ? 'titleLarge' : variant}
        style={[figures, styles.value, !!totalColor && { color: totalColor }]}
      >
        {value}
      </Text>
    </View>
  );
}

interface StatementProps {
  amounts: Amounts<Money>;
  currency: string;
  grossLabel: string;
  netLabel: string;
  /** Already taken out of the net. */
  refunds?: { label: string; amount: Money };
  /** The reader's part of the net. It then ends the statement, and takes the colour. */
  ownShare?: Money;
}

/** From gross to net, line by line. */
export function Statement({
  amounts,
  currency,
  grossLabel,
  netLabel,
  refunds,
  ownShare,
}: StatementProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const taken = (amount: Money) =>
    format.money(toMoney(-toMinor(amount, currency), currency), currency);
  const colorOf = (amount: Money) =>
    Number(amount) < 0 ? colors.error : colors.gain;
  return (
    <View style={styles.statement}>
      <StatementLine
        label={grossLabel}
        value={format.money(amounts.gross, currency)}
      />
      <StatementLine
        label={t('order.commission')}
        value={taken(amounts.commission)}
      />
      <StatementLine label={t('order.fees')} value={taken(amounts.fees)} />
      {refunds && (
        <StatementLine label={refunds.label} value={taken(refunds.amount)} />
      )}
      <Divider />
      <StatementLine
        label={netLabel}
        value={format.money(amounts.net, currency)}
        totalColor={ownShare ? undefined : colorOf(amounts.net)}
      />
      {ownShare && (
        <StatementLine
          label={t('order.yourShare')}
          value={format.money(ownShare, currency)}
          totalColor={colorOf(ownShare)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.sm },
  label: { flex: 1 },
  value: { flexShrink: 1 },
});
