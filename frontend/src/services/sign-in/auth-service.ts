import type {
  Credentials,
  LoginReply,
  Session,
} from '@event-photo-sales/contract';
import {
  beginSession,
  endSession,
  inSessionTurn,
  replaceSession,
  useSession,
} from '@/stores/session.store';
import { toFailure } from '@/services/failure';
import { http } from '@/services/http';
import { sessionVault } from './session-vault';
import { findUnsentWork, WorkWouldBeLost } from './unsent-work';

// A keychain that fails must stop neither a sign-in nor a sign-out.
const ignore = () => undefined;

/** Throws `WorkWouldBeLost` if another account has unsent work here, unless told to erase it. */
export async function signIn(
  credentials: Credentials,
  { eraseWork = false } = {},
): Promise<void> {
  const { data } = await http.post<LoginReply>('/auth/login', {
    ...credentials,
    deviceKey: await sessionVault.read('deviceKey').catch(ignore),
  });
  const { deviceKey, ...session } = data;
  const work = !eraseWork && (await findUnsentWork(session.user.id));
  if (work) {
    // No session stays open while the user decides: a yes signs in again.
    await giveUp(session.token);
    throw new WorkWouldBeLost(work);
  }
  await sessionVault.write('deviceKey', deviceKey).catch(ignore);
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
  (await sessionVault.read('unrevoked').catch(ignore)) ?? [];

const editUnrevoked = (edit: (tokens: string[]) => string[]) =>
  inSessionTurn(async () => {
    const tokens = edit(await readUnrevoked());
    await (tokens.length
      ? sessionVault.write('unrevoked', tokens)
      : sessionVault.clear('unrevoked'));
  }).catch(ignore);

async function revoke(token: string): Promise<void> {
  try {
    await http.post('/auth/logout', undefined, {
      headers: { Authorization: `Bearer ${token}` },
    });
  } catch (error) {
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
