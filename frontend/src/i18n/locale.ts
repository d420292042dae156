import { type Locale, LOCALES } from '@event-photo-sales/contract';
import { getLocales, useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { usePreferences } from '@/stores/preferences.store';
import { type Translate, translator } from './translate';

const firstSupported = (wanted: { languageCode: string | null }[]): Locale =>
  wanted
    .map(({ languageCode }) =>
      LOCALES.find((locale) => locale === languageCode),
    )
    .find(Boolean) ?? 'en';

/** The chosen language, or else the device's. For code outside React. */
export const currentLocale = (): Locale =>
  usePreferences.getState().language ?? firstSupported(getLocales());

export function useLocale(): Locale {
  const deviceLocales = useLocales();
  return (
    usePreferences((preferences) => preferences.language) ??
    firstSupported(deviceLocales)
  );
}

export function useT(): Translate {
  const locale = useLocale();
  return useMemo(() => translator(locale), [locale]);
}
