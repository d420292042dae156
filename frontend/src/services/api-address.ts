import Constants from 'expo-constants';

function findAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  // In development the API runs on the machine that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!host) throw new Error('Set EXPO_PUBLIC_API_URL when building a release');
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

/** The full address of a path on the API. */
export const apiUrl = (path = ''): string =>
  findAddress().replace(/\/$/, '') + path;
