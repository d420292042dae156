import { uploadedTo } from './support/uploads';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PASSWORD } from '../../backend/test/support/clients';
import { SECOND_DAY } from '../../backend/test/support/race-plan';
import { signIn } from '@/services/sign-in/auth-service';
import { usePreferences } from '@/stores/preferences.store';
import { useSession } from '@/stores/session.store';
import { device } from './support/device';
import { total } from './support/live-app';
import { openApp } from './support/open-app';
import { useRealApi } from './support/real-api';
import { pressLabel, rowsBecome } from './support/screen';
import { RELEASES, storedRace, USER_ID } from './support/stored-phone';
import { phone } from './support/upload-phone';

async function restorePhone(file) {
  const stored = JSON.parse(readFileSync(join(RELEASES, file), 'utf8'));
  device.timeZone = stored.timeZone;
  for (const [name, value] of Object.entries(stored.keychain))
    device.keychain.set(name, value);
  await AsyncStorage.multiSet(stored.storage);
  for (const [uri, text] of stored.files)
    phone.disk.set(uri, Buffer.from(text, 'base64'));
  await usePreferences.persist.rehydrate();
  return stored;
}

describe.each(readdirSync(RELEASES))('a phone as it was left in %s', (file) => {
  const api = useRealApi({ RUN_JOBS: 'false' });

  test('opens offline with its session, preferences and screens, then sends its photos and edits', async () => {
    const race = await storedRace(api);
    const { at, hashes } = await restorePhone(file);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(at);
    device.apiUrl = 'http://127.0.0.1:0';
    openApp();
    await total('20,62 €');
    await rowsBecome(1);
    for (const [tab, words] of [
      ['Courses', /Trail des Crêtes/],
      ['Ventes', 'Panier moyen'],
      ['Demandes', /Dossard\s412/],
    ]) {
      await pressLabel(tab);
      await screen.findAllByText(words);
    }
    expect(usePreferences.getState().notifications).toEqual({
      sale: true,
      request: true,
      bravo: false,
      online: true,
    });

    // This API never knew the stored token. Unsent work outlasts that.
    clock.mockRestore();
    device.apiUrl = api.url;
    await waitFor(() =>
      expect(useSession.getState()).toMatchObject({ reason: 'expired' }),
    );
    await signIn({ email: `${USER_ID}@example.com`, password: PASSWORD });
    await waitFor(async () => {
      expect((await uploadedTo(race)).map(({ sha256 }) => sha256)).toEqual(
        hashes,
      );
      expect((await race.spot('Bridge')).day).toBe(SECOND_DAY);
    });
  });
});
