import { resolve } from 'node:path';
import { OperatorError } from '../common/operator-error';
import type { Storage } from '../settings/settings';

const IF_LOST =
  'If the database is lost, restore a backup into a new DATA_DIR. To start a new installation, choose a new DATA_DIR.';
const PAIR = 'run `event-photo-sales pair` with these settings';

/** Each gives the cause, then the way out. */
const MESSAGES = {
  urlForgotten: (folder) =>
    `${folder} keeps its database on a PostgreSQL server, but DATABASE_URL is not set. Set it as it was. ${IF_LOST}`,
  embeddedMissing: (folder) =>
    `The embedded database is missing from ${folder}, or is empty. Put its folder "database" back. ${IF_LOST}`,
  noDatabase: (folder) =>
    `${folder} has been used, but holds no database with data. If that is on a server, set DATABASE_URL; if not, put the folder "database" back. ${IF_LOST}`,
  serverEmpty: (folder) =>
    `${folder} has been used, but the database at DATABASE_URL is empty. Correct DATABASE_URL. ${IF_LOST}`,
  notMoved: (folder) =>
    `${folder} uses its embedded database, and the one at DATABASE_URL is empty. Unset DATABASE_URL. To move to that server, take a backup without it, then restore with it into a new DATA_DIR.`,
  otherInstallation: (folder, database) =>
    `${folder} is paired with a database, but ${database} is that of another installation. Correct DATA_DIR or DATABASE_URL. If this one is meant to replace it, ${PAIR}.`,
  otherFolder: (folder, database) =>
    `An installation already uses ${database}, and ${folder} is not its folder. Correct DATA_DIR or DATABASE_URL. If its folder is lost, put the photos and secrets that you still have in this one, and ${PAIR}.`,
  nothingToPair: (folder, database) =>
    `There is nothing to pair ${folder} with: ${database} is empty or missing. Correct DATA_DIR or DATABASE_URL.`,
} satisfies Record<string, (folder: string, database: string) => string>;

export class Mismatch extends OperatorError {
  constructor(
    cause: keyof typeof MESSAGES,
    { DATA_DIR, DATABASE_URL }: Storage,
  ) {
    // The address itself may hold a password.
    const database = DATABASE_URL
      ? 'the database at DATABASE_URL'
      : 'the embedded database';
    super(MESSAGES[cause](resolve(DATA_DIR), database));
  }
}
