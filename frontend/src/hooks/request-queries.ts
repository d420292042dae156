export const usePendingRequestCount = (): number => 0;
