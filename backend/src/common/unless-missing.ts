/** For a file that another process may remove: undefined if it is gone. */
export const unlessMissing = <T>(step: Promise<T>): Promise<T | undefined> =>
  step.catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });
