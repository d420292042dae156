import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { EventDetail } from '@/components/events/event-detail';
import { EventList } from '@/components/events/event-list';
import { useEvents } from '@/hooks/events/event-queries';
import { useMinute } from '@/hooks/use-minute';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import { showInPane, useEventPane } from '@/stores/events/event-pane.store';
import { toSections } from '@/utils/events/event-sections';

export function EventsScreen() {
  const t = useT();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const twoPanes = useTwoPanes();
  const query = useEvents();
  const chosenId = useEventPane((pane) => pane.eventId);
  const rows = toSections(query.data?.events ?? [], useMinute());
  const events = rows.filter((row) => typeof row !== 'string');
  const shown = twoPanes
    ? (events.find((event) => event.id === chosenId) ?? events[0])
    : undefined;

  // On one page, a choice becomes a screen: after a tap, and after folding too.
  useEffect(() => {
    if (twoPanes || !focused || !chosenId) return;
    showInPane();
    navigation.navigate('Event', { eventId: chosenId });
  }, [twoPanes, focused, chosenId, navigation]);

  return (
    <Screen title={t('common.tabs.events')} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query}>
        {(list) => (
          <View style={styles.panes}>
            <View style={styles.pane}>
              <EventList
                list={list}
                rows={rows}
                selectedId={shown?.id}
                onOpen={showInPane}
                onRefresh={query.refetch}
              />
            </View>
            {shown && (
              <View style={styles.pane}>
                <EventDetail key={shown.id} eventId={shown.id} titled />
              </View>
            )}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
