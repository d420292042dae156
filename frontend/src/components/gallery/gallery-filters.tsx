import { PHOTO_FILTERS, type PhotoFilter } from '@event-photo-sales/contract';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { space, useColors } from '@/styles/theme';
import { ChoiceChip } from '@/components/common/choice-chip';
import { numberField } from './number-field';

export interface GalleryView {
  filter: PhotoFilter;
  /** As typed. */
  digits: string;
}

interface GalleryFiltersProps {
  view: GalleryView;
  onChange: (view: GalleryView) => void;
}

export function GalleryFilters({ view, onChange }: GalleryFiltersProps) {
  const t = useT();
  const colors = useColors();
  return (
    <View>
      <Searchbar
        {...numberField(view.digits, (digits) => onChange({ ...view, digits }))}
        role="searchbox"
        placeholder={t('gallery.search')}
        accessibilityLabel={t('gallery.search')}
        searchAccessibilityLabel={t('gallery.search')}
        clearAccessibilityLabel={t('gallery.clearSearch')}
        style={[styles.search, { backgroundColor: colors.surfaceVariant }]}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {PHOTO_FILTERS.map((filter) => (
          <ChoiceChip
            key={filter}
            label={t(`gallery.filter.${filter}`)}
            selected={filter === view.filter}
            onPress={() => onChange({ ...view, filter })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md },
  chips: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
