import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/common/icon';
import { usePendingRequestCount } from '@/hooks/requests/request-queries';
import { useT } from '@/i18n/locale';
import { EventsScreen } from '@/screens/events-screen';
import { RequestsScreen } from '@/screens/requests-screen';
import { SalesScreen } from '@/screens/sales-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { TodayScreen } from '@/screens/today-screen';
import { useColors } from '@/styles/theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 56;

const tab = (
  title: string,
  active: IconName,
  idle: IconName,
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? active : idle} color={color} />
  ),
});

export function MainTabs() {
  const t = useT();
  const colors = useColors();
  const { fonts } = useTheme();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const pending = usePendingRequestCount();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.activeTab,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: {
          fontFamily: fonts.labelSmall.fontFamily,
          fontSize: width < 360 ? 10 : 11,
          marginHorizontal: -5,
        },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarBadgeStyle: {
          fontFamily: fonts.labelSmall.fontFamily,
          fontSize: 11,
          backgroundColor: colors.activeTab,
          color: colors.surface,
        },
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={tab(
          t('common.tabs.today'),
          'white-balance-sunny',
          'weather-sunny',
        )}
      />
      <Tab.Screen
        name="Events"
        component={EventsScreen}
        options={tab(
          t('common.tabs.events'),
          'flag-variant',
          'flag-variant-outline',
        )}
      />
      <Tab.Screen
        name="Sales"
        component={SalesScreen}
        options={tab(t('common.tabs.sales'), 'chart-box', 'chart-box-outline')}
      />
      <Tab.Screen
        name="Requests"
        component={RequestsScreen}
        options={{
          ...tab(
            t('common.tabs.requests'),
            'account-question',
            'account-question-outline',
          ),
          tabBarBadge: pending || undefined,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('common.tabs.settings'), 'cog', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}
