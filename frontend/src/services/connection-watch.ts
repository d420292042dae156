import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setOnline, useConnection } from '@/stores/connection.store';
import { reported } from './error-reporter';
import { http } from './http';
import { watchNetwork } from './network-state';

const PROBE_MS = 4_000;

/** Keeps `useConnection` true to life, and has queries refetch on reconnection and on return. */
export function watchConnection(): () => void {
  const probe = () => {
    if (!useConnection.getState().online)
      http
        .get('/health', { timeout: 3 * PROBE_MS })
        .catch(reported('Connection probe'));
  };
  onlineManager.setEventListener((report) =>
    useConnection.subscribe(({ online }) => report(online)),
  );
  const timer = setInterval(probe, PROBE_MS);
  const stopNetwork = watchNetwork((connected) =>
    connected ? probe() : setOnline(false),
  );
  const resume = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    clearInterval(timer);
    stopNetwork();
    resume.remove();
  };
}
