export function useUploadResume(_userId: string): void {}
