import type { RaceEvent } from '@event-photo-sales/contract';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useEventDates } from '../../hooks/use-event-dates';
import { useT } from '../../i18n/locale';
import { space, useColors } from '../../styles/theme';
import { Card } from '../common/card';
import { Icon } from '../common/icon';
import { QuietText } from '../common/quiet-text';

interface EventRowProps {
  event: RaceEvent;
  selected: boolean;
  onOpen: (eventId: string) => void;
}

export function EventRow({ event, selected, onOpen }: EventRowProps) {
  const t = useT();
  const colors = useColors();
  const dates = useEventDates()(event);
  const counts = (['photoCount', 'runnerCount', 'salesCount'] as const).map(
    (key) => t(`events.${key}`, { count: event[key] }),
  );
  return (
    <Pressable
      role="button"
      aria-selected={selected}
      onPress={() => onOpen(event.id)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Card
        style={[
          styles.card,
          { borderColor: selected ? colors.primary : colors.surface },
        ]}
      >
        <View style={styles.text}>
          <Text variant="titleMedium">{event.name}</Text>
          <Text variant="bodyMedium">
            {event.visibility === 'unlisted'
              ? `${dates} · ${t('events.visibility.unlisted')}`
              : dates}
          </Text>
          <QuietText>{counts.join(' · ')}</QuietText>
        </View>
        <Icon name="chevron-right" color={colors.onSurfaceVariant} />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: space.md, marginBottom: space.sm },
  pressed: { opacity: 0.6 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: space.md - 2,
    paddingRight: space.xs,
    borderWidth: 2,
  },
  text: { flex: 1, gap: 2 },
});
