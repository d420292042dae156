import type { StackNavigationOptions } from '@react-navigation/stack';

/**
 * A covered screen keeps its size, unseen. Detached, it would have none: its list
 * would lose its place, believe its end reached, and load every page.
 */
export const cardOptions = ({
  navigation,
}: {
  navigation: { isFocused(): boolean };
}): StackNavigationOptions => ({
  headerShown: false,
  detachPreviousScreen: false,
  cardStyle: {
    flex: 1,
    visibility: navigation.isFocused() ? 'visible' : 'hidden',
  },
});
