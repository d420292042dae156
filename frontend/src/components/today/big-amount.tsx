import { StyleSheet, type TextProps, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { figures, fontSize, space, useColors } from '@/styles/theme';

export const AMOUNT_HEIGHT = 56;
/** The line above the amount. */
export const LABEL_HEIGHT = 24;
/** The margins of the screen and the card, and the chevron. */
const NOT_ROOM = 4 * space.md + space.lg;
/** A bold digit's width in font sizes, in the widest system font. */
const DIGIT_WIDTH = 0.6;

interface BigAmountProps extends TextProps {
  children: string;
}

/** The hero card's figure: as large as fits on one line, whatever the system's text size. */
export function BigAmount({ children, ...props }: BigAmountProps) {
  const color = useColors().onHero;
  const room = useWindowDimensions().width / (useTwoPanes() ? 2 : 1) - NOT_ROOM;
  const size = Math.min(fontSize.hero, room / (children.length * DIGIT_WIDTH));
  return (
    <Text
      {...props}
      allowFontScaling={false}
      variant="headlineMedium"
      style={[styles.amount, figures, { color, fontSize: size }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { lineHeight: AMOUNT_HEIGHT, letterSpacing: -0.5 },
});
