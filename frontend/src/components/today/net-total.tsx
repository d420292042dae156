import { type Money, toMinor, toMoney } from '@event-photo-sales/contract';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useCountUp } from '../../hooks/use-count-up';
import { useFormat } from '../../hooks/use-format';
import { figures, fontSize, useColors } from '../../styles/theme';

export const TOTAL_HEIGHT = 56;
/** A bold digit's width in font sizes, in the widest system font. */
const DIGIT_WIDTH = 0.6;

interface NetTotalProps {
  net: Money;
  currency: string;
  /** The width that it has to fit. */
  room: number;
}

/** The big figure. It is as large as its room allows, whatever the system's text size. */
export function NetTotal({ net, currency, room }: NetTotalProps) {
  const format = useFormat();
  const color = useColors().onHero;
  const counted = useCountUp(toMinor(net, currency));
  const text = format.money(toMoney(counted, currency), currency);
  const size = Math.min(fontSize.hero, room / (text.length * DIGIT_WIDTH));
  return (
    <Text
      testID="net-today"
      aria-label={format.money(net, currency)}
      allowFontScaling={false}
      variant="headlineMedium"
      style={[styles.total, figures, { color, fontSize: size }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  total: { lineHeight: TOTAL_HEIGHT, letterSpacing: -0.5 },
});
