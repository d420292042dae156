import fc from 'fast-check';
import { planEdit } from './photo-edit';

const SIZE = { width: 3000, height: 2000 };
const BOTH = { crop: true, straighten: true };
const HEAD = { x: 0.6, y: 0.3, width: 0.06, height: 0.1 };
const ANALYSIS = {
  tilt: 4,
  blurry: false,
  runners: { x: 0.55, y: 0.25, width: 0.2, height: 0.6 },
  keep: [HEAD],
};

const between = (min, max) => fc.double({ min, max, noNaN: true });
const boxes = fc
  .tuple(between(0, 0.99), between(0, 0.99), between(0.01, 1), between(0.01, 1))
  .map(([x, y, across, down]) => ({
    x,
    y,
    width: (1 - x) * across,
    height: (1 - y) * down,
  }));
const cornersOf = (x, y, width, height) =>
  [x, x + width].flatMap((across) => [
    [across, y],
    [across, y + height],
  ]);

describe('planEdit', () => {
  it('leaves the photo alone with both switches off, or with nothing found', () => {
    const none = { rotate: 0, crop: null };
    expect(
      planEdit(SIZE, ANALYSIS, { crop: false, straighten: false }),
    ).toEqual(none);
    expect(
      planEdit(SIZE, { ...ANALYSIS, tilt: null, runners: null }, BOTH),
    ).toEqual(none);
  });

  it('crops around the runners in the shape of the photo', () => {
    expect(planEdit(SIZE, ANALYSIS, { crop: true, straighten: false })).toEqual(
      {
        rotate: 0,
        crop: { originX: 1050, originY: 500, width: 1800, height: 1200 },
      },
    );
  });

  it('does not shave a sliver off a photo that the runners fill', () => {
    const runners = { x: 0.3, y: 0.02, width: 0.4, height: 0.95 };
    expect(planEdit(SIZE, { ...ANALYSIS, tilt: null, runners }, BOTH)).toEqual({
      rotate: 0,
      crop: null,
    });
  });

  it('levels with the largest frame of the same shape', () => {
    const { rotate, crop } = planEdit(SIZE, ANALYSIS, {
      crop: false,
      straighten: true,
    });
    expect(rotate).toBe(4);
    expect(crop.width / crop.height).toBeCloseTo(1.5, 2);
    expect(crop.width).toBeGreaterThan(2700);
  });

  it('would rather stay tilted than cut a head at the edge', () => {
    const keep = [{ ...HEAD, y: 0 }];
    expect(planEdit(SIZE, { ...ANALYSIS, keep }, BOTH).rotate).toBe(0);
  });

  it('would rather stay tilted than lose the legs to save a head at the side', () => {
    const portrait = { width: 2000, height: 3000 };
    const rotation = (x) =>
      planEdit(
        portrait,
        {
          ...ANALYSIS,
          tilt: -8,
          keep: [
            { x, y: 0.3, width: 0.04, height: 0.04 },
            { ...HEAD, y: 0.15 },
          ],
        },
        { crop: false, straighten: true },
      ).rotate;
    expect([rotation(0.2), rotation(0.1)]).toEqual([-8, 0]);
  });

  it('never leaves an empty corner, nor cuts a head or a bib', () => {
    const side = fc.integer({ min: 300, max: 8000 });
    fc.assert(
      fc.property(
        fc.record({ width: side, height: side }),
        fc.record({
          tilt: fc.option(between(-12, 12)),
          runners: fc.option(boxes),
          keep: fc.array(boxes, { maxLength: 3 }),
        }),
        fc.record({ crop: fc.boolean(), straighten: fc.boolean() }),
        ({ width, height }, analysis, switches) => {
          const { rotate, crop } = planEdit(
            { width, height },
            analysis,
            switches,
          );
          if (!crop) return void expect(rotate).toBe(0);
          const cos = Math.cos((rotate * Math.PI) / 180);
          const sin = Math.sin((rotate * Math.PI) / 180);
          const left =
            crop.originX - (width * cos + height * Math.abs(sin)) / 2;
          const top = crop.originY - (height * cos + width * Math.abs(sin)) / 2;
          for (const [x, y] of cornersOf(left, top, crop.width, crop.height)) {
            expect(Math.abs(x * cos + y * sin)).toBeLessThanOrEqual(width / 2);
            expect(Math.abs(y * cos - x * sin)).toBeLessThanOrEqual(height / 2);
          }
          for (const box of analysis.keep) {
            for (const [x, y] of cornersOf(
              (box.x - 0.5) * width,
              (box.y - 0.5) * height,
              box.width * width,
              box.height * height,
            )) {
              const [across, down] = [
                x * cos - y * sin - left,
                x * sin + y * cos - top,
              ];
              expect(Math.min(across, crop.width - across)).toBeGreaterThan(-1);
              expect(Math.min(down, crop.height - down)).toBeGreaterThan(-1);
            }
          }
        },
      ),
      { numRuns: 500 },
    );
  });
});
