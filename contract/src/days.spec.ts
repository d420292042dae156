import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import {
  addDays,
  dayBounds,
  dayOf,
  hourStarts,
  isTimeZone,
  sameTimeYesterday,
  toInstant,
  wallClock,
} from './days';

test('22:30 UTC is half past midnight of the next day in Paris', () => {
  expect(wallClock(Date.parse('2026-06-13T22:30Z'), 'Europe/Paris')).toEqual({
    day: '2026-06-14',
    time: '00:30',
  });
});

test.each([
  ['2026-03-29', 'Europe/Paris', 23],
  ['2026-10-25', 'Europe/Paris', 25],
  ['2026-09-06', 'America/Santiago', 23],
  ['2026-04-04', 'America/Santiago', 25],
  ['2026-11-01', 'America/Havana', 25],
  ['2026-06-14', 'Asia/Calcutta', 24],
])('%s in %s has %i hours', (day, zone, hours) => {
  expect(hourStarts(dayBounds(day, zone), Infinity)).toHaveLength(hours);
});

const startByTemporal = (day, zone) =>
  Temporal.PlainDate.from(day).toZonedDateTime(zone).epochMilliseconds;

test.each([
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Africa/Cairo',
  'Australia/Lord_Howe',
  'America/Nuuk',
])('every day of a year in %s starts when Temporal says', (zone) => {
  for (let day = '2026-01-01'; day < '2027'; day = addDays(day, 1)) {
    expect([day, dayBounds(day, zone).start]).toEqual([
      day,
      startByTemporal(day, zone),
    ]);
  }
});

test('an instant lies within its own day, in any zone', () => {
  const instants = fc.integer({
    min: Date.parse('2015-01-01'),
    max: Date.parse('2035-01-01'),
  });
  fc.assert(
    fc.property(
      instants,
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      (at, zone) => {
        const day = dayOf(at, zone);
        const { start, end } = dayBounds(day, zone);
        expect(start).toBe(startByTemporal(day, zone));
        expect(start <= at && at < end).toBe(true);
      },
    ),
  );
});

test('the same time yesterday follows the clock, not 24 hours', () => {
  const at = sameTimeYesterday(
    Date.parse('2026-03-29T10:00:30+02:00'),
    'Europe/Paris',
  );
  expect(toInstant(at)).toBe('2026-03-28T09:00:30.000Z');
});

test('old zone names are zones, and other text is not', () => {
  expect(['Europe/Kiev', 'US/Pacific', 'UTC'].map(isTimeZone)).not.toContain(
    false,
  );
  expect(['Paris', '', '+02:00'].map(isTimeZone)).not.toContain(true);
});

test('a zone that the device lacks reads as the device’s own clock', () => {
  const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  offset.mockReturnValue(-330);
  expect(wallClock(Date.parse('2026-06-13T19:00Z'), 'Asia/Atlantis')).toEqual({
    day: '2026-06-14',
    time: '00:30',
  });
  offset.mockRestore();
  expect(isTimeZone('Asia/Atlantis')).toBe(false);
});
