import fc from 'fast-check';

export const METHOD_SPELLINGS = {
  card: ['card', 'Card', ' CARD '],
  apple_pay: ['apple_pay', 'Apple Pay', 'apple-pay', 'ApplePay'],
  chèque: ['Chèque', 'CHÈQUE', 'chèque'],
};

/** Few bibs and buyers, so that they meet. `sellers` are the photographers of its photos. */
export const aPurchase = fc.record({
  bib: fc.constantFrom(undefined, undefined, 0, 9, 10),
  buyerId: fc.constantFrom(undefined, 'a', 'b', '9'),
  sellers: fc.subarray([0, 1], { minLength: 1 }),
  paymentMethod: fc.constantFrom(...Object.values(METHOD_SPELLINGS).flat()),
});

/** The documented rule, worked out afresh from all of a race's orders: for one seller, or the team. */
export function buyersIn(orders, seller?) {
  const own = orders.filter(
    ({ sellers }) => seller === undefined || sellers.includes(seller),
  );
  const hasBib = ({ bib }) => bib !== undefined;
  const bibs = new Set(own.filter(hasBib).map(({ bib }) => bib));
  const people = own.map(({ bib, buyerId }, index) => {
    if (bib !== undefined) return bib;
    if (buyerId === undefined) return `order ${index}`;
    const tied = orders
      .filter((order) => order.buyerId === buyerId && hasBib(order))
      .map((order) => order.bib)
      .sort((a, b) => a - b);
    return tied.find((bib) => bibs.has(bib)) ?? tied[0] ?? `id ${buyerId}`;
  });
  return new Set(people).size;
}
