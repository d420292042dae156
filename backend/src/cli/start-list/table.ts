import { OperatorError } from '../../common/operator-error';
import { quoted, readBib } from './cells';
import { bibHeadingFit, FIT, isNamed } from './headings';
import { readAllRows, readRows, type Row, widthOf } from './rows';

export interface Table {
  header: Row;
  rows: Row[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const TITLE_LINES = 30;
const SAMPLE_LINES = 200;
const WORKBOOK = /^(504b0304|d0cf11e0)/;

const looksLikeData = (cell: string) => /^\d+$|\S@\S/.test(cell);

/** The columns that a row would head with bibs. A runner's answer "No" heads nothing. */
function bibColumnsOf({ cells }: Row, name?: string): number[] {
  const least = cells.some(looksLikeData) ? FIT.likely : FIT.vague;
  return [...cells.keys()].filter((at) => {
    const cell = cells[at]!;
    if (name === undefined) return bibHeadingFit(cell) >= least;
    if (!isNamed(name, cell, at)) return false;
    return cell === name || !(readBib(cell) || cells.some(looksLikeData));
  });
}

/** Of the rows with a bib heading, the last above the first bib: those before it are titles. */
function findHeader(rows: Row[], name?: string) {
  const headers = rows
    .filter((row) => row.line <= TITLE_LINES)
    .flatMap((header) => {
      const columns = bibColumnsOf(header, name);
      const below = rows.filter((row) => row.line > header.line);
      const width = widthOf(header);
      const isTitle = width === 1 && below.some((row) => widthOf(row) > 1);
      if (!columns.length || isTitle) return [];
      const firstBib = below.find(({ cells }) =>
        columns.some((at) => readBib(cells[at] ?? '')),
      );
      const sure = header.cells.some(
        (cell) => bibHeadingFit(cell) === FIT.sure,
      );
      return { header, width, firstBib, sure };
    })
    // A header with no bib beneath it is kept when it is credible, so that the refusal names its column.
    .filter(
      ({ firstBib, sure, width }, index) =>
        firstBib || sure || (index === 0 && width > 1),
    );
  return headers.find(({ firstBib }, index) => {
    const next = headers[index + 1];
    return !next || (firstBib && firstBib.line < next.header.line);
  });
}

/** Finds the separator and the header row. `bibColumn` is the operator's name for the bibs. */
export function readTable(file: Buffer, bibColumn?: string): Table {
  if (WORKBOOK.test(file.toString('hex', 0, 4)))
    throw new OperatorError(
      'This is a workbook (Excel, Numbers or OpenDocument). Save its sheet as CSV.',
    );
  const [found] = SEPARATORS.flatMap((separator) => {
    const { rows } = readRows(file, separator, SAMPLE_LINES);
    const header = findHeader(rows, bibColumn);
    return header ? [{ separator, ...header }] : [];
  }).sort(
    (a, b) => Number(!a.firstBib) - Number(!b.firstBib) || b.width - a.width,
  );
  if (!found)
    throw new OperatorError(
      `No ${bibColumn ? quoted(bibColumn) : '"Bib" or "Dossard"'} heading is in the first ${TITLE_LINES} lines. Save the list as CSV with one, or name its heading with --bib-column.`,
    );
  const { header, separator } = found;
  const rows = readAllRows(file, separator, header.cells.length).filter(
    ({ line, cells }) =>
      line > header.line &&
      // A printed list repeats its header on each page.
      cells.some((cell, at) => cell !== (header.cells[at] ?? '')),
  );
  if (!rows.length)
    throw new OperatorError('The file has a heading but no runner');
  return { header, rows };
}
