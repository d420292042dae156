import type { Environment } from './read-settings';

interface SecretKind {
  /** What a new value in its place breaks. */
  loss: string;
  isUsed?: (environment: Environment) => boolean;
}

const KINDS = {
  'token-secret': {
    loss: 'everyone is signed out, and must sign in again',
  },
  'website-key': {
    loss: 'every call from the website gets 401, orders included, until the website has the new key or WEBSITE_KEY is set to the old one',
    isUsed: ({ WEBSITE_KEY }) => !WEBSITE_KEY,
  },
  'webhook-secret': {
    loss: 'the website rejects every webhook, until it has the new secret or WEBHOOK_SECRET is set to the old one',
    isUsed: ({ WEBHOOK_URL, WEBHOOK_SECRET }) =>
      !!WEBHOOK_URL && !WEBHOOK_SECRET,
  },
  'link-secret': {
    loss: 'the links to photos and map tiles that were already given out fail, until they are asked for again',
  },
  'device-key-secret': {
    loss: 'each phone counts as unknown for the limits on wrong passwords, until its next sign-in',
  },
  'throttle-secret': {
    loss: "each account's count of wrong passwords starts again",
  },
} satisfies Record<string, SecretKind>;

export type SecretName = keyof typeof KINDS;
export const SECRET_KINDS: Record<SecretName, SecretKind> = KINDS;
