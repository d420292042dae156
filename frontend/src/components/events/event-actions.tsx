import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { PillButton } from '@/components/common/pill-button';

interface EventActionsProps {
  eventId: string;
}

export function EventActions({ eventId }: EventActionsProps) {
  const t = useT();
  const navigation = useNavigation();
  const large = useLargeText();
  const params = { eventId };
  const destinations = [
    [
      'photos',
      'image-multiple-outline',
      () => navigation.navigate('Photos', params),
    ],
    [
      'upload',
      'cloud-upload-outline',
      () => navigation.navigate('Upload', params),
    ],
    [
      'sales',
      'chart-box-outline',
      () =>
        navigation.navigate('Tabs', { screen: 'Sales', params }, { pop: true }),
    ],
    ['scouting', 'map-outline', () => navigation.navigate('Scouting', params)],
  ] as const;
  return (
    <View style={styles.grid}>
      <PillButton
        mode="contained"
        icon="qrcode"
        style={styles.whole}
        onPress={() => navigation.navigate('Qr', params)}
      >
        {t('events.showQr')}
      </PillButton>
      {destinations.map(([name, icon, open]) => (
        <PillButton
          key={name}
          mode="outlined"
          icon={icon}
          style={large ? styles.whole : styles.half}
          onPress={open}
        >
          {t(`events.${name}`)}
        </PillButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '45%' },
});
