import { setTimeout as sleep } from 'node:timers/promises';

/** Retries a check until it stops throwing. The limit is generous: no test measures speed. */
export async function eventually(check, limitMs = 60_000) {
  const deadline = performance.now() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
