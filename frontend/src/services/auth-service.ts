import type { Credentials, Session } from '@event-photo-sales/contract';
import { beginSession, endSession } from '../stores/session.store';
import { http } from './http';

export async function signIn(credentials: Credentials): Promise<void> {
  await beginSession(
    (await http.post<Session>('/auth/login', credentials)).data,
  );
}

export async function enterDemo(): Promise<void> {
  await beginSession((await http.post<Session>('/auth/demo')).data);
}

export async function signOut(): Promise<void> {
  http.post('/auth/logout').catch(() => undefined);
  await endSession();
}
