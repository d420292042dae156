import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '@/styles/theme';
import { ChoiceChip } from '@/components/common/choice-chip';
import { QuietText } from '@/components/common/quiet-text';

interface ChoiceRowProps {
  label: string;
  options: string[];
  nameOf: (option: string) => string;
  chosen?: string | null;
  onChoose: (option: string) => void;
  /** One scrolling line across a screen, without its label. */
  strip?: boolean;
  /** A lone option that is already chosen is no choice, unless the user chose it here. */
  hideLone?: boolean;
}

export function ChoiceRow({
  label,
  options,
  nameOf,
  chosen,
  onChoose,
  strip,
  hideLone = true,
}: ChoiceRowProps) {
  if (!options.length || (hideLone && options.every((id) => id === chosen)))
    return null;
  const chips = (style: ViewStyle) => (
    <View role="radiogroup" aria-label={label} style={[styles.chips, style]}>
      {options.map((option) => (
        <ChoiceChip
          key={option}
          label={nameOf(option)}
          selected={option === chosen}
          onPress={() => option !== chosen && onChoose(option)}
        />
      ))}
    </View>
  );
  return (
    <View>
      {strip ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {chips(styles.strip)}
        </ScrollView>
      ) : (
        <>
          <QuietText>{label}</QuietText>
          {chips(styles.wrapped)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.xs },
  strip: { paddingHorizontal: space.md },
  wrapped: { flexWrap: 'wrap' },
});
