import { CsvError, parse } from 'csv-parse/sync';
import { OperatorError } from '../../common/operator-error';
import { letters } from './headings';

export interface Row {
  /** Where it starts in the file, from 1. */
  line: number;
  cells: string[];
}

export const widthOf = ({ cells }: Row): number => cells.filter(Boolean).length;

const LINE_END = /\r\n|\n|\r/;
const TOTAL =
  /^\d*((grand|sub|sous)?totals?(ge?ne?ral)?(des)?)?(runners|participants|entrants|entries|coureurs|inscrits|bibs|dossards)?\d*$/;
const COUNTED = /total|runners|participants|entrants|coureurs|inscrits/i;

/** An empty row, or a spreadsheet's sums: no words but "Total" or "runners". */
const isFiller = (cells: string[]) =>
  !cells.some(Boolean) ||
  (cells.some((cell) => COUNTED.test(cell)) &&
    TOTAL.test(letters(cells.join(' '))));

/** The rows that hold something. `unclosed` is the line of a quote that swallows the rest. */
export function readRows(
  file: Buffer,
  separator: string,
  limit?: number,
): { rows: Row[]; unclosed?: number } {
  const rows: Row[] = [];
  let line = 1;
  const keep = (record: string[]) => {
    const cells = record.map((cell) => cell.trim());
    if (!isFiller(cells)) rows.push({ line, cells });
    line += record.join().split(LINE_END).length;
    return null;
  };
  try {
    parse(file, {
      delimiter: separator,
      to_line: limit,
      bom: true,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      on_record: keep,
    });
    return { rows };
  } catch (error) {
    if (error instanceof CsvError) return { rows, unclosed: line };
    throw error;
  }
}

/** Every row of a table of that width. A stray quote is refused, as it hides the runners after it. */
export function readAllRows(
  file: Buffer,
  separator: string,
  width: number,
): Row[] {
  const { rows, unclosed } = readRows(file, separator);
  const holdsRows = (cell: string) => {
    if (!LINE_END.test(cell)) return false;
    const separators = cell.split(separator).length - 1;
    return cell.includes('"') && separators >= width - 1;
  };
  const line = rows.find((row) => row.cells.some(holdsRows))?.line ?? unclosed;
  if (line)
    throw new OperatorError(
      `Line ${line} opens a quote (") and does not close it. Take the quote out.`,
    );
  return rows;
}
