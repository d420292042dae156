export function useLiveUpdates(_userId: string): void {}
