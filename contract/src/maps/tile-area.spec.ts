import { pointToTile } from '@mapbox/tilebelt';
import fc from 'fast-check';
import { isTileNear, tilesAlong } from './tile-area';

const ALL = { standard: 19, aerial: 19, relief: 14 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a saved area holds every place of a course, between its points too, and only tiles that the API serves', () => {
  fc.assert(
    fc.property(
      between(-60, 60),
      between(-170, 170),
      between(0, 0.1),
      between(0, 0.1),
      between(0, 1),
      (south, west, height, width, share) => {
        const north = south + height;
        const east = west + width;
        const tiles = tilesAlong(
          [
            [
              [south, west],
              [north, east],
            ],
          ],
          ALL,
        );
        const [x, y, z] = pointToTile(
          west + share * width,
          south + share * height,
          16,
        );
        expect(tiles).toContainEqual({ layer: 'aerial', z, x, y });
        expect(
          tiles.filter(
            (tile) => !isTileNear(tile, { south, west, north, east }),
          ),
        ).toEqual([]);
      },
    ),
    { numRuns: 40 },
  );
});

test('a race across a continent gives up depth, not length', () => {
  const tiles = tilesAlong(
    [
      [
        [43, -1],
        [60, 30],
      ],
    ],
    { standard: 19 },
  );
  const deepest = tiles.at(-1)!.z;
  const [x, y, z] = pointToTile(30, 60, deepest);
  expect(tiles.length).toBeLessThanOrEqual(4000);
  expect(deepest).toBeLessThan(16);
  expect(tiles).toContainEqual({ layer: 'standard', z, x, y });
});
