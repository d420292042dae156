import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useLargeText } from '@/hooks/use-large-text';
import { useToast } from '@/stores/toast.store';
import { HEADING_MAX_SCALE, radius, space, useColors } from '@/styles/theme';

export const TOAST_ID = 'toast';
const LINE_HEIGHT = 20;

/** The height that sheets and dialogs always leave free above them, so that a toast neither covers nor moves them. */
export function useToastHeadroom(): number {
  const scale = Math.min(useWindowDimensions().fontScale, HEADING_MAX_SCALE);
  const lines = useLargeText() ? 4 : 3;
  return lines * LINE_HEIGHT * scale + 2 * space.sm + 2 * space.xs;
}

/** The current toast, if there is one. It takes the taps that land on it. */
export function Toast({ style }: { style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  const toast = useToast((state) => state.toast);
  return (
    toast && (
      <View style={[styles.room, style]}>
        <ScrollView
          id={TOAST_ID}
          role="alert"
          style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
          contentContainerStyle={styles.words}
        >
          <Text
            variant="bodyMedium"
            maxFontSizeMultiplier={HEADING_MAX_SCALE}
            style={{ color: colors.inverseOnSurface }}
          >
            {toast.text}
          </Text>
        </ScrollView>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  room: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
  toast: { flexGrow: 0, borderRadius: radius.card },
  words: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
