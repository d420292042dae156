import type { Session } from '@event-photo-sales/contract';
import { create } from 'zustand';
import {
  claimAccountStorage,
  wipeAccountStorage,
} from '../services/account-storage';
import { sessionVault } from '../services/session-vault';

type SessionState =
  | { status: 'unknown'; session?: undefined }
  | { status: 'signedOut'; session?: undefined; expired?: boolean }
  | { status: 'signedIn'; session: Session };

export const useSession = create<SessionState>(() => ({ status: 'unknown' }));

export const useIsDemo = (): boolean =>
  useSession((state) => state.session?.user.isDemo ?? false);

const endListeners = new Set<() => unknown>();

/** For whatever must stop with the session: a stream, an upload, location sharing. */
export function onSessionEnd(listener: () => unknown): () => void {
  endListeners.add(listener);
  return () => void endListeners.delete(listener);
}

/** Needs no network. Background tasks call it too. */
export async function restoreSession(): Promise<Session | undefined> {
  if (useSession.getState().status === 'unknown') {
    const session = await sessionVault.read();
    if (session) await claimAccountStorage(session.user.id);
    if (useSession.getState().status === 'unknown') {
      useSession.setState(
        session ? { status: 'signedIn', session } : { status: 'signedOut' },
        true,
      );
    }
  }
  return useSession.getState().session;
}

export async function beginSession(session: Session): Promise<void> {
  await claimAccountStorage(session.user.id);
  await sessionVault.write(session);
  useSession.setState({ status: 'signedIn', session }, true);
}

/** An expired session keeps its unsent work, until another account signs in. */
export async function endSession({ expired = false } = {}): Promise<void> {
  useSession.setState({ status: 'signedOut', expired }, true);
  await Promise.allSettled([
    sessionVault.clear(),
    ...[...endListeners].map(async (listener) => listener()),
  ]);
  if (!expired) await wipeAccountStorage();
}
