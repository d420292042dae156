// The network's codes, then PostgreSQL's: lost connections, shutdowns and "too many clients".
const CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P..|53300)$/;
// pg and knex give these no code. The last is knex's word for a transaction whose BEGIN was cut off.
const MESSAGES =
  /(Connection terminated( unexpectedly)?|is not queryable|timeout expired|Transaction query already complete, .*)$/;

/** The database is out of reach: the same work may succeed later. */
export function isOutage(error: unknown): boolean {
  const {
    syscall,
    code = '',
    message = '',
  } = Object(error) as NodeJS.ErrnoException;
  return (
    message.startsWith('Knex: Timeout acquiring a connection') ||
    // A Unix socket's file goes with its server.
    syscall === 'connect' ||
    CODES.test(code) ||
    MESSAGES.test(message)
  );
}
