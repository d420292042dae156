import type { RaceEvent } from '@event-photo-sales/contract';
import { Text } from 'react-native-paper';
import { useEventDates } from '@/hooks/events/use-event-dates';
import { useT } from '@/i18n/locale';
import { ChoosableCard } from '@/components/common/choosable-card';
import { QuietText } from '@/components/common/quiet-text';

interface EventRowProps {
  event: RaceEvent;
  selected: boolean;
  onOpen: (eventId: string) => void;
}

export function EventRow({ event, selected, onOpen }: EventRowProps) {
  const t = useT();
  const dates = useEventDates()(event);
  const counts = (['photoCount', 'runnerCount', 'salesCount'] as const).map(
    (key) => t(`events.${key}`, { count: event[key] }),
  );
  return (
    <ChoosableCard selected={selected} onPress={() => onOpen(event.id)}>
      <Text variant="titleMedium">{event.name}</Text>
      <Text variant="bodyMedium">
        {event.visibility === 'unlisted'
          ? `${dates} · ${t('events.visibility.unlisted')}`
          : dates}
      </Text>
      <QuietText>{counts.join(' · ')}</QuietText>
    </ChoosableCard>
  );
}
