import { Client } from 'pg';
import { log } from '../common/log';
import { LIVE_CHANNEL } from './live-log';

const RETRY_MS = 1_000;

/** Hears other processes' commits, on a connection of its own that comes back when lost. */
export function listenForCommits(
  databaseUrl: string,
  onCommit: () => void,
): () => void {
  let client: Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  const warn = ({ message }: Error) =>
    log.warn({ error: message }, 'Not listening for live events');

  async function listen(): Promise<void> {
    client = new Client({
      connectionString: databaseUrl,
      application_name: 'live-listener',
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    })
      .on('notification', onCommit)
      .on('error', warn)
      .once('end', () => {
        if (!stopped) retry = setTimeout(() => void listen(), RETRY_MS);
      });
    try {
      await client.connect();
      await client.query(`listen ${LIVE_CHANNEL}`);
      onCommit();
    } catch (error) {
      warn(error as Error);
      void client.end();
    }
  }

  void listen();
  return () => {
    stopped = true;
    clearTimeout(retry);
    void client.end();
  };
}
