import { OperatorError } from '../../common/operator-error';
import type { RunnerDto } from '../../events/dto/put-runners.dto';
import { quoted, readEmails } from './cells';
import {
  chooseBibColumn,
  chooseEmailColumn,
  type Column,
  columnsOf,
  describe,
  holdsEmails,
  namedColumn,
} from './columns';
import { entriesOf, type Entry } from './entries';
import { Remarks } from './remarks';
import { readTable } from './table';

export interface ColumnChoices {
  bibColumn?: string;
  emailColumn?: string[];
}

export interface StartList {
  /** A bib comes once for each of its emails. */
  runners: RunnerDto[];
  /** Which columns were used, as a sentence. */
  source: string;
  warnings: string[];
}

function runnersOf(
  entries: Entry[],
  emailColumns: Column[],
  remarks: Remarks,
): RunnerDto[] {
  const emailsByBib = new Map<number, Set<string>>();
  for (const { bib, line, cells } of entries) {
    const known = emailsByBib.get(bib) ?? new Set();
    emailsByBib.set(bib, known);
    const faults = emailColumns.flatMap(({ at }) => {
      const { emails, whole } = readEmails(cells[at] ?? '');
      for (const email of emails) known.add(email);
      return whole ? [] : quoted(cells[at]!);
    });
    if (faults.length) remarks.add('badEmail', line, faults.join(', '));
  }
  return [...emailsByBib].flatMap(([bib, emails]) =>
    emails.size ? [...emails].map((email) => ({ bib, email })) : { bib },
  );
}

/** A start list as timing tools and spreadsheets save it, in English or French. */
export function readStartList(
  file: Buffer,
  { bibColumn, emailColumn }: ColumnChoices = {},
): StartList {
  const table = readTable(file, bibColumn);
  const columns = columnsOf(table);
  const bibs =
    bibColumn === undefined
      ? chooseBibColumn(columns)
      : namedColumn(columns, bibColumn, '--bib-column');
  const remarks = new Remarks();
  const entries = entriesOf(table, bibs, remarks);
  if (!entries.length)
    throw new OperatorError(
      `No row has a usable bib in ${describe(bibs)}, so the start list stays as it was. ${remarks.sentences(3).join(' ')} If the bibs are in another column, name it with --bib-column.`,
    );
  const emails =
    emailColumn?.map((name) => namedColumn(columns, name, '--email-column')) ??
    [chooseEmailColumn(columns)].filter((column) => column !== undefined);
  const runners = runnersOf(entries, emails, remarks);
  const unused = columns.filter(
    (column) =>
      !emailColumn &&
      !emails.some(({ at }) => at === column.at) &&
      holdsEmails(column),
  );
  return {
    runners,
    source: `Bibs are from ${describe(bibs)}, and ${emails.length ? `emails from ${emails.map(describe).join(' and ')}` : "no column has the runners' emails"}.`,
    warnings: [
      ...remarks.sentences(),
      ...unused.map(
        (column) =>
          `The emails in ${describe(column)} were not used. If they are the runners' own, name it with --email-column.`,
      ),
    ],
  };
}
