import { transformFile } from '@swc/core';
import { build } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import 'tsx/cjs';
import { tensorflowModels } from './models/tensorflow-plugin.mjs';

// On a thread of its own, beside the rest. If it throws, the build fails.
new Worker(new URL('schemas/write-schemas.mjs', import.meta.url));

const here = fileURLToPath(new URL('.', import.meta.url));
const workers = readdirSync(join(here, 'src'), { recursive: true }).filter(
  (file) => file.endsWith('.worker.ts'),
);

const contract = JSON.parse(
  readFileSync(join(here, '../contract/package.json'), 'utf8'),
);
const contractPackages = Object.keys(contract.dependencies).map((name) => [
  name,
  fileURLToPath(import.meta.resolve(name)),
]);

const models = join(here, 'dist/models');
const { writeOnnxModels } = createRequire(import.meta.url)(
  './models/write-onnx-models.ts',
);
await writeOnnxModels(models);

await build({
  absWorkingDir: here,
  entryPoints: ['main.ts', ...workers].map((file) => join('src', file)),
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  keepNames: true,
  // The contract, its packages and TensorFlow.js are compiled in; the rest is loaded at run time.
  packages: 'external',
  alias: {
    '@event-photo-sales/contract': '../contract/src/index.ts',
    '@event-photo-sales/contract/camera': '../contract/src/camera/index.ts',
    ...Object.fromEntries(contractPackages),
  },
  plugins: [
    tensorflowModels(models),
    {
      // NestJS needs decorator metadata, which esbuild does not emit.
      name: 'swc',
      setup(bundler) {
        bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
          contents: (
            await transformFile(path, { configFile: join(here, '../.swcrc') })
          ).code,
        }));
      },
    },
  ],
});
