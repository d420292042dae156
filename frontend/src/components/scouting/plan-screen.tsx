import { isTimeZone, type Plan } from '@event-photo-sales/contract';
import type { ReactNode } from 'react';
import { useEvent } from '@/hooks/events/event-queries';
import { usePlan } from '@/hooks/scouting/scouting-queries';
import { useT } from '@/i18n/locale';
import { useLocalDay } from '@/stores/local-day.store';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';

interface PlanScreenProps {
  eventId: string;
  title: string;
  actions?: ReactNode;
  children: (plan: Plan) => ReactNode;
}

/** The frame of Scouting and My day. Under the title: unsent edits, else a time zone that is not the phone's, else the race. */
export function PlanScreen({
  eventId,
  title,
  actions,
  children,
}: PlanScreenProps) {
  const t = useT();
  const query = usePlan(eventId);
  const event = useEvent(eventId).data;
  const zone = query.data?.timeZone;
  const { timeZone: ownZone } = useLocalDay();
  const otherClock =
    zone &&
    zone !== ownZone &&
    (isTimeZone(zone)
      ? t('scouting.timesIn', { zone: zone.replaceAll('_', ' ') })
      : t('scouting.timesOnPhone'));
  const subtitle = query.unsent
    ? t('scouting.edits.unsent', { count: query.unsent })
    : otherClock;
  return (
    <Screen
      stacked
      title={title}
      subtitle={subtitle || event?.name}
      actions={actions}
      updatedAt={query.dataUpdatedAt || undefined}
    >
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
