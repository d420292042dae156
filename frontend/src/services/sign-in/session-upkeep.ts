import { MINUTE_MS } from '@event-photo-sales/contract';
import { AppState } from 'react-native';
import { settleAll } from '@/services/error-reporter';
import { useConnection } from '@/stores/connection.store';
import { restoreSession } from '@/stores/session.store';
import { finishSignOuts, renewSessionIfDue } from './auth-service';

const EVERY_MS = 5 * MINUTE_MS;

/** Whatever fails here is tried again on the next round. */
async function tend(): Promise<void> {
  await restoreSession();
  await settleAll(
    [finishSignOuts(), renewSessionIfDue()],
    'Keeping the session',
  );
}

/** Restores, renews and revokes: at start, on return, on reconnection and while in use. */
export function keepSessionUp(): () => void {
  void tend();
  const timer = setInterval(() => void tend(), EVERY_MS);
  const stopConnection = useConnection.subscribe(
    ({ online }) => online && void tend(),
  );
  const resume = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void tend(),
  );
  return () => {
    clearInterval(timer);
    stopConnection();
    resume.remove();
  };
}
