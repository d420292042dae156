/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { dirname, join } from 'node:path';

const root = join(__dirname, '../..');
const eslint = join(
  dirname(require.resolve('eslint/package.json')),
  'bin/eslint.js',
);

const LACKING = [
  'given.toSorted()',
  'Object.groupBy(given, String)',
  'Map.groupBy(given, String)',
  'Array.fromAsync(given)',
  'given.values().map(String)',
  'given.matchAll(/a/g).toArray()',
  'Iterator.from(given)',
  'RegExp.escape(given)',
  '/[a--b]/v.test(given)',
  'Uint8Array.fromBase64(given)',
  'given.toHex()',
  'new FinalizationRegistry(given)',
  'Temporal.Now.instant()',
  'given.formatToParts(1)',
  'given.formatRange(1, 2)',
  'new Intl.NumberFormat("en", { notation: "compact" })',
  'given.toLocaleString("en", { signDisplay: "always" })',
  'new Intl.PluralRules("en")',
  'new Intl.RelativeTimeFormat("en")',
  'new Intl.ListFormat("en")',
  'new Intl.DisplayNames("en")',
  'new Intl.Segmenter("en")',
  'new Intl.Locale("en")',
  'Intl.supportedValuesOf("timeZone")',
];
const PRESENT = [
  'given.toReversed().findLast(Boolean).at(-1)',
  '[...given.values()].map(String)',
  'Object.values(given).map(String)',
  'given.keys().next()',
  'Promise.withResolvers()',
  'new Set(given).union(given)',
  'new Intl.NumberFormat("en").format(given)',
];

/** The expressions that the project's own lint refuses in a file of that name. */
function refusedIn(file) {
  const lines = [...LACKING, ...PRESENT];
  const { stdout } = spawnSync(
    process.execPath,
    [eslint, '--format', 'json', '--stdin', '--stdin-filename', file],
    {
      cwd: root,
      encoding: 'utf8',
      input: `export default (given) => [\n${lines.join(',\n')}];`,
    },
  );
  const [{ messages }] = JSON.parse(stdout);
  return [...new Set(messages.map(({ line }) => lines[line - 2]))];
}

test.each(['frontend/src/screens/any.js', 'contract/src/any.js'])(
  'the lint refuses in %s what Hermes lacks, and nothing that it has',
  (file) => expect(refusedIn(file)).toEqual(LACKING),
);

test('the API may use it all', () =>
  expect(refusedIn('backend/src/any.js')).toEqual([]));

test('the list is for the Hermes that React Native ships', () =>
  expect(require('hermes-compiler/package.json').version).toMatch(
    /^250829098\./,
  ));
