import type { ErrorReply } from '@event-photo-sales/contract';
import { readFile } from 'node:fs/promises';
import { OperatorError } from '../common/operator-error';
import {
  DEFAULT_DATA_DIR,
  DEFAULT_PORT,
  secretPath,
  WEBSITE_KEY_FILE,
} from '../settings/places';

export interface ApiOptions {
  url?: string;
}

/** Calls a website route of the running API. */
export async function putAsWebsite<Reply>(
  segments: string[],
  body: object,
  { url }: ApiOptions,
): Promise<Reply> {
  const { PORT, WEBSITE_KEY, DATA_DIR } = process.env;
  const address = (url ?? `http://127.0.0.1:${PORT || DEFAULT_PORT}`).replace(
    /\/$/,
    '',
  );
  const keyFile = secretPath(DATA_DIR || DEFAULT_DATA_DIR, WEBSITE_KEY_FILE);
  const key =
    WEBSITE_KEY ||
    (await readFile(keyFile, 'utf8').catch(() => {
      throw new OperatorError(
        `Cannot read ${keyFile}. Start the API first, and use its DATA_DIR or WEBSITE_KEY.`,
      );
    }));
  const [status, reply] = await fetch(
    `${address}/website/${segments.map(encodeURIComponent).join('/')}`,
    {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${key.trim()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    },
  )
    .then(async (response) => [response.status, await response.json()] as const)
    .catch(() => {
      throw new OperatorError(
        `The API does not answer at ${address}. Start it with "event-photo-sales serve", or give --url.`,
      );
    });
  if (status >= 300) throw new OperatorError((reply as ErrorReply).message);
  return reply as Reply;
}
