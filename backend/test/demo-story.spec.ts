import {
  addDays,
  DAY_MS,
  dayBounds,
  dayOf,
  HOUR_MS,
} from '@event-photo-sales/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { DEMO_USER_ID } from '../src/common/demo-ids';
import { faceOf, paint } from '../src/demo/art/picture';
import { PICTURE } from '../src/demo/art/shot';
import { times } from '../src/demo/dice';
import { albumOf } from '../src/demo/story/album';
import { calendarAt, DEMO_ZONE } from '../src/demo/story/calendar';
import { SCRIPTED_BUYERS, scriptOf } from '../src/demo/story/script';

const instants = fc
  .integer({ min: 0, max: 24 * 365 * 30 })
  .map((hours) => Date.parse('2024-01-01') + hours * HOUR_MS);
const salesOf = (races) =>
  races.flatMap((race) => scriptOf(race)).filter(({ kind }) => kind === 'sale');

test('any date has one race today, one to come over several days, and a past', () => {
  fc.assert(
    fc.property(instants, (now) => {
      const today = dayOf(now, DEMO_ZONE);
      const races = calendarAt(now);
      expect(
        races
          .filter((race) => race.startDate <= today && race.endDate >= today)
          .map((race) => race.name),
      ).toEqual(['Trail des Crêtes']);
      expect(
        races.filter(
          (race) => race.startDate > today && race.endDate > race.startDate,
        ),
      ).toHaveLength(1);
      expect(new Set(races.map((race) => race.name)).size).toBe(11);
      expect(races.some((race) => race.unlisted)).toBe(true);
    }),
  );
});

test('every zone has a sale before 01:00, and a yesterday, when the clocks change too', () => {
  const changes = [
    '2027-03-28T12:00Z',
    '2027-03-29T12:00Z',
    '2027-10-31T12:00Z',
    '2027-11-01T12:00Z',
  ];
  fc.assert(
    fc.property(instants, (instant) => {
      const sales = new Map();
      for (const zone of Intl.supportedValuesOf('timeZone')) {
        const day = dayOf(instant, zone);
        const { start } = dayBounds(day, zone);
        const now = start + HOUR_MS;
        const daily = calendarAt(now).filter((race) => race.kind === 'daily');
        if (!sales.has(daily[0].id)) sales.set(daily[0].id, salesOf(daily));
        const count = (from, to) =>
          sales.get(daily[0].id).filter(({ at }) => at >= from && at < to)
            .length;
        expect([zone, count(start, now) > 0]).toEqual([zone, true]);
        expect(
          count(dayBounds(addDays(day, -1), zone).start, start),
        ).toBeGreaterThan(20);
      }
    }),
    { numRuns: 8, examples: changes.map((at) => [Date.parse(at)] as [number]) },
  );
});

test('the turn of the calendar changes no sale of the last 24 hours', () => {
  for (const day of times(14, (index) => addDays('2027-06-01', index))) {
    const midnight = dayBounds(day, DEMO_ZONE).start;
    const recent = (now) =>
      salesOf(calendarAt(now).slice(0, 5))
        .filter(({ at }) => at >= midnight - DAY_MS && at < midnight)
        .map(({ id }) => id)
        .sort();
    expect(recent(midnight)).toEqual(recent(midnight - 1));
  }
});

test("no zone's today holds money of a race that the user organizes", () => {
  // Seven fortnights: each of the season's races is once the latest.
  for (const day of times(98, (index) => addDays('2027-06-01', index))) {
    const now = dayBounds(day, DEMO_ZONE).start;
    const late = calendarAt(now)
      .slice(0, 5)
      .filter(({ roles }) => roles[DEMO_USER_ID] === 'organizer')
      .flatMap((race) => scriptOf(race))
      .filter(({ at }) => at >= now - DAY_MS);
    expect([day, late]).toEqual([day, []]);
  }
});

test('a script leaves runners for live sales, and sells to each only their own photos', () => {
  fc.assert(
    fc.property(instants, (now) => {
      const [race] = calendarAt(now);
      const { bibs, photos } = albumOf(race);
      for (const { bib, photoIds } of salesOf([race])) {
        expect(bibs.indexOf(bib)).toBeLessThan(SCRIPTED_BUYERS);
        expect(
          new Set(
            photos
              .filter(({ id }) => photoIds.includes(id))
              .map((photo) => photo.bib),
          ),
        ).toEqual(new Set([bib]));
      }
    }),
    { numRuns: 5 },
  );
});

test('every view is drawn, each differently, and the same each time', async () => {
  const views = new Set(
    calendarAt(Date.parse('2027-06-13')).flatMap((race) =>
      race.posts.map(([view]) => view),
    ),
  );
  const pictures = await Promise.all(
    [...views].map((view) => paint(`demo.${view}.412`, 'thumbnail')),
  );
  expect(new Set(pictures.map((jpeg) => jpeg.toString('base64'))).size).toBe(
    views.size,
  );
  for (const jpeg of pictures)
    expect((await sharp(jpeg).stats()).entropy).toBeGreaterThan(6);
  expect(await paint(`demo.${[...views][0]}.412`, 'thumbnail')).toEqual(
    pictures[0],
  );
  expect(
    await sharp(await paint('demo.lake-noon.7', 'full')).metadata(),
  ).toMatchObject(PICTURE);
});

test('a face is always inside the square that thumbnails show', () => {
  for (const { fileKey } of albumOf(calendarAt(Date.parse('2027-06-13'))[0])
    .photos) {
    const { x, y, width, height } = faceOf(fileKey);
    expect(x > 0 && x + width < 1 && y > 0.1 && y + height < 0.9).toBe(true);
  }
});
