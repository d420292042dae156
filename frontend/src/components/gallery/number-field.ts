import { MAX_BIB } from '@event-photo-sales/contract';

/** The props of a field that takes a bib or a photo number, and nothing else. */
export const numberField = (
  value: string,
  onChange: (digits: string) => void,
) => ({
  value,
  inputMode: 'numeric' as const,
  onChangeText: (text: string) =>
    onChange(text.replace(/\D/g, '').slice(0, String(MAX_BIB).length)),
});
