import fc from 'fast-check';
import { sum } from './money';
import { allocate, splitOrder, splitRefund } from './split';

const anyWeights = fc.array(fc.integer({ min: 1, max: 12 }), {
  minLength: 1,
  maxLength: 7,
});

test('odd cents go by largest remainder', () => {
  expect(allocate(1000, [1, 1, 1])).toEqual([334, 333, 333]);
  expect(allocate(1000, [1, 2])).toEqual([333, 667]);
  expect(allocate(-1000, [1, 2])).toEqual([-333, -667]);
});

test('shares add up to the order, each within a cent of its exact part', () => {
  fc.assert(
    fc.property(
      fc.nat(1e7),
      fc.nat(1e6),
      fc.nat(1e6),
      anyWeights,
      (gross, commission, fees, weights) => {
        const order = {
          gross,
          commission,
          fees,
          net: gross - commission - fees,
        };
        const shares = splitOrder(order, weights);
        for (const key of Object.keys(order))
          expect(sum(shares.map((share) => share[key]))).toBe(order[key]);
        shares.forEach((share, index) =>
          expect(
            Math.abs(share.net - (order.net * weights[index]) / sum(weights)),
          ).toBeLessThan(1),
        );
      },
    ),
  );
});

test('refunds in any parts take back exactly each share, and never give a cent back', () => {
  const parts = fc.array(fc.integer({ min: 1, max: 9 }), {
    minLength: 1,
    maxLength: 30,
  });
  fc.assert(
    fc.property(parts, parts, anyWeights, (withinNet, beyondNet, weights) => {
      const shares = allocate(sum(withinNet), weights).map((net, index) => ({
        net,
        weight: weights[index],
        refunded: 0,
      }));
      const refund = (amount) => {
        const taken = splitRefund(amount, shares);
        expect(sum(taken)).toBe(amount);
        expect(Math.min(...taken)).toBeGreaterThanOrEqual(0);
        taken.forEach((part, index) => (shares[index].refunded += part));
      };
      withinNet.forEach(refund);
      expect(shares.map((share) => share.refunded)).toEqual(
        shares.map((share) => share.net),
      );
      beyondNet.forEach(refund);
    }),
    { numRuns: 500 },
  );
});

test('an order that made a loss can still be refunded', () => {
  const shares = [
    { weight: 1, net: -10, refunded: 0 },
    { weight: 2, net: -20, refunded: 0 },
  ];
  expect(splitRefund(30, shares)).toEqual([10, 20]);
});
