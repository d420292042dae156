import { type Locale, LOCALES } from '@event-photo-sales/contract';
import { I18n } from 'i18n-js';
import { formatCount } from '@/utils/format';
import { sections } from './messages';

interface Plural {
  one: string;
  other: string;
}

type Paths<Tree, Leaf> = {
  [Key in keyof Tree & string]: Tree[Key] extends Leaf
    ? Key
    : Tree[Key] extends string | Plural
      ? never
      : `${Key}.${Paths<Tree[Key], Leaf>}`;
}[keyof Tree & string];

type Messages = {
  [Name in keyof typeof sections]: (typeof sections)[Name]['en'];
};

export type MessageKey = Paths<Messages, string | Plural>;
export type PluralKey = Paths<Messages, Plural>;

/** `count` picks between `one` and `other`, and is written in the locale's digits. */
export type Translate = (
  key: MessageKey,
  values?: Record<string, string | number>,
) => string;

const messagesIn = (locale: Locale) =>
  Object.fromEntries(
    Object.entries(sections).map(([name, section]) => [name, section[locale]]),
  );

const i18n = new I18n(
  Object.fromEntries(LOCALES.map((locale) => [locale, messagesIn(locale)])),
);
i18n.pluralization.register('fr', (_, count) => [
  Math.abs(count) < 2 ? 'one' : 'other',
]);

const interpolate = i18n.interpolate;
i18n.interpolate = (self, message, { count, ...options }) =>
  interpolate(self, message, {
    ...options,
    count: (typeof count === 'number'
      ? formatCount(count, options.locale as Locale)
      : count) as number | undefined,
  });

export const translator =
  (locale: Locale): Translate =>
  (key, values) =>
    i18n.t(key, { ...values, locale });
