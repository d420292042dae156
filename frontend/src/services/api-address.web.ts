// The API serves the browser build, except under Expo's development server.
const ownAddress = __DEV__
  ? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`
  : location.origin;

export const apiUrl = (path = ''): string =>
  (process.env.EXPO_PUBLIC_API_URL || ownAddress).replace(/\/$/, '') + path;
