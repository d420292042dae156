import type { Instant, LocationFix } from '@event-photo-sales/contract';
import { AppState } from 'react-native';
import { say } from '@/i18n/say';
import { reported, reportError } from '@/services/error-reporter';
import { toFailure } from '@/services/failure';
import type { SharingState } from '@/services/storage-keys';
import { sharing, useSharing } from '@/stores/scouting/scouting.store';
import {
  awaitsRestore,
  onSessionEnd,
  restoreSession,
} from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';
import { createTurns } from '@/utils/in-turn';
import { locationSource } from './location-source';
import { sendLocation, withdrawLocation } from './scouting-service';

/** An iPhone offers a fix every second. */
const LEAST_GAP_MS = 20_000;
const TICK_MS = 5_000;

const inTurn = createTurns();
const goOn = reported('Sharing a location');
let lastSentAt = -Infinity;
let withdrawing = false;
/** Whose share may be running: the session is already gone when it ends. */
let sharerId: string | undefined;

const hasPassed = (instant: Instant) => Date.parse(instant) <= Date.now();

const stopped = ({ share, stopsOwed }: SharingState): SharingState => ({
  share: null,
  stopsOwed: share ? [...stopsOwed, share.eventId] : stopsOwed,
});

/** Stored first: whatever the system does next, no fix is sent without a stored share. */
async function switchOff(userId: string): Promise<void> {
  try {
    await sharing.update(userId, stopped);
  } finally {
    await locationSource.stop();
  }
}

/** Tells the server of each stop. What fails is tried again at the next tick. */
async function settleStops(userId: string): Promise<void> {
  const [eventId] = useSharing.getState().stopsOwed;
  if (!eventId || withdrawing) return;
  withdrawing = true;
  const settled = await withdrawLocation(eventId).then(
    () => true,
    (error) => {
      reportError(error, 'Withdrawing a location');
      return toFailure(error).code === 'not_found';
    },
  );
  withdrawing = false;
  if (settled)
    await sharing.update(userId, ({ stopsOwed }) => ({
      stopsOwed: stopsOwed.filter((id) => id !== eventId),
    }));
}

export async function stopSharing(userId: string): Promise<void> {
  await inTurn(() => switchOff(userId));
  await settleStops(userId);
}

async function stopAtRaceEnd(userId: string): Promise<void> {
  showToast(say('scouting.sharing.stoppedAtEnd'));
  await stopSharing(userId);
}

/** Brings the phone's location service in line with the stored share. */
const resume = (userId: string) =>
  inTurn(async () => {
    sharerId = userId;
    const { share } = await sharing.read(userId);
    if (!share) return locationSource.stop();
    if (hasPassed(share.endsAt)) return switchOff(userId);
    // Android starts the service only from the front. Coming back there resumes.
    if (AppState.currentState === 'background') return;
    try {
      const reach = await locationSource.reach({ ask: false });
      if (!reach) throw new Error('The permission was taken back');
      await sharing.update(userId, () => ({ share: { ...share, reach } }));
      lastSentAt = -Infinity;
      await locationSource.start(
        reach,
        (fix) => void reportFix(fix).catch(goOn),
      );
    } catch (error) {
      reportError(error, 'Sharing a location', { expected: true });
      showToast(say('scouting.sharing.unavailable'));
      await switchOff(userId);
    }
  });

/**
 * One event at a time: sharing with another stops.
 * Resolves to whether the user should now be offered `allowBackground`.
 */
export async function startSharing(
  userId: string,
  { eventId, endsAt }: { eventId: string; endsAt: Instant },
): Promise<boolean> {
  const reach = await locationSource.reach({ ask: true });
  if (!reach) {
    showToast(say('scouting.sharing.unavailable'));
    return false;
  }
  await inTurn(() =>
    sharing.update(userId, (state) => ({
      share: { eventId, endsAt, reach },
      stopsOwed: stopped(state).stopsOwed.filter((id) => id !== eventId),
    })),
  );
  await resume(userId);
  return reach === 'whileOpen' && !!locationSource.askForBackground;
}

/** The share is already stored, so it survives the app being closed behind the settings page. */
export async function allowBackground(userId: string): Promise<void> {
  await locationSource.askForBackground?.();
  await resume(userId);
}

/** The system may have started the app just for this call. A fix that fails is dropped: the next is newer. */
export async function reportFix(fix: LocationFix): Promise<void> {
  const userId = (sharerId = (await restoreSession())?.user.id);
  // A locked keychain is no sign-out: the service must be there when it opens.
  if (!userId) return awaitsRestore() ? undefined : locationSource.stop();
  const { share } = await sharing.read(userId);
  if (!share) return resume(userId);
  if (hasPassed(share.endsAt)) return stopAtRaceEnd(userId);
  if (Math.abs(Date.now() - lastSentAt) < LEAST_GAP_MS) return;
  lastSentAt = Date.now();
  try {
    const { endsAt } = await sendLocation(share.eventId, fix);
    if (endsAt !== share.endsAt)
      await sharing.update(userId, (state) =>
        state.share?.eventId === share.eventId
          ? { share: { ...state.share, endsAt } }
          : {},
      );
  } catch (error) {
    reportError(error, 'Sending a location');
    const { code } = toFailure(error);
    if (useSharing.getState().share?.eventId !== share.eventId) return;
    if (code === 'event_ended') await stopAtRaceEnd(userId);
    if (code === 'not_found') await stopSharing(userId);
  }
}

/** While the app runs: resumes a share, ends it on time, and settles stops made offline. */
export function watchSharing(userId: string): () => void {
  const tick = () => {
    const { share } = useSharing.getState();
    return share && hasPassed(share.endsAt)
      ? stopAtRaceEnd(userId)
      : settleStops(userId);
  };
  const timer = setInterval(() => void tick().catch(goOn), TICK_MS);
  const returning = AppState.addEventListener('change', (state) => {
    if (state === 'active') resume(userId).catch(goOn);
  });
  resume(userId).then(tick).catch(goOn);
  return () => {
    clearInterval(timer);
    returning.remove();
  };
}

onSessionEnd(() => {
  const userId = sharerId;
  sharerId = undefined;
  return userId && inTurn(() => switchOff(userId));
});
