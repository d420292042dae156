/** "1 row", "2 rows": for a noun whose plural adds an s. */
export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
