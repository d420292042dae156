import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useT } from '@/i18n/locale';
import { isFinished, type UploadItem } from '@/services/upload/upload-item';
import type { UploadQueue } from '@/services/upload/upload-queue';
import { space, useColors } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { PillButton } from '@/components/common/pill-button';
import { QuietText } from '@/components/common/quiet-text';
import { RoundButton } from '@/components/common/round-button';
import { Meter } from '@/components/events/meter';
import { describeCause, describePrepared, type Status } from './describe-item';
import { UploadTile } from './upload-tile';

interface UploadRowProps {
  queue: UploadQueue;
  item: UploadItem;
  status: Status;
  /** Its prepared JPEG is the one that will be sent. */
  ready: boolean;
  onOpen: (item: UploadItem) => void;
}

export const UploadRow = memo(function UploadRow({
  queue,
  item,
  status,
  ready,
  onOpen,
}: UploadRowProps) {
  const t = useT();
  const colors = useColors();
  const { id, name } = item;
  const percent = useStore(queue.sender.progress, (share) =>
    status === 'uploading' ? Math.floor(100 * share) : 0,
  );
  const prepared = ready && !isFinished(item) ? item.prepared : undefined;
  const tones: Partial<Record<Status, string>> = {
    done: colors.gain,
    failed: colors.error,
    aside: colors.applause,
  };
  return (
    <Card testID="upload-row" style={styles.card}>
      <View style={styles.line}>
        <Pressable
          role="button"
          aria-label={t('upload.preview', { name })}
          disabled={!prepared && !item.photo}
          style={({ pressed }) => pressed && styles.pressed}
          onPress={() => onOpen(item)}
        >
          <UploadTile item={item} preview={prepared?.thumbnail} />
        </Pressable>
        <View style={styles.words}>
          <Text variant="titleSmall" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text
            variant="bodyMedium"
            style={{ color: tones[status] ?? colors.onSurface }}
          >
            {t(`upload.status.${status}`, { percent })}
          </Text>
          {status === 'failed' ? (
            <QuietText variant="bodySmall">{describeCause(item, t)}</QuietText>
          ) : (
            prepared && (
              <QuietText variant="bodySmall">
                {describePrepared(prepared, t)}
              </QuietText>
            )
          )}
        </View>
        {!isFinished(item) && !item.unwanted && (
          <RoundButton
            icon="close"
            accessibilityLabel={t('upload.remove', { name })}
            onPress={() => queue.remove(id)}
          />
        )}
      </View>
      {status === 'uploading' && <Meter share={percent / 100} />}
      {status === 'aside' && (
        <PillButton
          icon="undo"
          style={styles.action}
          accessibilityLabel={`${t('upload.putBack')}, ${name}`}
          onPress={() => queue.putBack(id)}
        >
          {t('upload.putBack')}
        </PillButton>
      )}
      {status === 'failed' && (
        <PillButton
          icon="refresh"
          style={styles.action}
          accessibilityLabel={`${t('common.retry')}, ${name}`}
          onPress={() => queue.retry([id])}
        >
          {t('common.retry')}
        </PillButton>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.sm,
    gap: space.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  action: { alignSelf: 'flex-end' },
  pressed: { opacity: 0.6 },
});
