const { PGlite } = require('@electric-sql/pglite');
const { execFileSync } = require('node:child_process');
const { existsSync, mkdirSync, renameSync } = require('node:fs');
const { dirname, join } = require('node:path');

const root = join(__dirname, '../../..');
const template = join(root, 'node_modules/.cache/pglite-cluster');

module.exports = async () => {
  // Jest's workers are started with these.
  process.execArgv.push('--require', join(__dirname, 'quick-exit.js'));
  execFileSync(process.execPath, [join(root, 'scripts/prepare.mjs'), 'api'], {
    stdio: 'inherit',
  });
  if (existsSync(template)) return;
  mkdirSync(dirname(template), { recursive: true });
  const draft = `${template}.${process.pid}`;
  await (await PGlite.create(draft)).close();
  renameSync(draft, template);
};
