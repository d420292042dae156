import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { lazyScreen } from '@/components/common/lazy-screen';
import { EventScreen } from '@/screens/event-screen';
import { PhotoScreen } from '@/screens/photo-screen';
import { PhotosScreen } from '@/screens/photos-screen';
import { QrScreen } from '@/screens/qr-screen';
import { cardOptions } from './card-options';
import { MainTabs } from './main-tabs';
import { navigationRef, type StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

// Loaded when first opened, so that a browser's first screen holds no map or upload code.
const UploadScreen = lazyScreen(
  'Upload',
  async () => (await import('@/screens/upload-screen')).UploadScreen,
);
const ScoutingScreen = lazyScreen(
  'Scouting',
  async () => (await import('@/screens/scouting-screen')).ScoutingScreen,
);
const MyDayScreen = lazyScreen(
  'MyDay',
  async () => (await import('@/screens/my-day-screen')).MyDayScreen,
);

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
      <Stack.Navigator screenOptions={cardOptions}>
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
