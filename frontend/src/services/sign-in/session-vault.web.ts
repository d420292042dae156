import type { Vault } from './session-vault';

/** A browser has no keychain: the origin's own storage is the nearest thing. */
export const sessionVault: Vault = {
  read: async (name) => JSON.parse(localStorage.getItem(name) ?? 'null'),
  write: async (name, value) =>
    localStorage.setItem(name, JSON.stringify(value)),
  clear: async (name) => localStorage.removeItem(name),
};
