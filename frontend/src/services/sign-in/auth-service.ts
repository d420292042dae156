import type {
  Credentials,
  LoginReply,
  Session,
} from '@event-photo-sales/contract';
import { reported, reportError } from '@/services/error-reporter';
import { toFailure } from '@/services/failure';
import { http } from '@/services/http';
import {
  beginSession,
  endSession,
  inSessionTurn,
  replaceSession,
  useSession,
} from '@/stores/session.store';
import { sessionVault } from './session-vault';
import { findUnsentWork, WorkWouldBeLost } from './unsent-work';

// A keychain that fails must stop neither a sign-in nor a sign-out.
const goOn = reported('Using the keychain');

/** Throws `WorkWouldBeLost` if another account has unsent work here, unless told to erase it. */
export async function signIn(
  credentials: Credentials,
  { eraseWork = false } = {},
): Promise<void> {
  const { data } = await http.post<LoginReply>('/auth/login', {
    ...credentials,
    deviceKey: await sessionVault.getItem('deviceKey').catch(goOn),
  });
  const { deviceKey, ...session } = data;
  const work = !eraseWork && (await findUnsentWork(session.user.id));
  if (work) {
    // No session stays open while the user decides: a yes signs in again.
    await giveUp(session.token);
    throw new WorkWouldBeLost(work);
  }
  await sessionVault.setItem('deviceKey', deviceKey).catch(goOn);
  await beginSession(session);
}

export async function enterDemo(): Promise<void> {
  await beginSession((await http.post<Session>('/auth/demo')).data);
}

export async function renewSessionIfDue(): Promise<void> {
  const { session } = useSession.getState();
  if (!session || Date.now() < Date.parse(session.renewAfter)) return;
  await replaceSession(
    session,
    (await http.post<Session>('/auth/refresh')).data,
  );
}

const readUnrevoked = async () =>
  (await sessionVault.getItem('unrevoked').catch(goOn)) ?? [];

const editUnrevoked = (edit: (tokens: string[]) => string[]) =>
  inSessionTurn(async () => {
    const tokens = edit(await readUnrevoked());
    await (tokens.length
      ? sessionVault.setItem('unrevoked', tokens)
      : sessionVault.removeItem('unrevoked'));
  }).catch(goOn);

async function revoke(token: string): Promise<void> {
  try {
    await http.post('/auth/logout', undefined, {
      headers: { Authorization: `Bearer ${token}` },
    });
  } catch (error) {
    reportError(error, 'Revoking a token');
    if (toFailure(error).code !== 'unauthorized') return;
  }
  await editUnrevoked((tokens) => tokens.filter((other) => other !== token));
}

/** Tells the API of sign-outs that it has not heard, such as those made offline. */
export async function finishSignOuts(): Promise<void> {
  await Promise.all((await readUnrevoked()).map(revoke));
}

/** Waits for no network: the token is revoked now or later. */
async function giveUp(token: string): Promise<void> {
  await editUnrevoked((tokens) => [...tokens, token]);
  void revoke(token);
}

export async function signOut(): Promise<void> {
  const token = useSession.getState().session?.token;
  if (token) await Promise.all([giveUp(token), endSession()]);
}
