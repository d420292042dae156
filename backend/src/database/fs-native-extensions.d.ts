// Pinned at 1.5.1, which ships no types: 1.6.0's binary crashes Node 20 at import.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
