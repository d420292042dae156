import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '@/i18n/locale';
import { space, TOUCH_TARGET, useColors } from '@/styles/theme';
import { PillButton } from '@/components/common/pill-button';
import { QuietText } from '@/components/common/quiet-text';

interface BibPillsProps {
  listed: number[];
  kept: number[];
  onChange: (kept: number[]) => void;
}

/** A removed bib stays in its place, struck out, so that a second tap cannot land on its neighbour. */
export function BibPills({ listed, kept, onChange }: BibPillsProps) {
  const t = useT();
  const colors = useColors();
  return (
    <ScrollView
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={styles.rows}
      contentContainerStyle={styles.pills}
    >
      {listed.map((bib) => {
        const removed = !kept.includes(bib);
        return (
          <PillButton
            key={bib}
            compact
            mode="contained-tonal"
            buttonColor={removed ? colors.surface : undefined}
            icon={removed ? 'undo' : 'close'}
            labelStyle={removed && styles.removed}
            accessibilityLabel={t(
              removed ? 'gallery.restoreBib' : 'gallery.removeBib',
              { bib },
            )}
            onPress={() =>
              onChange(
                removed
                  ? [...kept, bib]
                  : kept.filter((other) => other !== bib),
              )
            }
          >
            {String(bib)}
          </PillButton>
        );
      })}
      {!listed.length && <QuietText>{t('gallery.noBib')}</QuietText>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Half a row shows that there are more, and Save stays above the keyboard.
  rows: { maxHeight: 3.5 * (TOUCH_TARGET + space.xs) },
  pills: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  removed: { textDecorationLine: 'line-through' },
});
