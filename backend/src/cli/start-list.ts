import { normalizeEmail } from '@event-photo-sales/contract';
import { parse } from 'csv-parse/sync';
import { isEmailAddress } from '../common/fields';
import { OperatorError } from '../common/operator-error';
import type { RunnerDto } from '../events/dto/put-runners.dto';

export interface ColumnChoices {
  bibColumn?: string;
  emailColumn?: string;
}

const SEPARATORS = [',', ';', '\t', '|'];
const TITLE_ROWS = 30;

// Headings are compared by their unaccented letters alone. In each list, an earlier pattern wins.
const letters = (heading: string) =>
  heading
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
const BIB_HEADINGS = [
  /^(no?|num(ero)?|numro|race)?(de|du)?(bib|dossard|doss)s?(no?|nr|num(ber)?)?$/,
  /^(race|start)(no|number)$/,
  /^(no?|num(ero|ber)?|numro)$/,
];
const EMAIL_HEADINGS = [
  /^(adresse)?(e?mail|courriel|mel)s?(address)?$/,
  /mail|courriel/,
];

function findColumn(
  cells: string[],
  option: string,
  patterns: RegExp[],
  chosen?: string,
): number | undefined {
  for (const pattern of chosen
    ? [new RegExp(`^${letters(chosen)}$`)]
    : patterns) {
    const found = cells.filter((cell) => pattern.test(letters(cell)));
    if (found.length > 1)
      throw new OperatorError(
        `Columns "${found.join('" and "')}" both fit. Choose one with --${option}.`,
      );
    if (found[0]) return cells.indexOf(found[0]);
  }
  return undefined;
}

function readRows(file: Buffer, delimiter: string, to?: number): string[][] {
  return parse(file, {
    delimiter,
    to,
    bom: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  });
}

/** The widest row, under any separator, that has a bib heading: a title above it has fewer cells. */
function findHeader(file: Buffer, { bibColumn }: ColumnChoices) {
  const width = (cells: string[]) => cells.filter(Boolean).length;
  const [header] = SEPARATORS.flatMap((separator) => {
    let rows: string[][];
    try {
      rows = readRows(file, separator, TITLE_ROWS);
    } catch {
      // Quotes make no sense under the wrong separator.
      return [];
    }
    return rows.flatMap((cells, index) => {
      const bib = findColumn(cells, 'bib-column', BIB_HEADINGS, bibColumn);
      return bib === undefined ? [] : [{ separator, index, cells, bib }];
    });
  }).sort((a, b) => width(b.cells) - width(a.cells));
  if (header) return header;
  throw new OperatorError(
    `No "${bibColumn ?? 'Bib" or "Dossard'}" heading is in the first ${TITLE_ROWS} rows. Save the list as CSV with one, or give --bib-column.`,
  );
}

/** An empty row, or a spreadsheet's sums: no words but "Total". */
const isFiller = (cells: string[]) =>
  !cells.some(Boolean) ||
  /^(grand)?total(general)?\d*$/.test(letters(cells.join('')));

function readBib(cell: string, row: number): number {
  if (!cell)
    throw new OperatorError(
      `Row ${row} has no bib. Give it one, or take the row out.`,
    );
  const text = cell.replace(/[\s'’]/g, '').replace(/[.,]0{1,2}$/, '');
  if (/^\d{1,3}[.,]000$/.test(text))
    throw new OperatorError(
      `Row ${row}: bib "${cell}" is ambiguous. Save bibs without a separator.`,
    );
  const digits = /^\d{1,3}([.,]\d{3})+$/.test(text)
    ? text.replace(/\D/g, '')
    : text;
  if (!/^\d{1,9}$/.test(digits))
    throw new OperatorError(`Row ${row}: bib "${cell}" is not a whole number`);
  return Number(digits);
}

/** A start list as English and French spreadsheets save it. */
export function readStartList(
  file: Buffer,
  choices: ColumnChoices = {},
): RunnerDto[] {
  const header = findHeader(file, choices);
  const emailAt = findColumn(
    header.cells,
    'email-column',
    EMAIL_HEADINGS,
    choices.emailColumn,
  );
  let rows: string[][];
  try {
    rows = readRows(file, header.separator);
  } catch (error) {
    throw new OperatorError((error as Error).message);
  }
  // Otherwise an unusual heading would silently lose every email.
  if (
    emailAt === undefined &&
    (choices.emailColumn ||
      rows.slice(header.index).flat().some(isEmailAddress))
  ) {
    throw new OperatorError(
      `No email heading is among "${header.cells.join('", "')}". Name it with --email-column.`,
    );
  }

  const runners = new Map<number, RunnerDto & { row: number }>();
  rows.forEach((cells, index) => {
    const row = index + 1;
    const bibCell = cells[header.bib] ?? '';
    if (
      index <= header.index ||
      isFiller(cells) ||
      bibCell === header.cells[header.bib]
    )
      return;
    // Its columns have slipped, and another number could pass for the bib.
    if (cells.slice(header.cells.length).some(Boolean))
      throw new OperatorError(
        `Row ${row} has more cells than the heading. Put quotes around text that holds a separator.`,
      );
    const bib = readBib(bibCell, row);
    const email =
      (emailAt !== undefined && normalizeEmail(cells[emailAt] ?? '')) ||
      undefined;
    if (email && (!isEmailAddress(email) || email.includes('\ufffd')))
      throw new OperatorError(`Row ${row}: "${email}" is not an email address`);
    const earlier = runners.get(bib);
    if (earlier && earlier.email !== email)
      throw new OperatorError(
        `Row ${row}: bib ${bib} is also on row ${earlier.row}, with another email`,
      );
    runners.set(bib, { bib, email, row });
  });
  if (!runners.size)
    throw new OperatorError('The file has a heading but no runner');
  return [...runners.values()].map(({ bib, email }) => ({ bib, email }));
}
