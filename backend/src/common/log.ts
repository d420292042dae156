import pino from 'pino';

export const log = pino({
  base: undefined,
  timestamp: pino.stdTimeFunctions.isoTime,
});

/** Leaves out a database error's other fields, which can quote a row. */
export function logFailure(what: string, error: unknown): void {
  log.error(
    { error: error instanceof Error ? error.stack : String(error) },
    what,
  );
}
