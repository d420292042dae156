import { fillLibrary, uploadedTo } from './support/uploads';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clientFor, PASSWORD } from '../../backend/test/support/clients';
import { SECOND_DAY } from '../../backend/test/support/race-plan';
import { signIn, signOut } from '@/services/sign-in/auth-service';
import { http } from '@/services/http';
import { queueEdit } from '@/services/scouting/edit-queue';
import { pickPhotos } from '@/services/upload/device/pick-photos';
import { closeUploads, openUploads } from '@/services/upload/running-queue';
import {
  pendingEdits,
  usePendingEdits,
} from '@/stores/scouting/scouting.store';
import { endSession, useSession } from '@/stores/session.store';
import { device } from './support/device';
import './support/narrow-window';
import { openApp } from './support/open-app';
import { useRealApi } from './support/real-api';
import { goToUpload, press, pressLabel, shown } from './support/screen';
import { storedRace, USER_ID } from './support/stored-phone';
import { phone } from './support/upload-phone';

const api = useRealApi({ DEMO: 'true', RUN_JOBS: 'false' });
let race, hashes;
beforeAll(async () => void (race = await storedRace(api)));

const user = () => useSession.getState().session?.user;
const everythingStored = async () =>
  JSON.stringify([
    [...phone.disk.keys()].sort(),
    await AsyncStorage.getItem(`account/${USER_ID}/plan-edits.v1`),
  ]);

async function submit(id) {
  fireEvent.changeText(
    await screen.findByLabelText('Email'),
    `${id}@example.com`,
  );
  fireEvent.changeText(await screen.findByLabelText('Password'), PASSWORD);
  await press('Sign in');
}

// Two photos and a plan edit are queued with no connection.
beforeEach(async () => {
  await signIn({ email: `${USER_ID}@example.com`, password: PASSWORD });
  const bridge = await race.spot('Bridge');
  device.apiUrl = 'http://127.0.0.1:0';
  hashes = await fillLibrary(2);
  const queue = await openUploads(USER_ID);
  await queue.add(race.eventId, pickPhotos);
  await queue.send(race.eventId);
  await queueEdit(USER_ID, race.eventId, {
    moves: [
      {
        id: bridge.id,
        day: SECOND_DAY,
        order: 1,
        seenDay: bridge.day,
        seenAssigneeId: bridge.assigneeId,
      },
    ],
  });
});

async function expire() {
  await endSession({ expired: true });
  device.apiUrl = api.url;
  openApp();
}

test('signing out says what would be lost, and cancelling keeps it', async () => {
  openApp();
  await pressLabel('Settings');
  await press('Sign out');
  await shown(/2 photos and 1 plan edit/);
  await press('Cancel');
  expect((await openUploads(USER_ID)).list.state.items).toHaveLength(2);
  expect((await pendingEdits.read(USER_ID)).edits).toHaveLength(1);
});

test('another account is asked first: cancelling loses nothing and leaves no session, and going on erases', async () => {
  await expire();
  const before = await everythingStored();
  const deviceKey = device.keychain.get('deviceKey');
  const tokens = [];
  const watch = http.interceptors.response.use((reply) => {
    if (reply.data?.token) tokens.push(reply.data.token);
    return reply;
  });
  const other = await api.website.user();
  await submit(other);
  await shown(/2 photos and 1 plan edit/);
  http.interceptors.response.eject(watch);
  await press('Cancel');
  await waitFor(async () =>
    expect((await clientFor(api.url, tokens[0]).get('/events')).status).toBe(
      401,
    ),
  );
  await waitFor(() =>
    expect([...device.keychain]).toEqual([['deviceKey', deviceKey]]),
  );
  expect([user(), await everythingStored()]).toEqual([undefined, before]);

  await press('Sign in');
  await press('Erase and sign in');
  await waitFor(() => expect(user()?.id).toBe(other));
  expect(await everythingStored()).toBe('[[],null]');
  expect(usePendingEdits.getState().edits).toEqual([]);
});

test('unsent work waits through the demo and restarts, unseen, and goes on when its owner is back', async () => {
  await expire();
  const before = await everythingStored();
  await press('Try the demo');
  await goToUpload();
  await fillLibrary(1);
  await press('Pick photos');
  await shown('Ready');
  // Even a late read for the owner shows nothing.
  await pendingEdits.read(USER_ID);
  expect(usePendingEdits.getState().edits).toEqual([]);

  screen.unmount();
  await closeUploads();
  openApp();
  await screen.findByLabelText('Settings');
  expect((await openUploads(user().id)).list.state.items).toHaveLength(1);
  await act(signOut);
  expect(await everythingStored()).toBe(before);
  expect(phone.transfers).toEqual([]);

  screen.unmount();
  openApp();
  await submit(USER_ID);
  await waitFor(async () => {
    expect((await uploadedTo(race)).map(({ sha256 }) => sha256)).toEqual(
      hashes,
    );
    expect((await race.spot('Bridge')).day).toBe(SECOND_DAY);
  });
});
