import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { reported } from '@/services/error-reporter';
import { usePreferences } from '@/stores/preferences.store';
import {
  onSessionEnd,
  restoreSession,
  useSession,
} from '@/stores/session.store';
import { claimAlert, loadMark, saveMark, setMark } from './alert-mark';
import { describeSummary } from './describe-alert';
import { isToday } from './is-today';
import { showAlert } from './notifier';
import { isWanted } from './push-channel';
import { type Message, readStream } from './read-stream';

const TASK = 'live-catch-up';
const EVERY_MINUTES = 15;

async function readMissed(after: number): Promise<Message[]> {
  const pushes: Message[] = [];
  const abort = new AbortController();
  await readStream(after, abort, {
    onMessage(message) {
      pushes.push(message);
      if (message.type === 'ready') abort.abort();
    },
  }).catch(reported('Catching up'));
  return pushes;
}

/** One summary of whatever has raised no alert yet. */
async function catchUp(): Promise<void> {
  const userId = (await restoreSession())?.user.id;
  const mark = userId && (await loadMark(userId));
  if (!mark) return;
  const pushes = await readMissed(mark.seq);
  await usePreferences.persist.rehydrate();
  if (useSession.getState().session?.user.id !== userId) return;

  const { currency } = mark;
  const { notifications } = usePreferences.getState();
  const events = [];
  for (const push of pushes) {
    if (push.type === 'reload') setMark({ seq: push.seq, currency });
    const fresh = claimAlert(push.seq, currency);
    if (fresh && isWanted(push, notifications) && isToday(push))
      events.push(push);
  }
  await saveMark(userId);
  if (!events.length) return;
  const id = `summary-${events[0]!.seq}`;
  const text = describeSummary(events, currency);
  await showAlert({ ...text, id, userId, quiet: false });
}

TaskManager.defineTask(TASK, async () => {
  await catchUp();
  return BackgroundTask.BackgroundTaskResult.Success;
});

onSessionEnd(() => BackgroundTask.unregisterTaskAsync(TASK));

/** The system decides when it runs, and may never. */
export const scheduleCatchUp = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
