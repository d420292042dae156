import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { enableProdMode, setBackend } from '@tensorflow/tfjs-core';
import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { MODELS_DIR } from '../../paths';

enableProdMode();
setWasmPaths(MODELS_DIR + sep);

export async function loadGraph(name: string) {
  if (!(await setBackend('wasm')))
    throw new Error('TensorFlow.js could not start on WebAssembly');
  const graph = await readFile(join(MODELS_DIR, `${name}.json`), 'utf8');
  const weights = await readFile(join(MODELS_DIR, `${name}.bin`));
  return loadGraphModelSync([
    JSON.parse(graph),
    new Uint8Array(weights).buffer,
  ]);
}

export type Graph = Awaited<ReturnType<typeof loadGraph>>;
