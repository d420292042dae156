import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '@/components/common/screen';
import { EventDetail } from '@/components/events/event-detail';
import { useEvent } from '@/hooks/events/event-queries';
import { useEventDates } from '@/hooks/events/use-event-dates';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import type { StackProps } from '@/navigation/routes';
import { showInPane } from '@/stores/events/event-pane.store';

export function EventScreen({ route, navigation }: StackProps<'Event'>) {
  const { eventId } = route.params;
  const t = useT();
  const datesOf = useEventDates();
  const focused = useIsFocused();
  const twoPanes = useTwoPanes();
  const { data: event, dataUpdatedAt } = useEvent(eventId);

  // Unfolded, the event moves beside the list.
  useEffect(() => {
    if (!twoPanes || !focused) return;
    showInPane(eventId);
    navigation.popTo('Tabs', { screen: 'Events' });
  }, [twoPanes, focused, eventId, navigation]);

  return (
    <Screen
      stacked
      title={event?.name ?? t('events.title')}
      subtitle={event && datesOf(event)}
      updatedAt={dataUpdatedAt}
    >
      <EventDetail eventId={eventId} />
    </Screen>
  );
}
