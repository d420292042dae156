import { accountStorage, onAccountChange } from '@/services/account-storage';
import type { AlertMark } from '@/services/storage-keys';

let mark: AlertMark | undefined;
onAccountChange(() => (mark = undefined));

export async function loadMark(userId: string): Promise<AlertMark | undefined> {
  const stored = await accountStorage(userId).getItem('alertMark');
  return (mark ??= stored ?? undefined);
}

export function setMark(next: AlertMark): void {
  mark = next;
}

/** True once for each event, whoever asks first. */
export function claimAlert(seq: number, currency: string): boolean {
  if (mark && seq <= mark.seq) return false;
  mark = { seq, currency };
  return true;
}

export async function saveMark(userId: string): Promise<void> {
  if (mark) await accountStorage(userId).setItem('alertMark', mark);
}
