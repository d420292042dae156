import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, toInstant } from '../days';
import { kmBetween, measureLine, pointAtKm, snapToCourse } from './course-line';
import { lightOf, sunAt } from './light';
import { bestMoment, passesAt, streetPhotoAt, timeSpot } from './passes';
import { addSpotEdit, swapRoundsEdit, withEdits } from './plan-edits';
import { dotsAt, fieldOf } from './race-watch';
import { legsOf, roundOf } from './round';

const DAY = '2026-06-13';
const START = Date.parse(`${DAY}T06:00Z`);
const north = (km, east = 0) => [45 + km / 111.19508, 6 + east / 78.6];

function courseOf(points, fields = {}) {
  const line = measureLine(points);
  return {
    id: 'c',
    ...line,
    lengthKm: line.kms.at(-1),
    startTime: toInstant(START),
    fastestPaceMinPerKm: 4,
    paceMinPerKm: 5,
    slowestPaceMinPerKm: 8,
    ...fields,
  };
}
const straight = (fields?) => courseOf([north(0), north(40)], fields);
const outAndBack = courseOf([north(0), north(10), north(0)]);
const planOf = (course, spots = []) => {
  const plan = { eventId: 'e', timeZone: 'Europe/Paris', courses: [course] };
  return {
    ...plan,
    spots: spots.map(([id, km, fields], order) => {
      const [lat, lng] = north(km);
      return timeSpot(
        { id, lat, lng, day: DAY, assigneeId: 'lea', order, ...fields },
        plan,
      );
    }),
  };
};
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('pass times', () => {
  test('are start + km × pace, from the fastest runner to the slowest, on any winding course', () => {
    const bends = fc.array(between(-0.4, 0.4), {
      minLength: 2,
      maxLength: 150,
    });
    const paces = fc.tuple(between(2, 20), between(2, 20), between(2, 20));
    fc.assert(
      fc.property(bends, paces, between(0, 1), (sides, three, share) => {
        const [fast, pace, slow] = three.toSorted((a, b) => a - b);
        const course = courseOf(
          sides.map((side, index) => north(index * 0.6, side)),
          {
            fastestPaceMinPerKm: fast,
            paceMinPerKm: pace,
            slowestPaceMinPerKm: slow,
          },
        );
        const km = share * course.lengthKm;
        const passes = passesAt([course], pointAtKm(course, km));
        expect(passes).toHaveLength(1);
        const [{ from, at, to }] = passes;
        for (const [time, its] of [
          [from, fast],
          [at, pace],
          [to, slow],
        ])
          expect(
            Math.abs(Date.parse(time) - START - km * its * MINUTE_MS),
          ).toBeLessThan(2_000);
      }),
    );
  });

  test('show both ways of an out-and-back, however densely it was recorded', () => {
    fc.assert(
      fc.property(
        between(0, 9.8),
        fc.integer({ min: 1, max: 500 }),
        (km, steps) => {
          const out = Array.from({ length: steps + 1 }, (_, step) =>
            north((10 * step) / steps),
          );
          const course = courseOf([...out, ...out.toReversed()]);
          expect(
            passesAt([course], north(km, 0.03)).map((pass) => pass.km),
          ).toEqual([expect.closeTo(km, 2), expect.closeTo(20 - km, 2)]);
        },
      ),
    );
  });

  test('the turn of an out-and-back is one pass, and a place far off has none', () => {
    expect(passesAt([outAndBack], north(10))).toMatchObject([{ km: 10 }]);
    expect(passesAt([outAndBack], north(5, 0.2))).toEqual([]);
  });

  test("a window over the event's midnight belongs to both days", () => {
    const night = straight({ startTime: `${DAY}T21:00:00Z` });
    const kmOn = (day) => planOf(night, [['a', 10, { day }]]).spots[0].km;
    expect(['2026-06-12', DAY, '2026-06-14', '2026-06-15'].map(kmOn)).toEqual([
      null,
      10,
      10,
      null,
    ]);
  });

  test('a tap snaps to the course only within reach', () => {
    expect(
      kmBetween(snapToCourse([straight()], north(5, 0.3), 0.4), north(5)),
    ).toBeLessThan(0.001);
    expect(snapToCourse([straight()], north(5, 0.3), 0.2)).toBeUndefined();
  });
});

describe('light', () => {
  test("the sun stands where NREL's worked example has it", () => {
    const sun = sunAt(Date.parse('2003-10-17T19:30:30Z'), 39.742476, -105.1786);
    expect(sun.altitude).toBeCloseTo(39.87, 1);
    expect(sun.azimuth).toBeCloseTo(194.34, 1);
  });

  test('a June day in the Alps is low, golden, harsh, golden, low', () => {
    const at = (hours) =>
      lightOf(sunAt(START + hours * HOUR_MS, 45, 6).altitude);
    expect([-4, -1.5, 5, 13, 15].map(at)).toEqual([
      'low',
      'golden',
      'harsh',
      'golden',
      'low',
    ]);
  });

  test('the best moment is the pack, unless golden light falls near it', () => {
    const best = (startTime) => {
      const passes = passesAt([straight({ startTime })], north(30));
      return { pass: passes[0], moment: bestMoment(passes, north(30)) };
    };
    const noon = best(`${DAY}T09:00:00Z`);
    expect(toInstant(noon.moment.at)).toBe(noon.pass.at);
    const evening = best(`${DAY}T15:00:00Z`);
    expect([evening.pass.light, evening.moment.light]).toEqual([
      'harsh',
      'golden',
    ]);
    expect(toInstant(evening.moment.at) < evening.pass.to).toBe(true);
  });
});

test('a street-level photo shows only near where it was taken', () => {
  const photos = [1, 1.1].map((km) => ({ id: km, lat: north(km)[0], lng: 6 }));
  expect(streetPhotoAt(photos, north(1.08)).id).toBe(1.1);
  expect(streetPhotoAt(photos, north(2))).toBeUndefined();
});

describe('a round', () => {
  test('walks short legs, drives long ones, and warns of a spot that comes too soon', () => {
    const { spots } = planOf(straight(), [
      ['a', 2],
      ['b', 3],
      ['c', 30],
    ]);
    expect(legsOf(spots)).toMatchObject([
      // The last runner leaves a at 06:16, and the first is at b at 06:12.
      {
        toSpotId: 'b',
        mode: 'walk',
        minutes: 19,
        late: { minutes: 23, leaveBy: null },
      },
      { toSpotId: 'c', mode: 'drive', minutes: 62, late: null },
    ]);
  });

  test('says when to leave, where some runners can still be shot first', () => {
    const { spots } = planOf(straight(), [
      ['a', 20],
      ['b', 29.5],
    ]);
    // 25 minutes' drive before the first runner is at b, at 07:58.
    expect(legsOf(spots)[0].late.leaveBy).toBe(`${DAY}T07:33:00.000Z`);
  });

  test('counts on the way back when the way out is missed', () => {
    const { spots } = planOf(outAndBack, [
      ['a', 2],
      ['b', 3],
    ]);
    expect(legsOf(spots)).toMatchObject([{ late: null }]);
  });

  test('takes new spots in by pass time', () => {
    const kms = fc.uniqueArray(fc.integer({ min: 0, max: 39 }), {
      maxLength: 8,
    });
    fc.assert(
      fc.property(kms, (added) => {
        let plan = planOf(straight(), [
          ['10.5', 10.5],
          ['20.5', 20.5],
        ]);
        for (const km of added) {
          const [lat, lng] = north(km);
          const spot = { id: `${km}`, lat, lng, day: DAY, assigneeId: 'lea' };
          plan = withEdits(plan, [addSpotEdit(plan, spot)]);
        }
        expect(
          roundOf(plan.spots, 'lea', DAY).map(({ id }) => Number(id)),
        ).toEqual([...added, 10.5, 20.5].sort((a, b) => a - b));
      }),
    );
  });

  test.each([
    [{ day: '2026-06-14' }, ['lea 14', 'lea 13', 'hugo 13']],
    [{ assigneeId: 'hugo' }, ['hugo 13', 'lea 14', 'lea 13']],
  ])('swaps with %j, and leaves the others alone', (other, places) => {
    const plan = planOf(straight(), [
      ['a', 1],
      ['b', 2, { day: '2026-06-14' }],
      ['c', 3, { assigneeId: 'hugo' }],
    ]);
    const swap = swapRoundsEdit(plan, { assigneeId: 'lea', day: DAY }, other);
    expect(
      withEdits(plan, [swap]).spots.map(
        (spot) => `${spot.assigneeId} ${spot.day.slice(8)}`,
      ),
    ).toEqual(places);
  });
});

describe('race watching', () => {
  const kmsAt = (field, minutes) => {
    const { dots, reported } = dotsAt(field, START + minutes * MINUTE_MS);
    return { reported, kms: dots.map((dot) => kmBetween(north(0), dot)) };
  };
  const report = (km, minutes, east = 0) => {
    const [lat, lng] = north(km, east);
    return { bib: 1, lat, lng, at: toInstant(START + minutes * MINUTE_MS) };
  };

  test('every runner has a dot, between the slowest and the fastest', () => {
    fc.assert(
      fc.property(fc.nat(200), between(-30, 400), (count, minutes) => {
        const { kms } = kmsAt(fieldOf([straight()], count, []), minutes);
        const reach = (pace) => Math.max(0, Math.min(40, minutes / pace));
        expect(kms).toHaveLength(count);
        expect(
          kms.filter((km) => !(km > reach(8) - 0.001 && km < reach(4) + 0.001)),
        ).toEqual([]);
      }),
      { numRuns: 40 },
    );
  });

  test("a fresh report is drawn where it was made; an old one goes on at that runner's pace", () => {
    const field = fieldOf([outAndBack], 1, [report(8, 66)]);
    expect(kmsAt(field, 68)).toEqual({
      reported: 1,
      kms: [expect.closeTo(8, 2)],
    });
    // Km 12, on the way back, at 5.5 minutes each: km 16 is 4 from the start.
    expect(kmsAt(field, 88)).toEqual({
      reported: 0,
      kms: [expect.closeTo(4, 2)],
    });
  });

  test("yesterday's stage moves nobody today", () => {
    const dots = (positions) => kmsAt(fieldOf([straight()], 3, positions), 60);
    expect(dots([report(39, -1200)])).toEqual(dots([]));
  });
});
