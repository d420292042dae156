import { dayOf, type RunnerRequest } from '@event-photo-sales/contract';
import { useT } from '@/i18n/locale';
import { useLocalDay } from '@/stores/local-day.store';
import { useFormat } from '@/hooks/use-format';

/** How a request is named, in its row and above its detail. */
export function useRequestWords() {
  const t = useT();
  const format = useFormat();
  const { timeZone, today } = useLocalDay();
  return ({ kind, bib, createdAt, photo }: RunnerRequest) => {
    const day = dayOf(Date.parse(createdAt), timeZone);
    const when =
      day === today
        ? format.time(createdAt, timeZone)
        : format.day(day, 'd MMM');
    return {
      title: t(`requests.kind.${kind}`, { bib }),
      subtitle: `${when} · ${photo.eventName}`,
    };
  };
}
