import { runInThisContext } from 'node:vm';

// onnxruntime knows only the host's arrays, not those of Jest's sandbox. Import this before it.
globalThis.Float32Array = runInThisContext('Float32Array');
