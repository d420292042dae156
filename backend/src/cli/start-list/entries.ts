import { OperatorError } from '../../common/operator-error';
import { quoted, readBib, readEmails, type WrittenBib } from './cells';
import type { Column } from './columns';
import { bibHeadingFit, emailHeadingFit, FIT } from './headings';
import type { Remarks } from './remarks';
import { type Row, widthOf } from './rows';
import type { Table } from './table';

export type Entry = Row & WrittenBib;

const ROUND_THOUSAND = /^\d{1,3}[.,]000$/;
const WITHOUT_DECIMALS = /^\d{1,3}([.,](?!000)\d{3})?$/;

/** Under another header the columns have moved, and any number could pass for a bib. */
function requireOneTable({ rows }: Table, { heading, at }: Column): void {
  const fit = bibHeadingFit(heading);
  if (fit < FIT.likely) return;
  const headsBibs = (cell = '') => bibHeadingFit(cell) >= fit;
  const other = rows.find(
    ({ cells }) =>
      !readBib(cells[at] ?? '') &&
      !headsBibs(cells[at]) &&
      cells.some((cell) => cell === heading || (cells[at] && headsBibs(cell))),
  );
  if (other)
    throw new OperatorError(
      `Line ${other.line} starts another table, with other columns. Give the whole list the same ones.`,
    );
}

/** Finds a row that a separator without quotes has pushed right, where an age could pass for the bib. */
function slipTest({ header, rows }: Table, { at }: Column) {
  const width = header.cells.length;
  const someFit = rows.some(({ cells }) => cells.length === width);
  return (cells: string[]) => {
    const extra = cells.slice(width);
    if (extra.some(Boolean)) return true;
    const mayBePushed = someFit && at > 0 && extra.length > 0;
    return mayBePushed && Boolean(readBib(cells[at + extra.length]!));
  };
}

/** Finds a row that lacks a cell, where an age could pass for the bib: its email comes too early. */
function pullTest({ header, rows }: Table, { at }: Column) {
  const width = header.cells.length;
  const full = rows.filter(({ cells }) => cells.length >= width);
  const withoutEmails = header.cells.map(
    (heading, place) =>
      emailHeadingFit(heading) === FIT.vague &&
      !full.some(({ cells }) => cells[place]!.includes('@')),
  );
  return (cells: string[]) =>
    at > 0 &&
    full.length > 0 &&
    cells.length < width &&
    cells.some(
      (cell, place) => withoutEmails[place] && readEmails(cell).emails.length,
    );
}

/** Finds "10K" or "U15" alone on its line, which heads a section where runners have names. */
function subtitleTest({ rows }: Table) {
  const named = rows.filter(
    ({ cells }) =>
      cells.filter((cell) => cell && !cell.includes('@')).length > 1,
  );
  const detailed = named.length > rows.length / 2;
  return (row: Row, { prefix, leg }: WrittenBib) =>
    detailed && widthOf(row) === 1 && /\D/.test(prefix + leg);
}

function readEntries(table: Table, column: Column, remarks: Remarks): Entry[] {
  const thousandsAreSure = column.cells.some((cell) =>
    WITHOUT_DECIMALS.test(cell),
  );
  // Timing tools write 0 for everyone whose bib is not given out yet.
  const zeroIsBlank = column.cells.filter((cell) => cell === '0').length > 1;
  const hasSlipped = slipTest(table, column);
  const isPulled = pullTest(table, column);
  const isSubtitle = subtitleTest(table);
  return table.rows.flatMap((row) => {
    const { line, cells } = row;
    const cell = cells[column.at] ?? '';
    const written = readBib(cell);
    if (hasSlipped(cells)) remarks.add('slipped', line);
    else if (isPulled(cells)) remarks.add('pulled', line);
    else if (!cell || (zeroIsBlank && cell === '0')) remarks.add('noBib', line);
    else if (!written || isSubtitle(row, written))
      remarks.add('notANumber', line, quoted(cell));
    else if (!thousandsAreSure && ROUND_THOUSAND.test(cell))
      remarks.add('ambiguous', line, quoted(cell));
    else return { ...row, ...written };
    return [];
  });
}

/** Whether the number is this runner's, among all those who are listed under it. */
function ownsNumber({ prefix, leg }: Entry, holders: Holders): boolean {
  if (prefix) return holders.prefixes.size === 1;
  return !(holders.plain && /\D/.test(leg));
}

interface Holders {
  prefixes: Set<string>;
  plain: boolean;
}

/** The rows that have a bib. "W3" is bib 3 unless another runner has that number. */
export function entriesOf(
  table: Table,
  column: Column,
  remarks: Remarks,
): Entry[] {
  requireOneTable(table, column);
  const entries = readEntries(table, column, remarks);
  const holders = new Map<number, Holders>();
  for (const { bib, prefix, leg } of entries) {
    const known = holders.get(bib);
    holders.set(bib, {
      prefixes: (known?.prefixes ?? new Set<string>()).add(prefix),
      plain: known?.plain || !(prefix || leg),
    });
  }
  return entries.filter((entry) => {
    const { line, cells, bib, prefix, leg } = entry;
    const owns = ownsNumber(entry, holders.get(bib)!);
    if (prefix || leg)
      remarks.add(
        owns ? 'shortened' : 'taken',
        line,
        `${quoted(cells[column.at]!)}, bib ${bib}`,
      );
    return owns;
  });
}
