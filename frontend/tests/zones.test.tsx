import { dayOf } from '@event-photo-sales/contract';
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { plannedRace } from '../../backend/test/support/race-plan';
import { phoneZone } from '@/utils/phone-zone';
import { device } from './support/device';
import { total } from './support/live-app';
import { openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';
import { press, pressLabel } from './support/screen';

const api = useRealApi();
const { DateTimeFormat } = Intl;

/** Hermes on iOS: it refuses many zones, but learns its default once asked for it. */
function phoneLacks(lacking, itsDefault = 'UTC') {
  const unknown = new Set(lacking);
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (!options?.timeZone) {
      unknown.delete(itsDefault);
      return { resolvedOptions: () => ({ timeZone: itsDefault }) };
    }
    if (unknown.has(options.timeZone))
      throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
}
afterEach(() => jest.restoreAllMocks());

test.each(['Europe/Atlantis', 'Etc/Unknown', 'GMT+05:30', '', null])(
  'the day is known at import on a phone whose zone is %p',
  (zone) =>
    void jest.isolateModules(() => {
      jest
        .spyOn(require('expo-localization'), 'getCalendars')
        .mockReturnValue([{ timeZone: zone }]);
      const { useLocalDay } = require('@/stores/local-day.store');
      expect(useLocalDay.getState().timeZone).toBe(
        new DateTimeFormat().resolvedOptions().timeZone,
      );
    }),
);

test('a zone that the engine has yet to learn keeps its name', () => {
  device.timeZone = 'America/Nuuk';
  phoneLacks(['America/Nuuk'], 'America/Nuuk');
  expect(phoneZone()).toBe('America/Nuuk');
});

test('a bare offset becomes a zone with the same clock, in any season', () => {
  device.timeZone = 'GMT+01:00';
  phoneLacks([], 'GMT+0100');
  const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  fc.assert(
    fc.property(
      fc.oneof(
        fc.integer({ min: -12, max: 14 }).map((hours) => hours * 60),
        fc.constantFrom(-570, 210, 270, 330, 345, 390, 525, 570),
      ),
      fc.integer({ min: 0, max: 364 }),
      (minutesEast, day) => {
        offset.mockReturnValue(-minutesEast);
        const midnight = Date.UTC(2025, 0, 1 + day, 0, -minutesEast);
        expect(dayOf(midnight - 1, phoneZone())).not.toBe(
          dayOf(midnight, phoneZone()),
        );
      },
    ),
  );
});

test('Today loads on a phone that gives only an offset', async () => {
  device.timeZone = 'GMT+05:30';
  phoneLacks([], 'GMT+0530');
  await openAppAs((await api.race()).userId);
  await total('€0.00');
});

test('a race in a zone that the phone lacks opens, on the phone’s clock, and says so', async () => {
  phoneLacks(['Europe/Kyiv']);
  const race = await plannedRace(api, { timeZone: 'Europe/Kyiv' });
  await openAppAs(race.lea);
  await pressLabel('Events');
  await press(/Trail des Crêtes/);
  await press(/Scouting/);
  await press('My day');
  await screen.findByText('Times on this phone’s clock');
  // The fastest runners start at 06:00 UTC and pass the bridge after 8 minutes.
  const passes = new Date('2099-06-13T06:08Z').toTimeString().slice(0, 5);
  expect(await screen.findAllByText(new RegExp(passes))).not.toEqual([]);
});
