import { useRef, useState } from 'react';
import { reportError } from '@/services/error-reporter';
import { WorkWouldBeLost } from '@/services/sign-in/unsent-work';

type Way = 'account' | 'demo';

interface AttemptState {
  running?: Way;
  failed?: Way;
  error?: unknown;
}

/** One way in at a time. After a success it stays busy, until the screen goes. */
export function useSignInAttempt() {
  const [state, setState] = useState<AttemptState>({});
  // Two presses can land before the next render.
  const locked = useRef(false);

  async function start(way: Way, enter: () => Promise<void>): Promise<void> {
    if (locked.current) return;
    locked.current = true;
    setState({ running: way });
    try {
      await enter();
    } catch (error) {
      if (!(error instanceof WorkWouldBeLost)) reportError(error, 'Signing in');
      locked.current = false;
      setState({ failed: way, error });
    }
  }

  return { ...state, start, reset: () => setState({}) };
}
