import type { RunnerRequest } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Icon, type IconName } from '@/components/common/icon';

interface ClueChipsProps {
  request: RunnerRequest;
}

export function ClueChips({ request: { clues, doubts } }: ClueChipsProps) {
  const t = useT();
  const colors = useColors();
  const chip = (
    code: (typeof clues | typeof doubts)[number] | 'none',
    icon: IconName,
    backgroundColor: string,
    color: string,
  ) => (
    <View key={code} style={[styles.chip, { backgroundColor }]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="labelMedium" style={[styles.label, { color }]}>
        {t(`requests.sign.${code}`)}
      </Text>
    </View>
  );
  return (
    <View style={styles.chips}>
      {clues.map((code) =>
        chip(
          code,
          'check',
          colors.secondaryContainer,
          colors.onSecondaryContainer,
        ),
      )}
      {doubts.map((code) =>
        chip(
          code,
          'alert-outline',
          colors.warningContainer,
          colors.onWarningContainer,
        ),
      )}
      {clues.length + doubts.length === 0 &&
        chip('none', 'help', colors.surfaceVariant, colors.onSurfaceVariant)}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: space.sm - 2,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
