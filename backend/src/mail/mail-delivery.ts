import { join } from 'node:path';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { log } from '../common/log';
import { writeDurably } from '../common/write-durably';

const TIMEOUT_MS = 30_000;

/** Throws when it is worth another try. */
export type Deliver = (id: string, message: SendMailOptions) => Promise<void>;

interface SmtpFault {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function bySmtp(url: string): Deliver {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (id, message) => {
    const fault = await transport.sendMail(message).then(
      () => undefined,
      (error: SmtpFault) => error,
    );
    if (!fault) return;
    // Not the server's own words, which can quote the runner's address.
    const { code, command = '', responseCode = 0 } = fault;
    const cause = [code, command, responseCode].filter(Boolean).join(' ');
    // A refused login or sender is for the operator to mend, so that mail waits.
    if (responseCode < 500 || !['RCPT TO', 'DATA'].includes(command))
      throw new Error(`The mail server did not take mail ${id}: ${cause}`);
    log.warn(`The mail server refused mail ${id} for good: ${cause}`);
  };
}

export function toFolder(folder: string): Deliver {
  const transport = createTransport({
    streamTransport: true,
    buffer: true,
    newline: 'windows',
  });
  return async (id, message) => {
    const built = await transport.sendMail(message);
    await writeDurably(join(folder, `${id}.eml`), built.message as Buffer);
  };
}
