import type { Photo } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { space, useColors } from '@/styles/theme';
import { DeleteButton } from './delete-button';

interface SelectionBarProps {
  eventId: string;
  photos: Photo[];
  onDone: () => void;
}

export function SelectionBar({ eventId, photos, onDone }: SelectionBarProps) {
  const t = useT();
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Text variant="titleMedium" aria-live="polite" style={styles.count}>
        {photos.length
          ? t('gallery.selected', { count: photos.length })
          : t('gallery.selectHint')}
      </Text>
      <DeleteButton
        eventId={eventId}
        photos={photos}
        color={colors.error}
        onDone={onDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
  },
  count: { flex: 1 },
});
