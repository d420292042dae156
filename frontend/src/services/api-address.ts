import { type TurboModule, TurboModuleRegistry } from 'react-native';

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

function findAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  // In development the API runs on the machine that serves the bundle.
  // Expo's `hostUri` names it only in Expo Go and its development client.
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  if (!scriptURL.startsWith('http'))
    throw new Error(
      'No development server served this app: set EXPO_PUBLIC_API_URL and build it again',
    );
  return `http://${new URL(scriptURL).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

/** The full address of a path on the API. */
export const apiUrl = (path = ''): string =>
  findAddress().replace(/\/$/, '') + path;
