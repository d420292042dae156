export function useScoutingSync(_userId: string): void {}
