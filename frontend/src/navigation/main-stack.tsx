import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { lazy, Suspense } from 'react';
import { useTheme } from 'react-native-paper';
import { Loading } from '../components/common/query-state';
import { Screen } from '../components/common/screen';
import { EventScreen } from '../screens/event-screen';
import { PhotoScreen } from '../screens/photo-screen';
import { PhotosScreen } from '../screens/photos-screen';
import { QrScreen } from '../screens/qr-screen';
import { cardOptions } from './card-options';
import { MainTabs } from './main-tabs';
import { navigationRef, type StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

// Loaded when first opened, so that a browser's first screen holds no map or upload code.
const UploadScreen = lazy(async () => ({
  default: (await import('../screens/upload-screen')).UploadScreen,
}));
const ScoutingScreen = lazy(async () => ({
  default: (await import('../screens/scouting-screen')).ScoutingScreen,
}));
const MyDayScreen = lazy(async () => ({
  default: (await import('../screens/my-day-screen')).MyDayScreen,
}));

export function MainStack() {
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const {
    primary,
    background,
    surface: card,
    onSurface: text,
    outlineVariant: border,
  } = colors;
  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      theme={{
        ...base,
        colors: { ...base.colors, primary, background, card, text, border },
      }}
    >
      <Stack.Navigator
        screenOptions={cardOptions}
        screenLayout={({ children }) => (
          <Suspense
            fallback={
              <Screen stacked title="">
                <Loading />
              </Screen>
            }
          >
            {children}
          </Suspense>
        )}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Qr" component={QrScreen} />
        <Stack.Screen name="Photos" component={PhotosScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Upload" component={UploadScreen} />
        <Stack.Screen name="Scouting" component={ScoutingScreen} />
        <Stack.Screen name="MyDay" component={MyDayScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
