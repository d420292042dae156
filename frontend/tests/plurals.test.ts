import { LOCALES } from '@event-photo-sales/contract';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sections } from '@/i18n/messages';
import { translator } from '@/i18n/translate';

const leaves = (node, key) =>
  typeof node === 'string' || 'one' in node
    ? [{ key, message: node }]
    : Object.entries(node).flatMap(([name, child]) =>
        leaves(child, `${key}.${name}`),
      );
const messagesIn = (locale) =>
  Object.entries(sections).flatMap(([name, section]) =>
    leaves(section[locale], name),
  );
const keysOf = (messages) => messages.map(({ key }) => key);

/** Placeholders that never hold a quantity. */
const NOT_COUNTED = /^(name|names|amount|time|day|bib|number|race|email)$/;
/** Words that end in s and are no plural. */
const NOT_PLURAL = /^(is|was|has|as|\w+ss|plus|moins|dans|sans|pas|puis|px)$/;
/** Counts of a fixed limit, which is always several. */
const LIMITS = ['gallery.selectionFull', 'upload.shortfall.limit'];
const putsPluralAfterQuantity = (text) =>
  [
    ...text.matchAll(
      /%\{(\w+)\}\s%?\s?(?:more |other )?(\p{L}+[sx])(?!\p{L})/gu,
    ),
  ].some(([, name, word]) => !NOT_COUNTED.test(name) && !NOT_PLURAL.test(word));

test.each([
  ['en', ['Races', 'Race', 'Races']],
  ['fr', ['Course', 'Course', 'Courses']],
] as const)('0, 1 and 2 agree in %s', (locale, labels) => {
  const t = translator(locale);
  expect([0, 1, 2].map((count) => t('events.stat.races', { count }))).toEqual(
    labels,
  );
});

test.each(LOCALES)(
  'in %s, a plural follows a quantity only in the form for several',
  (locale) => {
    const faulty = messagesIn(locale).filter(({ message }) =>
      putsPluralAfterQuantity(message.one ?? message),
    );
    expect(keysOf(faulty)).toEqual(LIMITS);
  },
);

test('no French singular spells out 1, since it serves for 0 too', () => {
  const faulty = messagesIn('fr').filter(({ message }) =>
    /\b1\s/.test(message.one ?? ''),
  );
  expect(keysOf(faulty)).toEqual([]);
});

const SOURCE = join(__dirname, '../src');
const source = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(join(SOURCE, file), 'utf8'))
  .join('\n');

test('a message with plural forms is never asked for without its count', () => {
  const plurals = messagesIn('en').filter(({ message }) => message.other);
  const uncounted = [
    ...source.matchAll(/\b(?:t|say)\(\s*'([\w.]+)'(?:\)|,\s*\{([^}]*)\})/g),
  ]
    .filter(([, , values = '']) => !/\bcount\b|\.\.\./.test(values))
    .map(([, key]) => key);
  expect(keysOf(plurals).filter((key) => uncounted.includes(key))).toEqual([]);
});

test('no count is drawn beside a fixed label', () => {
  expect(
    source.match(/label: t\('[\w.]+'\),\s*value: format\.count\(.*/g),
  ).toBeNull();
});
