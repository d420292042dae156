import { milestonesOf, phaseOf, seasonOf } from './event';

test("a race is today by its own zone's calendar, on each of its days", () => {
  const race = { startDate: '2026-06-14', endDate: '2026-06-15' };
  const phase = (at: string, timeZone: string) =>
    phaseOf({ ...race, timeZone }, Date.parse(at));
  expect(phase('2026-06-13T22:30Z', 'Europe/Paris')).toBe('today');
  expect(phase('2026-06-13T22:30Z', 'America/New_York')).toBe('upcoming');
  expect(phase('2026-06-15T21:59Z', 'Europe/Paris')).toBe('today');
  expect(phase('2026-06-15T22:00Z', 'Europe/Paris')).toBe('past');
});

test('a season counts its races that sold nothing, and none that is only planned', () => {
  const race = (id: string, startDate: string) => ({
    id,
    eventId: id,
    name: id,
    startDate,
  });
  const [sold, presold] = [
    race('sold', '2026-06-14'),
    race('presold', '2026-12-31'),
  ];
  const list = {
    events: [
      sold,
      presold,
      race('unsold', '2026-12-05'),
      race('planned', '2026-12-06'),
      race('earlier', '2025-06-14'),
    ],
    lifetime: { races: [sold, presold, race('left', '2026-03-01')] },
  };
  const season = seasonOf(list as never, '2026-12-05');
  expect(season.map(({ name }) => name)).toEqual([
    'sold',
    'presold',
    'left',
    'unsold',
  ]);
});

test.each([
  ['-10.00', 'EUR', '100.00'],
  ['99.99', 'EUR', '100.00'],
  ['100.00', 'EUR', '250.00'],
  ['5000.01', 'EUR', '10000.00'],
  ['180000', 'JPY', '250000'],
])('after %s %s, the next milestone is %s', (net, currency, amount) => {
  expect(milestonesOf(net, currency).filter(({ reached }) => !reached)).toEqual(
    [{ amount, reached: false }],
  );
});
