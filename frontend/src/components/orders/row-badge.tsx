import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/styles/theme';
import { Icon, type IconName } from '@/components/common/icon';

const SIZE = 32;

interface RowBadgeProps {
  icon: IconName;
  color: string;
  ground: string;
  children?: ReactNode;
}

/** A disc on the edge of a row's thumbnail that says what happened to it. */
export function RowBadge({ icon, color, ground, children }: RowBadgeProps) {
  const borderColor = useColors().surface;
  return (
    <View style={[styles.badge, { backgroundColor: ground, borderColor }]}>
      <Icon name={icon} size={18} color={color} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 0,
    top: 10,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
