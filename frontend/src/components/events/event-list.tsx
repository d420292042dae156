import type {
  EventList as Events,
  EventPhase,
  RaceEvent,
} from '@event-photo-sales/contract';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { Notice } from '@/components/common/notice';
import { EventRow } from './event-row';
import { LifetimeCard } from './lifetime-card';

interface EventListProps {
  list: Events;
  rows: (EventPhase | RaceEvent)[];
  selectedId?: string;
  onOpen: (eventId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function EventList({
  list,
  rows,
  selectedId,
  onOpen,
  onRefresh,
}: EventListProps) {
  const t = useT();
  return (
    <FlashList
      {...usePullToRefresh(onRefresh)}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? `:${row}` : row.id)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text role="heading" variant="titleMedium" style={styles.heading}>
            {t(`events.phase.${item}`)}
          </Text>
        ) : (
          <EventRow
            event={item}
            selected={item.id === selectedId}
            onOpen={onOpen}
          />
        )
      }
      ListHeaderComponent={
        <View style={styles.lifetime}>
          <LifetimeCard list={list} />
        </View>
      }
      ListEmptyComponent={
        <Notice
          icon="flag-variant-outline"
          title={t('events.empty')}
          hint={t('events.emptyHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  lifetime: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
