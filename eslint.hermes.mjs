import esX from 'eslint-plugin-es-x';

// What Hermes 250829098 lacks, by its NativeFunctions.def and doc/IntlAPIs.md.
// Node and Chromium have most of it, so no other test would notice.
const EDITIONS = [
  'es2020-intl-api',
  'es2021-intl-api',
  'es2022-intl-api',
  'es2023-intl-api',
  'es2024',
  'es2025',
  'es2025-intl-api',
  'esnext',
  'esnext-intl-api',
];
// In those editions, yet there.
const PRESENT = /promise-|set-prototype-|wellformed|error-iserror/;
// Refused on any object, since the lint has no types.
const METHODS = [
  'array-prototype-tosorted',
  'intl-datetimeformat-prototype-formatrange',
  'intl-numberformat-prototype-formattoparts',
  'map-prototype-getorinsert',
  'map-prototype-getorinsertcomputed',
  'uint8array-prototype-tobase64',
  'uint8array-prototype-tohex',
];

export const hermes = {
  plugins: { 'es-x': esX },
  rules: {
    ...Object.fromEntries([
      ...EDITIONS.flatMap((edition) =>
        Object.entries(esX.configs[`flat/no-new-in-${edition}`].rules),
      ).filter(([rule]) => !PRESENT.test(rule)),
      ...METHODS.map((name) => [
        `es-x/no-${name}`,
        ['error', { aggressive: true }],
      ]),
    ]),
    'es-x/no-atomics': 'error',
    'es-x/no-intl-pluralrules': 'error',
    'es-x/no-shared-array-buffer': 'error',
    'no-restricted-globals': [
      'error',
      { name: 'FinalizationRegistry', message: 'Hermes lacks it.' },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[property.name!="next"] > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name="matchAll"])',
        message: 'Iterators have no helpers in Hermes: spread it first.',
      },
      {
        selector:
          'Property:matches([key.name=/^(signDisplay|compactDisplay|roundingMode|roundingIncrement|trailingZeroDisplay)$/], [key.name="notation"][value.value=/compact|engineering/])',
        message: 'Hermes on iOS ignores this option of NumberFormat.',
      },
    ],
  },
};
