import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Icon, type IconName } from './components/common/icon';
import { TapGuard } from './components/common/tap-guard';
import { ToastHost } from './components/common/toast-host';
import { useLaunch } from './hooks/use-launch';
import { usePageLanguage } from './hooks/use-page-language';
import { SignedInApp } from './navigation/signed-in-app';
import { CrashScreen } from './screens/crash-screen';
import { SignInScreen } from './screens/sign-in-screen';
import { watchConnection } from './services/connection-watch';
import { reported } from './services/error-reporter';
import { watchLocalDay } from './stores/local-day.store';
import { useSession } from './stores/session.store';
import { darkTheme, lightTheme } from './styles/theme';

const paperSettings = {
  icon: ({
    name,
    size,
    color,
  }: {
    name: string;
    size: number;
    color?: string;
  }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function App() {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const ready = useLaunch();
  const userId = useSession((state) => state.session?.user.id);
  usePageLanguage();
  useEffect(watchConnection, []);
  useEffect(watchLocalDay, []);

  return (
    <GestureHandlerRootView
      style={[styles.fill, { backgroundColor: theme.colors.background }]}
    >
      <SafeAreaProvider>
        <TapGuard>
          <PaperProvider theme={theme} settings={paperSettings}>
            <StatusBar style="auto" />
            {ready && (
              <ErrorBoundary
                key={userId}
                FallbackComponent={CrashScreen}
                onError={reported('Drawing a screen', { expected: false })}
              >
                {userId ? <SignedInApp userId={userId} /> : <SignInScreen />}
              </ErrorBoundary>
            )}
            <ToastHost />
          </PaperProvider>
        </TapGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
