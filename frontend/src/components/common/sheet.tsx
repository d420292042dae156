import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSureOpening } from '@/hooks/use-sure-opening';
import { useT } from '@/i18n/locale';
import { HEADING_MAX_SCALE, radius, space, useColors } from '@/styles/theme';
import { ModalView } from './modal-view';
import { QuietText } from './quiet-text';
import { RoundButton } from './round-button';
import { useToastHeadroom } from './toast';

const MAX_WIDTH = 560;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Drawn in a portal, outside the screen: pass it callbacks, not navigation hooks. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const t = useT();
  const { close } = useBottomSheet();
  useSureOpening();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('common.close')}
      pressBehavior="none"
    >
      {/* A press, unlike the backdrop's own gesture, goes through the double-tap guard. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.fill}
        onPress={() => close()}
      />
    </BottomSheetBackdrop>
  );
}

/** A bottom sheet, open while mounted. It steps aside for a screen pushed over its own. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const t = useT();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const headroom = useToastHeadroom();
  const focused = useIsFocused();

  if (!focused) return null;
  return (
    <Portal>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        onClose={onClose}
        topInset={insets.top + headroom}
        backdropComponent={Backdrop}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        backgroundStyle={[
          styles.background,
          { backgroundColor: colors.surface },
        ]}
        handleIndicatorStyle={{ backgroundColor: colors.outline }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <ModalView
            label={title}
            onEscape={onClose}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + space.lg },
            ]}
          >
            <View style={styles.header}>
              <Text
                role="heading"
                variant="titleLarge"
                maxFontSizeMultiplier={HEADING_MAX_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
              <RoundButton
                icon="close"
                accessibilityLabel={t('common.close')}
                style={styles.close}
                onPress={onClose}
              />
            </View>
            {subtitle && (
              <QuietText style={styles.subtitle}>{subtitle}</QuietText>
            )}
            {children}
          </ModalView>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { paddingHorizontal: space.lg, gap: space.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: 8 },
  subtitle: { marginTop: -space.md },
  close: {
    alignSelf: 'flex-start',
    marginRight: -space.sm,
  },
});
