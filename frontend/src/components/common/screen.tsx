import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useT } from '@/i18n/locale';
import {
  HEADING_MAX_SCALE,
  space,
  TOUCH_TARGET,
  useColors,
} from '@/styles/theme';
import { DemoBadge } from './demo-badge';
import { OfflineBanner } from './offline-banner';
import { RoundButton } from './round-button';
import { ToastRoom } from './toast-room';

interface ScreenProps {
  title: string;
  /** Shown over the title, which keeps its room so that nothing moves. */
  titleCover?: string;
  subtitle?: ReactNode;
  /** A screen above the tabs: it gets a back button. */
  stacked?: boolean;
  /** Its content starts with a line that belongs to the title. */
  tight?: boolean;
  actions?: ReactNode;
  /** When its data was last true, for the offline banner. */
  updatedAt?: number;
  children: ReactNode;
}

/** Every screen's frame: safe area, header, offline banner and a toast's room. Its content scrolls by itself. */
export function Screen({
  title,
  titleCover,
  subtitle,
  stacked,
  tight,
  actions,
  updatedAt,
  children,
}: ScreenProps) {
  const t = useT();
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <SafeAreaView
      edges={stacked ? undefined : ['top', 'left', 'right']}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.header,
          stacked ? styles.stacked : styles.wrapping,
          tight && styles.tight,
        ]}
      >
        {stacked && (
          <RoundButton
            icon="arrow-left"
            accessibilityLabel={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={stacked ? 'titleLarge' : 'headlineMedium'}
            numberOfLines={2}
            maxFontSizeMultiplier={HEADING_MAX_SCALE}
            style={!!titleCover && styles.covered}
          >
            {title}
          </Text>
          {!!titleCover && (
            <Text
              testID="title-cover"
              variant="headlineMedium"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={HEADING_MAX_SCALE}
              style={StyleSheet.absoluteFill}
            >
              {titleCover}
            </Text>
          )}
          {typeof subtitle === 'string' ? (
            <Text
              variant="bodyMedium"
              style={{ color: colors.onSurfaceVariant }}
            >
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions}
        {!stacked && <DemoBadge />}
      </View>
      <OfflineBanner updatedAt={updatedAt} />
      <View style={styles.fill}>{children}</View>
      <ToastRoom kind="screen" />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  stacked: { paddingLeft: space.xs },
  tight: { paddingBottom: 0, minHeight: space.sm + TOUCH_TARGET },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  covered: { opacity: 0 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
