import { OperatorError } from '../../common/operator-error';
import { quoted, readBib, readEmails } from './cells';
import {
  bibHeadingFit,
  emailHeadingFit,
  FIT,
  isNamed,
  namesAnotherNumber,
} from './headings';
import type { Table } from './table';

export interface Column {
  at: number;
  heading: string;
  cells: string[];
}

interface Candidate extends Column {
  fit: number;
  /** How many different usable values it holds. */
  values: number;
}

/** A column that scores this share of the best one's score is as good. */
const AS_GOOD = 0.85;

export const columnsOf = ({ header, rows }: Table): Column[] =>
  header.cells.map((heading, at) => ({
    at,
    heading,
    cells: rows.map((row) => row.cells[at] ?? ''),
  }));

export const describe = ({ heading, at }: Column): string =>
  `${quoted(heading)} (column ${at + 1})`;

const bothFit = (columns: Column[], option: string) =>
  new OperatorError(
    `${columns.map(describe).join(' and ')} fit equally well. Choose with ${option}, by heading or by number.`,
  );

export function namedColumn(
  columns: Column[],
  name: string,
  option: string,
): Column {
  const alike = columns.filter(({ heading, at }) => isNamed(name, heading, at));
  const exact = alike.filter(({ heading }) => heading === name);
  const [column, ...others] = exact.length ? exact : alike;
  if (!column)
    throw new OperatorError(
      `${option}: no ${quoted(name)} is among ${columns.map(({ heading }) => quoted(heading)).join(', ')}`,
    );
  if (others.length) throw bothFit([column, ...others], option);
  return column;
}

/** The heading counts for most: a half-filled "Bib" still beats a full "No.". */
function best(candidates: Candidate[], option: string): Candidate | undefined {
  const most = Math.max(...candidates.map(({ values }) => values));
  const score = ({ fit, values }: Candidate) => fit * (1 + values / most);
  const [first, ...others] = candidates
    .filter(({ fit, values }) => fit && values)
    .sort((a, b) => score(b) - score(a));
  if (!first) return undefined;
  const rivals = others.filter(
    (other) =>
      score(other) >= score(first) * AS_GOOD &&
      other.cells.some((cell, row) => cell !== first.cells[row]),
  );
  if (rivals.length) throw bothFit([first, ...rivals], option);
  return first;
}

const bibsOf = ({ cells }: Column) =>
  cells.flatMap((cell) => readBib(cell)?.bib ?? []);

/** 1, 2, 3 and so on: sorted or thinned out since, or starting again at each category. */
const countsRows = (bibs: number[]) =>
  bibs.every((bib) => bib <= bibs.length * 1.5) ||
  bibs.every((bib, row) => bib <= 1 || bib === bibs[row - 1]! + 1);

const couldBeBibs = ({ heading, cells }: Column) =>
  !namesAnotherNumber(heading) &&
  new Set(cells.filter((cell) => /^\d{1,5}$/.test(cell))).size >
    cells.length / 2;

export function chooseBibColumn(columns: Column[]): Column {
  const candidates = columns.flatMap((column) => {
    const fit = bibHeadingFit(column.heading);
    if (!fit) return [];
    const bibs = bibsOf(column);
    const doubtful = fit < FIT.sure && countsRows(bibs);
    return {
      ...column,
      fit: doubtful && bibs.length ? fit / 2 : fit,
      values: new Set(bibs).size,
    };
  });
  const chosen = best(candidates, '--bib-column');
  const byHeading = candidates.reduce((a, b) => (b.fit > a.fit ? b : a));
  // Bibs that are not given out yet must not make another number pass for them.
  if (!chosen || (!byHeading.values && chosen.fit < FIT.likely))
    return byHeading;
  if (chosen.fit < FIT.vague) {
    const rivals = columns.filter(
      (column) => column.at !== chosen.at && couldBeBibs(column),
    );
    if (rivals.length) throw bothFit([chosen, ...rivals], '--bib-column');
  }
  return chosen;
}

export const holdsEmails = ({ cells }: Column): boolean =>
  cells.some((cell) => readEmails(cell).emails.length);

export function chooseEmailColumn(columns: Column[]): Column | undefined {
  const candidates = columns.map((column) => {
    const fit = emailHeadingFit(column.heading);
    const written = column.cells.filter((cell) => cell.includes('@'));
    // An email here and there, among remarks, is anybody's.
    const stray = fit === FIT.vague && written.length < column.cells.length / 2;
    const values = stray || !holdsEmails(column) ? 0 : new Set(written).size;
    return { ...column, fit, values };
  });
  return (
    best(candidates, '--email-column') ??
    candidates.find(({ fit }) => fit === FIT.sure)
  );
}
