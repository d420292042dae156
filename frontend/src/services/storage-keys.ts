import type { Instant, PlanEdit, Session } from '@event-photo-sales/contract';
import type { Choices } from './upload/upload-item';

export interface PendingEdit {
  id: string;
  eventId: string;
  edit: PlanEdit;
}

/** `always` goes on with the phone locked. */
export type SharingReach = 'always' | 'whileOpen';

export interface SharingState {
  share: { eventId: string; endsAt: Instant; reach: SharingReach } | null;
  /** Events whose server has yet to hear that sharing stopped. */
  stopsOwed: string[];
}

/** How far alerts have been raised. The running app and the background task share it. */
export interface AlertMark {
  seq: number;
  currency: string;
}

export interface StorageKey<Value> {
  key: string;
  /** Of the value's format. */
  version: number;
  encode(value: Value): string;
  decode(text: string): Value;
}

const json = <Value>(key: string, version: number): StorageKey<Value> => ({
  key,
  version,
  encode: JSON.stringify,
  decode: JSON.parse,
});

const text = (key: string, version: number): StorageKey<string> => ({
  key,
  version,
  encode: String,
  decode: String,
});

/**
 * Everything that the app stores, by owner. The device's outlasts a sign-out, and an account's is erased.
 * `values` are in AsyncStorage, `secrets` in the keychain, and `files` in a folder or an IndexedDB database.
 */
export const STORED = {
  device: {
    values: {
      preferences: text('preferences', 1),
      askedToNotify: json<true>('asked-to-notify', 1),
      /** The ids of the account whose data is here, and of the demo's beside it. */
      owner: text('account/owner', 1),
      visitor: text('account/visitor', 1),
    },
    secrets: {
      /** It opens nothing and names nobody. */
      deviceKey: json<string>('deviceKey', 1),
      /** Tokens whose sign-out the API has yet to hear. */
      unrevoked: json<string[]>('unrevoked', 1),
    },
  },
  account: {
    /** Each key follows `account/<user id>/`. */
    values: {
      /** Raise its version when a stored reply's shape changes: they are then fetched again. */
      queries: text('queries', 1),
      alertMark: json<AlertMark>('alert-mark/1', 1),
      edits: json<{ edits: PendingEdit[] }>('plan-edits.v1', 1),
      sharing: json<SharingState>('location-sharing.v1', 1),
      uploadChoices: json<Choices>('upload-choices.v1', 1),
      uploadsWaiting: text('uploads-waiting', 1),
    },
    secrets: { session: json<Session>('session', 1) },
    // plugins/without-icloud-backup.js keeps these folders out of backups.
    files: {
      uploads: { folder: 'uploads', database: 'uploads', version: 1 },
      maps: { folder: 'maps', database: 'saved-maps', version: 1 },
    },
  },
};

export const SECRETS = { ...STORED.device.secrets, ...STORED.account.secrets };

type AccountKeys = typeof STORED.account.values;
export type AccountValues = {
  [Name in keyof AccountKeys]: ReturnType<AccountKeys[Name]['decode']>;
};
