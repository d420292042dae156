import { pointToTile } from '@mapbox/tilebelt';
import fc from 'fast-check';
import { flatView } from './flat-view';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const padding = { top: 70, bottom: 40, left: 40, right: 40 };

test('a flat view holds every place, on its own tile, and a press there finds it again', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(between(44, 46), between(5, 7)), { minLength: 1 }),
      (places) => {
        const view = flatView(places, { width: 390, height: 400, padding });
        for (const [lat, lng] of places) {
          const [x, y] = view.pointOf([lat, lng]);
          expect(Math.min(x - 40, 350 - x, y - 70, 360 - y)).toBeGreaterThan(
            -0.01,
          );
          expect(view.placeAt(x, y)).toEqual([
            expect.closeTo(lat, 6),
            expect.closeTo(lng, 6),
          ]);
          const tiles = view.tiles(14);
          const [column, row] = pointToTile(lng, lat, tiles[0].z);
          const { left, top, size } = tiles.find(
            (tile) => tile.x === column && tile.y === row,
          );
          for (const offset of [x - left, y - top])
            expect(Math.abs(offset - size / 2)).toBeLessThan(size / 2 + 0.01);
        }
      },
    ),
  );
});
