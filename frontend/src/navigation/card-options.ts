import type { StackNavigationOptions } from '@react-navigation/stack';

export const cardOptions: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};
