import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { extract } from 'tar';
import { runCommand } from './command-line';
import { createSandbox } from './sandbox';

// Each folder holds what a release stored, and what it answered from it. Never rewrite one.
export const FIXTURES = join(__dirname, '../fixtures');

/** Each makes a sandbox that holds a release's data, not yet migrated. */
export const RELEASED_FORMS = Object.entries({
  async 'data folder'(release) {
    const sandbox = await createSandbox({ embedded: true });
    const { DATA_DIR } = sandbox.env;
    rmSync(join(DATA_DIR, 'database'), { recursive: true, force: true });
    await extract({
      file: join(FIXTURES, release, 'data.tar.br'),
      cwd: DATA_DIR,
      preserveOwner: false,
    });
    return sandbox;
  },
  async backup(release) {
    const sandbox = await createSandbox();
    const file = join(FIXTURES, release, 'backup.tar');
    expect(await runCommand(['restore', file], sandbox.env)).toMatchObject({
      code: 0,
    });
    return sandbox;
  },
});
