import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';
import { runCommand } from './command-line';

export async function askServer({ DATABASE_URL }, statement) {
  const client = new Client(DATABASE_URL);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

const contents = async (env) => ({
  names:
    existsSync(env.DATA_DIR) &&
    readdirSync(env.DATA_DIR).filter((name) => name !== 'database.lock'),
  relations:
    env.DATABASE_URL && (await askServer(env, 'select count(*) from pg_class')),
});

/** `serve` and `backup` both fail with that message, and make nothing in the folder or on the server. */
export async function expectRefused(spawn, env, message: RegExp) {
  const before = await contents(env);
  await expect(spawn(env)).rejects.toThrow(message);
  expect(
    await runCommand(['backup', join(env.DATA_DIR, 'saved.tar')], env),
  ).toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
  expect(await contents(env)).toEqual(before);
}
