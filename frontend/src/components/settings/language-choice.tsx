import { type Locale, LOCALES } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { useLocale, useT } from '@/i18n/locale';
import { usePreferences } from '@/stores/preferences.store';
import { space } from '@/styles/theme';
import { ChoiceChip } from '@/components/common/choice-chip';

interface LanguageChoiceProps {
  /** Also offers to follow the device. */
  withDevice?: boolean;
}

export function LanguageChoice({ withDevice }: LanguageChoiceProps) {
  const t = useT();
  const inUse = useLocale();
  const chosen = usePreferences((preferences) => preferences.language);
  const choices: readonly (Locale | null)[] = withDevice
    ? [null, ...LOCALES]
    : LOCALES;
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      style={styles.row}
    >
      {choices.map((language) => (
        <ChoiceChip
          key={language ?? 'device'}
          label={t(
            language
              ? `settings.languageNames.${language}`
              : 'settings.deviceLanguage',
          )}
          selected={language === (withDevice ? chosen : inUse)}
          onPress={() => usePreferences.setState({ language })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
