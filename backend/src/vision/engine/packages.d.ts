// This version ships no types.
declare module 'onnxruntime-node' {
  export * from 'onnxruntime-common';
}
