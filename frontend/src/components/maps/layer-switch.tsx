import { StyleSheet, View } from 'react-native';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { ChoiceChip } from '@/components/common/choice-chip';
import { MAP_VIEWS, type MapViewName } from './map-scene';

interface LayerSwitchProps {
  view: MapViewName;
  onChange: (view: MapViewName) => void;
}

export function LayerSwitch({ view, onChange }: LayerSwitchProps) {
  const t = useT();
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={t('maps.layers')}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, boxShadow: colors.cardShadow },
      ]}
    >
      {MAP_VIEWS.map((name) => (
        <ChoiceChip
          key={name}
          label={t(`maps.view.${name}`)}
          selected={name === view}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
});
