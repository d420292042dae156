import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

export const WEBSITE_KEY = 'test-website-key';
/** An empty cluster, copied for each sandbox to spare it three seconds of initdb. */
export const CLUSTER_TEMPLATE = join(
  __dirname,
  '../../../node_modules/.cache/pglite-cluster',
);

/** Set TEST_DATABASE_URL to run the same tests on a PostgreSQL server. */
export const SERVER_URL = process.env.TEST_DATABASE_URL;

async function onServer(statement) {
  const client = new Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A data folder and a database of their own, as the settings that name them. */
export async function createSandbox({ embedded = !SERVER_URL } = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'event-photo-sales-'));
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (!embedded) await onServer(`create database ${database}`);
  else if (existsSync(CLUSTER_TEMPLATE))
    cpSync(CLUSTER_TEMPLATE, join(DATA_DIR, 'database'), { recursive: true });
  return {
    env: {
      DATA_DIR,
      DATABASE_URL: embedded
        ? ''
        : Object.assign(new URL(SERVER_URL), { pathname: database }).href,
      WEBSITE_KEY,
      HOST: '127.0.0.1',
      PORT: '0',
      DEMO: 'false',
      // No test may call the real tile service.
      IGN_TILES: 'false',
      // Nor a developer's own mail server or website.
      SMTP_URL: '',
      WEBHOOK_URL: '',
      LOG_LEVEL: 'error',
    },
    async remove() {
      if (!embedded) await onServer(`drop database ${database} with (force)`);
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
