// Not a test. At a release, it has the real app fill a phone, and keeps what was stored:
// npm test -- --selectProjects frontend --testMatch '**/record-phone.tsx'
import { fillLibrary } from './uploads';

import { moveSpotEdit } from '@event-photo-sales/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND_DAY } from '../../../backend/test/support/race-plan';
import { version } from '../../../package.json';
import { queueEdit } from '@/services/scouting/edit-queue';
import { closeUploads } from '@/services/upload/running-queue';
import { usePreferences } from '@/stores/preferences.store';
import { device } from './device';
import './narrow-window';
import { openAppAs } from './open-app';
import { useRealApi } from './real-api';
import { flip, press, pressLabel, shown } from './screen';
import { RELEASES, storedRace, USER_ID } from './stored-phone';
import { phone } from './upload-phone';

const api = useRealApi({ RUN_JOBS: 'false' });

test(`records what ${version} stores`, async () => {
  const race = await storedRace(api);
  await api.website.order(race.eventId, [race.photoId]);
  await api.website.bravo(race.photoId);
  await api.website.request(race.eventId, race.photoId);
  const hashes = await fillLibrary(2);
  await openAppAs(USER_ID);
  await screen.findByText('Live');
  await pressLabel('Sales');
  await screen.findByText('Average order');
  await pressLabel('Settings');
  await flip('Bravos', false);
  await pressLabel('Events');
  await press(/Trail des Crêtes/);
  await press(/Upload/);
  await press('Pick photos');
  await shown('Ready', 2);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`account/${USER_ID}/queries`)).toContain(
      '["sales"',
    ),
  );

  device.apiUrl = 'http://127.0.0.1:0';
  await press('Send 2 photos');
  await shown('Queued, waiting for a connection', 2);
  const edit = moveSpotEdit(await race.plan(), await race.spot('Bridge'), {
    day: SECOND_DAY,
  });
  await queueEdit(USER_ID, race.eventId, edit);
  screen.unmount();
  await closeUploads();
  usePreferences.setState({ language: 'fr' });

  const session = JSON.parse(device.keychain.get('session'));
  const stored = {
    at: Date.now(),
    timeZone: device.timeZone,
    hashes,
    keychain: {
      session: JSON.stringify({ ...session, token: 'no-longer-valid' }),
      deviceKey: JSON.stringify('no-longer-valid'),
    },
    storage: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    files: [...phone.disk].map(([uri, bytes]) => [
      uri,
      bytes.toString('base64'),
    ]),
  };
  // Never over a released one.
  writeFileSync(
    join(RELEASES, `${version}.json`),
    JSON.stringify(stored, null, 2),
    { flag: 'wx' },
  );
});
