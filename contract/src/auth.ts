export const LOCALES = ['en', 'fr'] as const;
export type Locale = (typeof LOCALES)[number];

export interface User {
  id: string;
  email: string;
  displayName: string;
  locale: Locale;
  isDemo: boolean;
}

export const CREDENTIAL_LENGTH = { email: 320, password: 1024 } as const;

export interface Credentials {
  email: string;
  password: string;
  /** From this device's last sign-in. It earns tries that strangers cannot use up. */
  deviceKey?: string;
}

export interface Session {
  token: string;
  user: User;
  /** From this instant on, the app trades the token for a fresh one. */
  renewAfter: string;
}

export interface LoginReply extends Session {
  deviceKey: string;
}

export const normalizeEmail = (email: string): string =>
  email.trim().toLowerCase();
