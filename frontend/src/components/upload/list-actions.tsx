import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/i18n/locale';
import {
  isFinished,
  isOnItsWay,
  type UploadItem,
} from '@/services/upload/upload-item';
import { space } from '@/styles/theme';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { PillButton } from '@/components/common/pill-button';

interface ListActionsProps {
  items: UploadItem[];
  picking: boolean;
  onPick: () => void;
  onClear: () => void;
}

export function ListActions({
  items,
  picking,
  onPick,
  onClear,
}: ListActionsProps) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const clearable = items.filter((item) => !isOnItsWay(item) && !item.unwanted);
  const unsent = clearable.filter((item) => !isFinished(item)).length;
  return (
    <View style={styles.row}>
      <PillButton
        mode="outlined"
        icon="image-plus"
        loading={picking}
        disabled={picking}
        onPress={onPick}
      >
        {t('upload.add')}
      </PillButton>
      {clearable.length > 0 && (
        <PillButton
          disabled={picking}
          onPress={unsent ? () => setAsking(true) : onClear}
        >
          {t('upload.clear')}
        </PillButton>
      )}
      {asking && (
        <ConfirmDialog
          title={t('upload.clearTitle', { count: unsent })}
          message={t('upload.clearHint')}
          confirmLabel={t('upload.clear')}
          onConfirm={() => {
            setAsking(false);
            onClear();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
    marginHorizontal: space.md,
    marginBottom: space.sm,
  },
});
