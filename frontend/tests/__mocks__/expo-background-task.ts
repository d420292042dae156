/** The tasks that the system would run from time to time. */
export const scheduled = new Set<string>();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registerTaskAsync = async (name) => void scheduled.add(name);
export const unregisterTaskAsync = async (name) => void scheduled.delete(name);
