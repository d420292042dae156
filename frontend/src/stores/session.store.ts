import type { Session } from '@event-photo-sales/contract';
import { create } from 'zustand';
import { say } from '@/i18n/say';
import {
  claimAccountStorage,
  releaseAccountStorage,
} from '@/services/account-storage';
import { reportError, settleAll } from '@/services/error-reporter';
import { sessionVault } from '@/services/sign-in/session-vault';
import { createTurns } from '@/utils/in-turn';
import { showToast, useToast } from './toast.store';

interface SignedOut {
  status: 'signedOut';
  session?: undefined;
  /** Set when the user did not ask for it. */
  reason?: 'expired' | 'unreadable';
  /** Of the session that expired. */
  email?: string;
}

type SessionState =
  | { status: 'unknown'; session?: undefined }
  | SignedOut
  | { status: 'signedIn'; session: Session };

export const useSession = create<SessionState>(() => ({ status: 'unknown' }));

export const useIsDemo = (): boolean =>
  useSession((state) => state.session?.user.isDemo ?? false);

const become = (state: SessionState) => useSession.setState(state, true);

/** Stored state changes in order, so that a slow sign-out cannot erase the next sign-in. */
export const inSessionTurn = createTurns();

const endListeners = new Set<() => unknown>();

/** For whatever must stop with the session: a stream, an upload, location sharing. */
export function onSessionEnd(listener: () => unknown): () => void {
  endListeners.add(listener);
  return () => void endListeners.delete(listener);
}

/** A keychain is shut until the phone's first unlock, so a failed read is tried again. */
export function awaitsRestore(): boolean {
  const state = useSession.getState();
  return (
    state.status === 'unknown' ||
    (state.status === 'signedOut' && state.reason === 'unreadable')
  );
}

async function readStoredState(): Promise<SessionState> {
  try {
    const session = await sessionVault.getItem('session');
    if (!session) return { status: 'signedOut' };
    await claimAccountStorage(session.user);
    return { status: 'signedIn', session };
  } catch (error) {
    reportError(error, 'Restoring the session');
    return { status: 'signedOut', reason: 'unreadable' };
  }
}

/** Needs no network. Background tasks call it too. */
export async function restoreSession(): Promise<Session | undefined> {
  await inSessionTurn(async () => {
    if (!awaitsRestore()) return;
    const stored = await readStoredState();
    if (awaitsRestore()) become(stored);
  });
  return useSession.getState().session;
}

export const beginSession = (session: Session): Promise<void> =>
  inSessionTurn(async () => {
    await claimAccountStorage(session.user);
    await sessionVault.setItem('session', session).catch((error) => {
      reportError(error, 'Storing the session');
      showToast(say('signIn.notRemembered'));
    });
    become({ status: 'signedIn', session });
  });

/** Does nothing if the session that asked for the renewal has ended since. */
export const replaceSession = (old: Session, renewed: Session): Promise<void> =>
  inSessionTurn(async () => {
    if (useSession.getState().session !== old) return;
    become({ status: 'signedIn', session: renewed });
    await sessionVault.setItem('session', renewed);
  });

/** An expired session keeps its unsent work, until its owner is back or another account agrees to erase it. */
export async function endSession({ expired = false } = {}): Promise<void> {
  const user = useSession.getState().session?.user;
  become(
    expired
      ? {
          status: 'signedOut',
          reason: 'expired',
          email: user?.isDemo ? undefined : user?.email,
        }
      : { status: 'signedOut' },
  );
  useToast.setState({ toast: null });
  await settleAll(
    [
      inSessionTurn(() => sessionVault.removeItem('session')),
      ...[...endListeners].map(async (listener) => listener()),
    ],
    'Ending a session',
  );
  await inSessionTurn(async () => {
    if (user && !expired && useSession.getState().session?.user.id !== user.id)
      await releaseAccountStorage(user.id);
  });
}
