import { findBystanders } from './bystanders';

const PICTURE = {
  data: new Uint8Array(1000 * 600 * 3),
  width: 1000,
  height: 600,
};
const head = (left, top) => ({ left, top, right: left + 20, bottom: top + 20 });
const person = (left, top, height) => ({
  head: head(left, top),
  body: { ...head(left, top), bottom: top + height },
});

/** The finder sees one list in the left half, from (0, 50), and the next in the right, from (450, 50). */
const bystandersOf = (people, ...looks) =>
  findBystanders({ find: async () => looks.shift() } as never, PICTURE, people);

describe('findBystanders', () => {
  const runner = person(300, 150, 400);

  it('places each new head in the photo, once', async () => {
    const left = [person(300, 100, 300), person(500, 120, 100)];
    const right = [person(50, 120, 100), person(400, 110, 100)];
    expect(await bystandersOf([runner], left, right)).toEqual([
      head(500, 170),
      head(850, 160),
    ]);
  });

  it('leaves out tiny figures, and does not look where nobody runs', async () => {
    expect(await bystandersOf([runner], [person(20, 120, 40)], [])).toEqual([]);
    expect(await bystandersOf([], [runner], [])).toEqual([]);
  });
});
