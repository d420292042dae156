import { kmBetween, measureLine } from '@event-photo-sales/contract';
import fc from 'fast-check';
import { readGpx } from '../src/scouting/gpx/read-gpx';
import { at, gpx, recorded, road, route, track } from './support/gpx-files';

const lengthOf = (points) => measureLine(points).kms.at(-1);
const [A, B, C, D] = [at(0), at(4), at(4, 3), at(0, 3)];
const asTracks = (...sections) =>
  gpx(...sections.map((points) => track('', points)));
const asSegments = (...sections) => gpx(track('Race', ...sections));

async function expectCourse(file, course, choices = undefined) {
  const points = await readGpx(file, choices);
  expect(lengthOf(points)).toBeCloseTo(lengthOf(course), 2);
  const corners = points.filter(
    (point, index) => !index || kmBetween(point, points[index - 1]) > 0,
  );
  expect(corners).toEqual(course);
}

describe.each([
  ['tracks', asTracks],
  ['segments', asSegments],
])('as %s', (_, file) => {
  test.each([
    [
      'out of order',
      [road(0, 10), road(20, 30), road(10, 20)],
      road(0, 10, 20, 30),
    ],
    [
      'last first',
      [road(20, 30), road(10, 20), road(0, 10)],
      road(0, 10, 20, 30),
    ],
    ['the second of two reversed', [road(0, 5), road(20, 5)], road(0, 5, 20)],
    [
      'the first of three reversed',
      [road(10, 0), road(10, 20), road(20, 30)],
      road(0, 10, 20, 30),
    ],
    [
      'a loop',
      [
        [A, B],
        [D, A],
        [C, B],
        [C, D],
      ],
      [A, B, C, D, A],
    ],
    ['out and back', [road(0, 5), road(5, 0)], road(0, 5, 0)],
    [
      'out, round and back',
      [road(-3, 0), [A, B, C, A], road(0, -3)],
      [at(-3), A, B, C, A, at(-3)],
    ],
    ['ends 100 m apart', [road(5.1, 10), road(0, 5)], road(0, 5, 5.1, 10)],
    [
      'a finish near the start',
      [
        [C, D, at(0, 0.2)],
        [A, B],
        [C, B],
      ],
      [A, B, C, D, at(0, 0.2)],
    ],
  ])('sections are chained: %s', (_, sections, course) =>
    expectCourse(file(...sections), course),
  );

  test.each([
    ['two loops from one start', [road(0, 5, 0), road(0, 10.5, 0)]],
    ['two loops on different roads', [[A, B, C, A], road(0, -10, 0)]],
    ['one start, and the same road', [road(0, 10), road(0, 21)]],
    ['one finish, and the same road', [road(0, 42), road(21, 42)]],
    [
      'one start and one finish',
      [
        [A, B],
        [A, D, C, B],
      ],
    ],
    ['three ways from one start', [road(0, 10), road(0, -21), [A, at(0, 15)]]],
    ['far apart', [road(0, 10), road(50, 71)]],
  ])('separate courses are refused: %s', (_, courses) =>
    expect(readGpx(file(...courses))).rejects.toThrow('separate courses'),
  );

  test('a course that is cut, shuffled and reversed keeps its length and direction', () => {
    const section = fc.record({
      steps: fc.array(
        fc.tuple(
          fc.integer({ min: 3, max: 30 }),
          fc.integer({ min: -20, max: 20 }),
        ),
        { minLength: 1, maxLength: 5 },
      ),
      place: fc.nat(),
      reversed: fc.boolean(),
    });
    return fc.assert(
      fc.asyncProperty(
        fc.array(section, { minLength: 3, maxLength: 12 }),
        async (cuts) => {
          const course = [A];
          let [northKm, eastKm] = [0, 0];
          // The direction is the one that most sections keep.
          let reversals = Math.ceil(cuts.length / 2) - 1;
          const sections = cuts.map(({ steps, place, reversed }) => {
            const from = course.length - 1;
            for (const [north, east] of steps)
              course.push(at((northKm += north / 10), (eastKm += east / 10)));
            const points = course.slice(from);
            return {
              place,
              points: reversed && reversals-- > 0 ? points.reverse() : points,
            };
          });
          sections.sort((a, b) => a.place - b.place);
          await expectCourse(
            file(...sections.map(({ points }) => points)),
            course,
          );
        },
      ),
    );
  });
});

test.each([
  ['a loop and a line from one start', [road(0, 5, 0), road(0, -21)]],
  ['two ways from one start', [road(0, 10), road(0, -21)]],
  [
    'two loops whose starts are 150 m apart',
    [road(0, 5, 0), road(-0.15, -10, -0.15)],
  ],
  ['two loops, each in halves', [[A, B], [B, C, A], road(0, -9), road(-9, 0)]],
  ['a gap of 2 km', [road(0, 10), road(12, 33)]],
])('tracks are separate courses with %s', (_, courses) =>
  expect(readGpx(asTracks(...courses))).rejects.toThrow('separate courses'),
);

test.each([
  ['a pause', asSegments(road(0, 4), road(5, 10)), road(0, 4, 5, 10)],
  [
    'a pause in a loop',
    asSegments([A, B], [at(4, 0.6), C, A]),
    [A, B, at(4, 0.6), C, A],
  ],
  [
    'a long pause in a recording',
    asSegments(recorded(0, road(0, 2)), recorded(3, road(9, 0))),
    road(0, 2, 9, 0),
  ],
  [
    'a recording saved as two tracks',
    asTracks(recorded(0, road(0, 4)), recorded(2, road(5, 10))),
    road(0, 4, 5, 10),
  ],
  [
    'recorded tracks whose ends would fit another way',
    asTracks(
      recorded(0, road(0, 4)),
      recorded(2, road(5, 4.1)),
      recorded(4, road(5.5, 10)),
    ),
    road(0, 4, 5, 4.1, 5.5, 10),
  ],
  ['equal laps', asSegments(road(0, 5, 0), road(0, 5, 0)), road(0, 5, 0, 5, 0)],
  [
    'a track saved twice',
    asTracks(road(0, 5, 0), road(0, 5, 0)),
    road(0, 5, 0),
  ],
  [
    'a track and the same route',
    gpx(route('10 km', road(0, 10)), track('10 km', road(0, 10))),
    road(0, 10),
  ],
  [
    'routes as sections',
    gpx(route('', road(5, 9)), route('', road(0, 5))),
    road(0, 5, 9),
  ],
  [
    'a loop whose names say where it starts',
    gpx(
      track('2026 stage 2', [B, C]),
      track('2026 stage 3', [C, A]),
      track('2026 stage 1', [A, B]),
    ),
    [A, B, C, A],
  ],
  [
    'a reversed "Section 1"',
    gpx(track('Section 1', road(5, 0)), track('Section 2', road(5, 9))),
    road(0, 5, 9),
  ],
  [
    'loops named as laps',
    gpx(track('Lap 2', road(0, 9, 0)), track('Lap 1', road(0, 5, 0))),
    road(0, 5, 0, 9, 0),
  ],
])('one course is read from %s', (_, file, course) =>
  expectCourse(file, course),
);

test('two races that reach one finish from either side are told apart by their names', () =>
  expect(
    readGpx(gpx(track('10 km', road(10, 0)), track('Half', road(-21, 0)))),
  ).rejects.toThrow('separate courses'));

test('a segment that is a course of its own is chosen by its number', () =>
  expectCourse(asSegments(road(0, 5, 0), road(0, 10.5, 0)), road(0, 10.5, 0), [
    '2',
  ]));

test('a name that several sections share chooses them all', () =>
  expectCourse(
    gpx(
      track('Long', road(9, 21)),
      track('Short', road(0, 10)),
      track('Long', road(0, 9)),
    ),
    road(0, 9, 21),
    ['Long'],
  ));

test.each([
  ['10 km', road(0, 10), '5K', road(10, 15)],
  ['Marathon', road(0, 42.2), 'Kids', road(42.3, 43)],
  ['Parking', road(-2, 0), 'Semi-marathon', road(0, 21.1)],
  ['Trail 12,5 km', road(0, 13), 'Navette', [at(13), at(6, 3), at(0)]],
  ['10 miles', road(0, 16.1), 'Walk', road(16.1, 20)],
])(
  '"%s" and its neighbour are not joined, as one is the whole race that it names',
  (name, points, nextName, next) =>
    expect(
      readGpx(gpx(track(name, points), track(nextName, next))),
    ).rejects.toThrow('separate courses'),
);

test.each([
  ['Trail 20 km north', 'Trail 20 km south'],
  ['Stage 1 (10 km)', 'Stage 2 (10 km)'],
  ['Annecy - Talloires 10 km', 'Talloires - Doussard 10 km'],
  ['0-10 km', '10-20 km'],
])('"%s" and "%s" are sections', (first, second) =>
  expectCourse(
    gpx(track(first, road(0, 10)), track(second, road(10, 20))),
    road(0, 10, 20),
  ),
);

test.each([
  ['before', [road(500), road(0, 5)]],
  ['within', [road(0, 2), road(500), road(2, 5)]],
  ['after', [road(0, 5), road(500)]],
])('a lone point from far away, %s the course, is left out', async (_, parts) =>
  expect(lengthOf(await readGpx(asSegments(...parts)))).toBeCloseTo(5, 2),
);
