import { hasTeamView } from '@event-photo-sales/contract';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { useEvent } from '@/hooks/events/event-queries';
import { useEventDates } from '@/hooks/events/use-event-dates';
import { space } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { QueryState } from '@/components/common/query-state';
import { EventActions } from './event-actions';
import { GalleryCard } from './gallery-card';
import { NetFigure } from './net-figure';
import { QuietText } from '@/components/common/quiet-text';
import { StatRow } from './stat-row';
import { TeamCard } from './team-card';

interface EventDetailProps {
  eventId: string;
  /** In a pane, where no header names the event. */
  titled?: boolean;
}

export function EventDetail({ eventId, titled }: EventDetailProps) {
  const datesOf = useEventDates();
  return (
    <QueryState query={useEvent(eventId)}>
      {(event) => (
        <ScrollView
          testID="event-detail"
          contentContainerStyle={styles.content}
        >
          {titled && (
            <View>
              <Text role="heading" variant="titleLarge">
                {event.name}
              </Text>
              <QuietText>{datesOf(event)}</QuietText>
            </View>
          )}
          <Card>
            <NetFigure earnings={event} currency={event.currency} />
            <Divider />
            <StatRow
              stats={[
                { unit: 'events.stat.photos', count: event.photoCount },
                { unit: 'events.stat.runners', count: event.runnerCount },
                { unit: 'events.stat.sales', count: event.salesCount },
              ]}
            />
          </Card>
          <EventActions eventId={eventId} />
          <GalleryCard event={event} />
          {hasTeamView(event) && <TeamCard eventId={eventId} />}
        </ScrollView>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
});
