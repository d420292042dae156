import { NativeModules } from 'react-native';
import { PASSWORD } from '../../backend/test/support/clients';
import { apiUrl } from '@/services/api-address';
import { signIn } from '@/services/sign-in/auth-service';
import { useSession } from '@/stores/session.store';
import { useRealApi } from './support/real-api';

const api = useRealApi();
const BUNDLE = '/.expo/.virtual-metro-entry.bundle?platform=ios&dev=true';

/** A build with no address set, whose script came from there. */
function loadedFrom(scriptURL) {
  delete process.env.EXPO_PUBLIC_API_URL;
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
}
afterEach(() => void delete process.env.EXPO_PUBLIC_API_PORT);

test('a development build signs in on the machine that served its bundle', async () => {
  const id = await api.website.user();
  loadedFrom(`http://127.0.0.1:8081${BUNDLE}`);
  process.env.EXPO_PUBLIC_API_PORT = new URL(api.url).port;
  await signIn({ email: `${id}@example.com`, password: PASSWORD });
  expect(useSession.getState().status).toBe('signedIn');
});

test.each(['192.168.1.20', '10.0.2.2', 'localhost', 'mac.local', '[fd00::1]'])(
  'a bundle from %s means port 3000 there',
  (host) => {
    loadedFrom(`http://${host}:8081${BUNDLE}`);
    expect(apiUrl('/today')).toBe(`http://${host}:3000/today`);
  },
);

test('the setting comes first', () => {
  loadedFrom(`http://192.168.1.20:8081${BUNDLE}`);
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
  expect(apiUrl('/today')).toBe('https://api.example.com/today');
});

test.each(['file:///App.app/main.jsbundle', 'assets://index.android.bundle'])(
  'the built-in bundle %s names the missing setting',
  (bundle) => {
    loadedFrom(bundle);
    expect(apiUrl).toThrow('set EXPO_PUBLIC_API_URL');
  },
);
