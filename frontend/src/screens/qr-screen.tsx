import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import { SafeAreaView } from 'react-native-safe-area-context';
import { QueryState } from '@/components/common/query-state';
import { RoundButton } from '@/components/common/round-button';
import { useEvent } from '@/hooks/events/event-queries';
import { useFullBrightness } from '@/hooks/events/use-full-brightness';
import { useT } from '@/i18n/locale';
import type { StackProps } from '@/navigation/routes';
import { fullAddress } from '@/services/events/event-service';
import { lightTheme, space, TOUCH_TARGET } from '@/styles/theme';

const { paper, ink } = lightTheme.colors;

/** Dark on white in both schemes, with a clear margin, as scanners expect. */
export function QrScreen({ route, navigation }: StackProps<'Qr'>) {
  const t = useT();
  const query = useEvent(route.params.eventId);
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(width * 0.8, height * 0.6));
  useFullBrightness();
  return (
    <ThemeProvider theme={lightTheme}>
      <SafeAreaView style={styles.screen}>
        {useIsFocused() && <StatusBar style="dark" />}
        <View style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            <QueryState query={query}>
              {(event) => (
                <>
                  <Text
                    role="heading"
                    variant="headlineSmall"
                    style={styles.text}
                  >
                    {event.name}
                  </Text>
                  <View accessible role="img" aria-label={t('events.qrLabel')}>
                    <QRCode
                      value={fullAddress(event.qrPayload)}
                      size={size}
                      color={ink}
                      backgroundColor={paper}
                    />
                  </View>
                  <Text variant="titleMedium" style={styles.text}>
                    {t('events.qrHint')}
                  </Text>
                </>
              )}
            </QueryState>
          </ScrollView>
          <RoundButton
            icon="close"
            accessibilityLabel={t('common.close')}
            style={styles.close}
            onPress={() => navigation.goBack()}
          />
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: paper },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg + space.sm,
  },
  text: { textAlign: 'center', paddingHorizontal: TOUCH_TARGET + space.sm },
  close: { position: 'absolute', top: space.xs, left: space.xs },
});
