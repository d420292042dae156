import type { sessionVault as phoneVault } from './session-vault';

const KEY = 'session';

/** A browser has no keychain: the origin's own storage is the nearest thing. */
export const sessionVault: typeof phoneVault = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
