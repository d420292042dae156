export const LOCALES = ['en', 'fr'] as const;
export type Locale = (typeof LOCALES)[number];

export interface User {
  id: string;
  email: string;
  displayName: string;
  locale: Locale;
  isDemo: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface Session {
  token: string;
  user: User;
}

export const normalizeEmail = (email: string): string =>
  email.trim().toLowerCase();
