import type { MessageKey, Translate } from '@/i18n/translate';
import { upload } from '@/i18n/messages/upload';
import {
  type Choices,
  isInDoubt,
  isReady,
  isSetAside,
  needsAnalysis,
  type Prepared,
  type UploadItem,
} from '@/services/upload/upload-item';

export type Status = keyof typeof upload.en.status;

export function statusOf(
  item: UploadItem,
  choices: Choices,
  online: boolean,
): Status {
  const { state } = item;
  if (state !== 'picked' && state !== 'queued') return state;
  if (isInDoubt(item) && (item.unwanted || !item.absent))
    return online ? 'checking' : 'checkWaits';
  if (isSetAside(item, choices)) return 'aside';
  if (state === 'queued')
    return !online ? 'waiting' : item.serverErrors ? 'retrying' : 'queued';
  if (needsAnalysis(item, choices) && !online) return 'editWaits';
  return isReady(item, choices) ? 'ready' : 'preparing';
}

export const describeCause = (
  { failure = 'internal' }: UploadItem,
  t: Translate,
): string =>
  t(
    `upload.cause.${failure in upload.en.cause ? failure : 'other'}` as MessageKey,
  );

export const describePrepared = (
  { width, height, cropped, straightened }: Prepared,
  t: Translate,
): string =>
  [
    `${width} × ${height}`,
    cropped && t('upload.cropped'),
    straightened && t('upload.straightened'),
  ]
    .filter(Boolean)
    .join(' · ');
