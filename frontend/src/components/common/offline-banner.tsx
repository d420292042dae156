import { dayOf } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import { useConnection } from '@/stores/connection.store';
import { useLocalDay } from '@/stores/local-day.store';
import { space, useColors } from '@/styles/theme';
import { Icon } from './icon';

interface OfflineBannerProps {
  /** When the data on screen was last true. */
  updatedAt?: number;
}

export function OfflineBanner({ updatedAt }: OfflineBannerProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const { timeZone, today } = useLocalDay();
  if (useConnection((connection) => connection.online)) return null;

  const when = (at: number) => {
    const day = dayOf(at, timeZone);
    return `${day === today ? '' : `${format.day(day, 'd MMM')} `}${format.time(at, timeZone)}`;
  };
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors.warningContainer }]}
    >
      <Icon
        name="cloud-off-outline"
        size={16}
        color={colors.onWarningContainer}
      />
      <Text
        variant="labelLarge"
        style={[styles.text, { color: colors.onWarningContainer }]}
      >
        {updatedAt
          ? t('common.offlineSince', { time: when(updatedAt) })
          : t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
  text: { flexShrink: 1 },
});
