import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '../../i18n/locale';
import {
  type Choices,
  isOnItsWay,
  isSendable,
  isSetAside,
  type UploadItem,
} from '../../services/upload/upload-item';
import type { UploadQueue } from '../../services/upload/upload-queue';
import { useIsDemo } from '../../stores/session.store';
import { showToast } from '../../stores/toast.store';
import { HEADING_MAX_SCALE, space, useColors } from '../../styles/theme';
import { PillButton } from '../common/pill-button';
import { Meter } from '../events/meter';

const AWAKE_TAG = 'upload';

interface SendBarProps {
  queue: UploadQueue;
  eventId: string;
  items: UploadItem[];
  choices: Choices;
  onSeePhotos: () => void;
}

/** A locked phone suspends the app, and the queue with it. A browser may refuse. */
function useAwakeWhile(sending: boolean): void {
  useEffect(() => {
    if (!sending) return;
    const lock = activateKeepAwakeAsync(AWAKE_TAG);
    lock.catch(() => undefined);
    return () =>
      void lock
        .then(() => deactivateKeepAwake(AWAKE_TAG))
        .catch(() => undefined);
  }, [sending]);
}

export function SendBar({
  queue,
  eventId,
  items,
  choices,
  onSeePhotos,
}: SendBarProps) {
  const t = useT();
  const colors = useColors();
  const isDemo = useIsDemo();
  const inState = (state: UploadItem['state']) =>
    items.filter((item) => item.state === state);
  const failed = inState('failed').map((item) => item.id);
  const sendable = items.filter((item) => isSendable(item, choices)).length;
  const counts = {
    done: inState('done').length,
    left: items.filter(isOnItsWay).length,
    duplicate: inState('duplicate').length,
    aside: inState('picked').filter((item) => isSetAside(item, choices)).length,
    failed: failed.length,
  };
  const summary = (Object.keys(counts) as (keyof typeof counts)[])
    .filter((name) => counts[name])
    .map((name) => t(`upload.count.${name}`, { count: counts[name] }))
    .join(' · ');
  useAwakeWhile(counts.left > 0);

  const send = () =>
    isDemo
      ? showToast(t('common.failure.demo_read_only'))
      : queue.send(eventId);
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {summary !== '' && (
        <Text
          role="status"
          maxFontSizeMultiplier={HEADING_MAX_SCALE}
          variant="bodyMedium"
          style={styles.summary}
        >
          {summary}
        </Text>
      )}
      {counts.left > 0 && (
        <Meter share={counts.done / (counts.done + counts.left)} />
      )}
      <View style={styles.buttons}>
        {counts.failed > 1 && (
          <PillButton
            mode="outlined"
            style={styles.button}
            onPress={() => queue.retry(failed)}
          >
            {t('upload.retryAll')}
          </PillButton>
        )}
        {counts.left > 0 && (
          <PillButton
            mode="outlined"
            style={styles.button}
            onPress={() => queue.stopSending(eventId)}
          >
            {t('upload.stop')}
          </PillButton>
        )}
        {sendable > 0 && (
          <PillButton
            mode="contained"
            icon="cloud-upload-outline"
            style={styles.button}
            onPress={send}
          >
            {t('upload.send', { count: sendable })}
          </PillButton>
        )}
        {!sendable && !counts.left && (
          <PillButton
            mode="outlined"
            style={styles.button}
            onPress={onSeePhotos}
          >
            {t('upload.seePhotos')}
          </PillButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  summary: { textAlign: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
  },
  button: { flexGrow: 1, maxWidth: 360 },
});
