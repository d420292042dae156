import { useStore } from 'zustand';
import { useT } from '@/i18n/locale';
import type { Translate } from '@/i18n/translate';
import { describeCut } from '@/services/upload/describe-cut';
import type { Shortfall } from '@/services/upload/device/device.types';
import type { Intake } from '@/services/upload/upload-item';
import type { UploadQueue } from '@/services/upload/upload-queue';
import { PickNotice } from './pick-notice';

const MOST_NAMES = 5;

function describeShortfall(shortfall: Shortfall, t: Translate): string {
  if (shortfall.cause === 'limit')
    return t('upload.shortfall.limit', { count: shortfall.count });
  if (shortfall.cause !== 'cloud')
    return t(`upload.shortfall.${shortfall.cause}`);
  const { names } = shortfall;
  return t('upload.shortfall.cloud', {
    count: names.length,
    names:
      names.slice(0, MOST_NAMES).join(', ') +
      (names.length > MOST_NAMES ? ', etc' : ''),
  });
}

interface PickNoticesProps {
  queue: UploadQueue;
  eventId: string;
  /** This event's. */
  intakes: Intake[];
  onPick: () => void;
}

export function PickNotices({
  queue,
  eventId,
  intakes,
  onPick,
}: PickNoticesProps) {
  const t = useT();
  const shortfall = useStore(queue.intakes.shortfalls, (all) => all[eventId]);
  const cut = intakes.filter((intake) => intake.cut);
  const more = { disabled: cut.length < intakes.length, onPress: onPick };
  return (
    <>
      {cut.length > 0 && (
        <PickNotice
          words={`${describeCut(cut, t)} ${t('upload.cut.here')}`}
          onDismiss={() => queue.intakes.dismissCut(eventId)}
        />
      )}
      {shortfall && (
        <PickNotice
          words={describeShortfall(shortfall, t)}
          more={shortfall.cause === 'limit' ? more : undefined}
          onDismiss={() => queue.intakes.dismissShortfall(eventId)}
        />
      )}
    </>
  );
}
