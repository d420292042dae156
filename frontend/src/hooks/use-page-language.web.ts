import { useEffect } from 'react';
import { useLocale } from '@/i18n/locale';

/** A screen reader picks its voice from it, and a browser whether to offer a translation. */
export function usePageLanguage(): void {
  const locale = useLocale();
  useEffect(() => void (document.documentElement.lang = locale), [locale]);
}
