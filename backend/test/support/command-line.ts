import { execFile } from 'node:child_process';
import { MAIN } from './api-process';

/** Runs `event-photo-sales` with those arguments. */
export function runCommand(args, env, input = '') {
  return new Promise<{ code: number; stdout: string; stderr: string }>(
    (resolve) => {
      const child = execFile(
        process.execPath,
        [MAIN, ...args],
        { env: { ...process.env, ...env } },
        (_, stdout, stderr) =>
          resolve({ code: child.exitCode, stdout, stderr }),
      );
      child.stdin.end(input);
    },
  );
}
