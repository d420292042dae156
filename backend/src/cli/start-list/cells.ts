import { normalizeEmail } from '@event-photo-sales/contract';
import { isEmailAddress } from '../../common/fields';

export interface WrittenBib {
  bib: number;
  /** The W of "W3". */
  prefix: string;
  /** The 1 of "12-1", or the A of "12A". */
  leg: string;
}

const MARKS = /^(?:="?|["'#№]|n[°º]|n[or]\.?(?=\s))\s*|["']$/gi;
const BIB =
  /^(?:([a-z]{1,3})[ -]?)?(\d{1,3}(?:[\s'’.,]\d{3}){1,2}|\d{1,9})(?:[.,]0*|(?: ?[-–/._] ?0?([1-9])|[ -]?([a-z])))?$/i;

export function readBib(cell: string): WrittenBib | undefined {
  const text = cell.replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
  const [, prefix = '', digits, legNumber, legLetter] =
    BIB.exec(text.replace(MARKS, '')) ?? [];
  if (!digits) return undefined;
  return {
    bib: Number(digits.replace(/\D/g, '')),
    prefix: prefix.toUpperCase(),
    leg: legNumber ?? legLetter ?? '',
  };
}

const NAME_AND_BRACKETS = /(?<=^|[>,;])(?:"[^"]*"|[^<>@;"])*<([^<>]*)>/g;
const BETWEEN_EMAILS = /\s(?:and|or|et|ou|&|-)\s|[\s,/]/i;
const PLACEHOLDER =
  /^(no[-_.]?(e?mail|reply)|none|unknown|aucun|inconnu|pas[-_.]?d[e']?e?mail)@/;
const LONGEST_CELL = 2_000;

/** Stricter than the API: a mistyped email would cast doubt on its runner's requests. */
const isRunnersEmail = (text: string) =>
  /@.+\./.test(text) &&
  !text.includes('\ufffd') &&
  !PLACEHOLDER.test(text) &&
  isEmailAddress(text);

/** The emails in a cell, and whether they are all that it holds. */
export function readEmails(cell: string): { emails: string[]; whole: boolean } {
  if (!cell.includes('@') || cell.length > LONGEST_CELL)
    return { emails: [], whole: !cell };
  const parts = (
    cell.includes('<') ? cell.replace(NAME_AND_BRACKETS, ';$1;') : cell
  )
    .split(/[;|\r\n]/)
    .map((part) =>
      part
        .split(BETWEEN_EMAILS)
        .map((text) => text.replace(/^["']|^mailto:|["'.]$|\p{Cf}/giu, ''))
        .filter(Boolean)
        .map(normalizeEmail),
    );
  // All of a part or nothing, since "ana roux@example.com" is not roux@example.com.
  const read = parts.filter((part) => part.every(isRunnersEmail));
  return { emails: read.flat(), whole: read.length === parts.length };
}

/** A file's text, made safe for a terminal. */
export const quoted = (text: string): string =>
  `"${text.slice(0, 80).replace(/\p{Cc}+/gu, ' ')}"`;
