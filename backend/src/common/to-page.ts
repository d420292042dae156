/** Splits rows read with a limit of `size + 1` into a page and the cursor of the next. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  cursorAfter: (row: Row) => string,
): [Row[], string | null] {
  return [
    rows.slice(0, size),
    rows.length > size ? cursorAfter(rows[size - 1]!) : null,
  ];
}
