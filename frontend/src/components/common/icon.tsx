import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps } from 'react';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 24, color }: IconProps) {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color}
      aria-hidden
      selectable={false}
    />
  );
}
