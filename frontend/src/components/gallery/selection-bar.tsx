import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '../../i18n/locale';
import { space, useColors } from '../../styles/theme';
import { DeleteButton } from './delete-button';

interface SelectionBarProps {
  eventId: string;
  photoIds: string[];
  onDone: () => void;
}

export function SelectionBar({ eventId, photoIds, onDone }: SelectionBarProps) {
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
        {photoIds.length
          ? t('gallery.selected', { count: photoIds.length })
          : t('gallery.selectHint')}
      </Text>
      <DeleteButton
        eventId={eventId}
        photoIds={photoIds}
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
