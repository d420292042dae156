import { FEED_FILTERS, type FeedFilter } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { ChoiceChip } from '@/components/common/choice-chip';
import { SectionTitle } from '@/components/common/section-title';

interface FeedFiltersProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilters({ filter, onChange }: FeedFiltersProps) {
  const t = useT();
  return (
    <View style={[styles.row, styles.bar]}>
      <SectionTitle>{t('today.feed.title')}</SectionTitle>
      <View
        role="radiogroup"
        aria-label={t('today.feed.title')}
        style={styles.row}
      >
        {FEED_FILTERS.map((choice) => (
          <ChoiceChip
            key={choice}
            label={t(`today.feed.filter.${choice}`)}
            selected={choice === filter}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  bar: { justifyContent: 'space-between' },
});
