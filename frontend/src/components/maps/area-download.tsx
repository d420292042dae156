import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import {
  type Area,
  deleteArea,
  pauseArea,
  saveArea,
} from '@/services/maps/saved-area';
import { useConnection } from '@/stores/connection.store';
import { useSavedAreas } from '@/stores/maps/saved-area.store';
import { showFailure } from '@/stores/toast.store';
import { space, useColors } from '@/styles/theme';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { PillButton } from '@/components/common/pill-button';
import { Loading } from '@/components/common/query-state';

interface AreaDownloadProps {
  area: Area;
}

export function AreaDownload({ area }: AreaDownloadProps) {
  const t = useT();
  const colors = useColors();
  const online = useConnection((connection) => connection.online);
  const saved = useSavedAreas((areas) => areas[area.eventId]);
  const [deleting, setDeleting] = useState(false);
  if (!saved) return <Loading />;

  const { status, missing, missingBytes, savedBytes } = saved;
  const saving = status === 'saving';
  const share = Math.max(0, 1 - missing / area.tiles.length);
  const begun = saving || share > 0;
  const size = (bytes: number) =>
    t('maps.offline.megabytes', { count: Math.ceil(bytes / 1e6) });
  const summary = !missing
    ? t('maps.offline.done', { size: size(savedBytes) })
    : t(`maps.offline.${begun ? 'progress' : 'offer'}`, {
        percent: Math.floor(share * 100),
        size: size(missingBytes),
      });

  return (
    <>
      <Text variant="bodyLarge">{summary}</Text>
      {begun && missing > 0 && (
        <View style={styles.bar}>
          <ProgressBar progress={share} aria-label={summary} />
        </View>
      )}
      {status !== 'idle' && (
        <Text
          role="status"
          variant="bodyMedium"
          style={{ color: saving ? colors.onSurfaceVariant : colors.error }}
        >
          {t(`maps.offline.${saving && !online ? 'waiting' : status}`)}
        </Text>
      )}
      <View style={styles.actions}>
        {(begun || savedBytes > 0) && (
          <PillButton
            textColor={colors.error}
            onPress={() => setDeleting(true)}
          >
            {t('maps.offline.delete')}
          </PillButton>
        )}
        {missing > 0 && (
          <PillButton
            mode={saving ? 'outlined' : 'contained'}
            onPress={() =>
              saving ? pauseArea(area.eventId) : void saveArea(area)
            }
          >
            {t(`maps.offline.${saving ? 'pause' : begun ? 'resume' : 'save'}`)}
          </PillButton>
        )}
      </View>
      {deleting && (
        <ConfirmDialog
          title={t('maps.offline.deleteTitle')}
          message={t('maps.offline.deleteMessage')}
          confirmLabel={t('maps.offline.delete')}
          onCancel={() => setDeleting(false)}
          onConfirm={() => {
            setDeleting(false);
            deleteArea(area).catch(showFailure);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.xs,
  },
});
