import { darkTheme, lightTheme } from '@/styles/theme';

/** [red, green, blue, alpha] of "#RRGGBB" or "rgba(…)". */
const channels = (color) =>
  color.startsWith('#')
    ? [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);

function over(top, ground) {
  const [upper, lower] = [channels(top), channels(ground)];
  const mix = (index) =>
    upper[index] * upper[3] + lower[index] * (1 - upper[3]);
  return `rgba(${[0, 1, 2].map(mix)}, 1)`;
}

function luminance(color) {
  const [red, green, blue] = channels(color)
    .map((value) => value / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [low, high] = colors.map(luminance).sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

const INKS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'gain',
  'error',
  'applause',
];
const GROUNDS = [
  'background',
  'surface',
  'surfaceVariant',
  'gainContainer',
  'applauseContainer',
];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSecondaryContainer', 'secondaryContainer'],
  ['onErrorContainer', 'errorContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['activeTab', 'surface'],
  ['ink', 'paper'],
];

test('the measure agrees with WCAG', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s', (_, colors) => {
  test('text has a contrast of 4.5 on each ground', () => {
    expect(
      PAIRS.filter(
        ([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5,
      ),
    ).toEqual([]);
  });

  test('so has text on the hero card, and over the whitest photo', () => {
    for (const stop of colors.heroGradient)
      expect(contrast(colors.onHero, stop)).toBeGreaterThanOrEqual(4.5);
    for (const scrim of [colors.photoScrim, colors.photoControl])
      expect(
        contrast(colors.onPhoto, over(scrim, '#FFFFFF')),
      ).toBeGreaterThanOrEqual(4.5);
  });
});
