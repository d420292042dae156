import { render } from '@testing-library/react-native';
import { PASSWORD } from '../../../backend/test/support/clients';
import { App } from '@/app';
import { signIn } from '@/services/sign-in/auth-service';
import { useSession } from '@/stores/session.store';

/** Starts the app as after a restart: only what the phone stored is left. */
export function openApp() {
  useSession.setState({ status: 'unknown' }, true);
  return render(<App />);
}

export async function openAppAs(userId) {
  await signIn({ email: `${userId}@example.com`, password: PASSWORD });
  return openApp();
}
