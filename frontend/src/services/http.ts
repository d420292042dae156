import axios, {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { setOnline } from '@/stores/connection.store';
import { endSession, useSession } from '@/stores/session.store';
import { apiUrl } from './api-address';
import { reported } from './error-reporter';
import { toFailure } from './failure';

type Tagged = InternalAxiosRequestConfig & { askedBy?: string };

export const http = axios.create({ timeout: 20_000 });

http.interceptors.request.use(
  (config: Tagged) => {
    const { session } = useSession.getState();
    config.baseURL = apiUrl();
    config.askedBy = session?.user.id;
    if (session)
      config.headers.setAuthorization(`Bearer ${session.token}`, false);
    return config;
  },
  undefined,
  { synchronous: true },
);

/** A reply to one account must never reach the next. */
function requireSameAccount({ askedBy }: Tagged): void {
  if (askedBy && askedBy !== useSession.getState().session?.user.id)
    throw new CanceledError();
}

function onReply(response: AxiosResponse): AxiosResponse {
  requireSameAccount(response.config);
  // A captive portal answers 200 with a page of its own.
  const intercepted = String(response.headers['content-type']).startsWith(
    'text/html',
  );
  setOnline(!intercepted);
  if (intercepted)
    throw new AxiosError(
      'Not the API',
      AxiosError.ERR_NETWORK,
      response.config,
    );
  return response;
}

/** A 401 ends the session, unless it answers a token that is no longer the session's. */
export async function endSessionIfRefused(
  error: unknown,
  authorization: unknown,
): Promise<void> {
  const { session } = useSession.getState();
  if (
    toFailure(error).code === 'unauthorized' &&
    session &&
    authorization === `Bearer ${session.token}`
  )
    await endSession({ expired: true }).catch(reported('Ending a session'));
}

function onFailure(error: AxiosError): never {
  const { code } = toFailure(error);
  if (error.config) requireSameAccount(error.config);
  if (error.isAxiosError && code !== 'cancelled')
    setOnline(code !== 'unreachable');
  void endSessionIfRefused(error, error.config?.headers.Authorization);
  throw error;
}

http.interceptors.response.use(onReply, onFailure);
