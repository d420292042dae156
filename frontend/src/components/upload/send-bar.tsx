import { StyleSheet, View } from 'react-native';
import { type ButtonProps, Text } from 'react-native-paper';
import { useAwakeWhile } from '@/hooks/upload/use-awake-while';
import { useT } from '@/i18n/locale';
import {
  type Choices,
  type Intake,
  isOnItsWay,
  isSendable,
  isSetAside,
  photosLeftIn,
  type UploadItem,
} from '@/services/upload/upload-item';
import type { UploadQueue } from '@/services/upload/upload-queue';
import { useIsDemo } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';
import {
  HEADING_MAX_SCALE,
  space,
  TOUCH_TARGET,
  useColors,
} from '@/styles/theme';
import { PillButton } from '@/components/common/pill-button';
import { Meter } from '@/components/events/meter';

interface SendBarProps {
  queue: UploadQueue;
  eventId: string;
  items: UploadItem[];
  /** Those still bringing photos in. */
  intakes: Intake[];
  choices: Choices;
  onSeePhotos: () => void;
}

/** Stop and Send each keep a place of their own, so that a second tap on one never reaches the other. */
export function SendBar({
  queue,
  eventId,
  items,
  intakes,
  choices,
  onSeePhotos,
}: SendBarProps) {
  const t = useT();
  const colors = useColors();
  const isDemo = useIsDemo();
  const inState = (state: UploadItem['state']) =>
    items.filter((item) => item.state === state);
  const failed = inState('failed').map((item) => item.id);
  const sentAhead = intakes.filter((intake) => intake.edits);
  const sendable =
    items.filter((item) => isSendable(item, choices)).length +
    photosLeftIn(intakes.filter((intake) => !intake.edits));
  const counts = {
    done: inState('done').length,
    left: items.filter(isOnItsWay).length + photosLeftIn(sentAhead),
    duplicate: inState('duplicate').length,
    aside: inState('picked').filter((item) => isSetAside(item, choices)).length,
    failed: failed.length,
  };
  const summary = (Object.keys(counts) as (keyof typeof counts)[])
    .filter((name) => counts[name])
    .map((name) => t(`upload.count.${name}`, { count: counts[name] }))
    .join(' · ');
  const sending = counts.left > 0 || sentAhead.length > 0;
  useAwakeWhile(sending || intakes.length > 0);

  const main: ButtonProps = sendable
    ? {
        children: t('upload.send', { count: sendable }),
        onPress: () =>
          isDemo
            ? showToast(t('common.failure.demo_read_only'))
            : void queue.send(eventId),
      }
    : sending
      ? { children: t('upload.sending'), disabled: true }
      : {
          children: t('upload.seePhotos'),
          mode: 'outlined',
          onPress: onSeePhotos,
        };
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {summary !== '' && (
        <View style={styles.line}>
          <View style={styles.progress}>
            <Text
              role="status"
              maxFontSizeMultiplier={HEADING_MAX_SCALE}
              variant="bodyMedium"
            >
              {summary}
            </Text>
            {counts.left > 0 && (
              <Meter share={counts.done / (counts.done + counts.left)} />
            )}
          </View>
          {counts.failed > 1 && (
            <PillButton onPress={() => queue.retry(failed)}>
              {t('upload.retryAll')}
            </PillButton>
          )}
        </View>
      )}
      <View style={styles.line}>
        <PillButton
          mode="outlined"
          compact
          contentStyle={styles.stop}
          accessibilityLabel={t('upload.stopSending')}
          disabled={!sending}
          onPress={() => queue.stopSending(eventId)}
        >
          {t('upload.stop')}
        </PillButton>
        <PillButton mode="contained" compact style={styles.main} {...main} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 520,
    minHeight: TOUCH_TARGET,
  },
  progress: { flex: 1, gap: space.xs },
  stop: { paddingHorizontal: space.sm },
  main: { flex: 1 },
});
