import { spawnApi } from './api-process';
import { createSandbox } from './sandbox';

/** Sandboxes and API processes that end with each test. */
export function useProcesses() {
  const cleanups = [];
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  });
  return {
    afterTest: (cleanup) => void cleanups.push(cleanup),
    async newSandbox(options?) {
      const sandbox = await createSandbox(options);
      cleanups.push(sandbox.remove);
      return sandbox;
    },
    async spawn(env) {
      const api = await spawnApi(env);
      cleanups.push(() => api.kill('SIGKILL'));
      return api;
    },
  };
}
