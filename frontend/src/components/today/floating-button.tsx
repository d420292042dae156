import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import {
  HEADING_MAX_SCALE,
  radius,
  space,
  TOUCH_TARGET,
  useColors,
} from '@/styles/theme';
import { Icon, type IconName } from '@/components/common/icon';

/** Left under a list, so that its end can scroll clear of the button. */
export const FLOATING_ROOM = 70;

interface FloatingButtonProps {
  edge: 'top' | 'bottom';
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A pill that floats over a list. */
export function FloatingButton({
  edge,
  icon,
  label,
  onPress,
}: FloatingButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.pill,
        {
          [edge]: space.sm,
          backgroundColor: colors.primary,
          boxShadow: colors.floatingShadow,
        },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={18} color={colors.onPrimary} />
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={HEADING_MAX_SCALE}
        style={{ color: colors.onPrimary }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.8 },
});
