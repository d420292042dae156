import fc from 'fast-check';
import { toMinor, toMoney } from './money';

test.each([
  ['12.49', 'EUR', 1249],
  ['12.5', 'EUR', 1250],
  ['12', 'EUR', 1200],
  ['12.4900', 'EUR', 1249],
  ['-0.07', 'EUR', -7],
  ['-0.00', 'EUR', 0],
  ['1500.00', 'JPY', 1500],
  ['1.005', 'TND', 1005],
])('%s %s is %i minor units', (amount, currency, minor) => {
  expect(toMinor(amount, currency)).toBe(minor);
});

test.each(['12.495', '1e3', '12,49', '', '.5', ' 1', '9'.repeat(20)])(
  'refuses "%s"',
  (amount) => {
    expect(() => toMinor(amount, 'EUR')).toThrow('is not an amount in EUR');
  },
);

test('every amount survives the wire', () => {
  fc.assert(
    fc.property(
      fc.maxSafeInteger(),
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      (minor, currency) => {
        expect(toMinor(toMoney(minor, currency), currency)).toBe(minor);
      },
    ),
  );
});
