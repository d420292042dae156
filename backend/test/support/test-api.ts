import { Database } from '../../src/database/database';
import { startServer } from '../../src/server';
import { callersOf } from './clients';
import { createSandbox } from './sandbox';

/** The whole API in this process, on a real port and database, with a clock that a test can set. */
export async function startApi(env = {}, startAt?) {
  const sandbox = await createSandbox();
  const clock = {
    now: () => Date.now(),
    /** The clock runs on from there. */
    set(at) {
      const offset = new Date(at).getTime() - Date.now();
      clock.now = () => Date.now() + offset;
    },
    /** The clock stands still there, however long the test takes. */
    hold(at) {
      clock.now = () => new Date(at).getTime();
    },
  };
  if (startAt) clock.set(startAt);
  const server = await startServer({ ...sandbox.env, ...env }, clock);
  return {
    ...callersOf(`http://127.0.0.1:${server.port}`, () => clock.now()),
    clock,
    dataDir: sandbox.env.DATA_DIR,
    db: server.app.get(Database),
    get: (provider) => server.app.get(provider),
    async stop() {
      await server.close();
      await sandbox.remove();
    },
  };
}

/** One API for a whole test file. The object is filled in before the first test. */
export function useApi(env = {}, startAt?) {
  const api = {} as Awaited<ReturnType<typeof startApi>>;
  beforeAll(async () => void Object.assign(api, await startApi(env, startAt)));
  afterAll(() => api.stop?.());
  return api;
}
