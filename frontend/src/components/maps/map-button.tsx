import { useColors } from '@/styles/theme';
import type { IconName } from '@/components/common/icon';
import { RoundButton } from '@/components/common/round-button';

interface MapButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress: () => void;
}

export function MapButton({ icon, label, color, onPress }: MapButtonProps) {
  const colors = useColors();
  return (
    <RoundButton
      icon={icon}
      accessibilityLabel={label}
      iconColor={color ?? colors.onSurface}
      containerColor={colors.surface}
      style={{ boxShadow: colors.cardShadow }}
      onPress={onPress}
    />
  );
}
