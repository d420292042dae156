import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioButton } from 'react-native-paper';
import { useEvents } from '@/hooks/events/event-queries';
import { useEventDates } from '@/hooks/events/use-event-dates';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { PillButton } from '@/components/common/pill-button';
import { QueryState } from '@/components/common/query-state';
import { Sheet } from '@/components/common/sheet';

interface EventPickerProps {
  /** Undefined for all events. */
  eventId?: string;
  onPick: (eventId?: string) => void;
}

export function EventPicker({ eventId, onPick }: EventPickerProps) {
  const t = useT();
  const datesOf = useEventDates();
  const query = useEvents();
  const [open, setOpen] = useState(false);
  const name = eventId
    ? (query.data?.events.find((event) => event.id === eventId)?.name ??
      t('events.title'))
    : t('sales.allEvents');
  const choice = (label: string, id?: string) => (
    <RadioButton.Item
      key={id}
      label={label}
      value={id ?? ''}
      status={id === eventId ? 'checked' : 'unchecked'}
      style={styles.choice}
      onPress={() => {
        setOpen(false);
        onPick(id);
      }}
    />
  );
  return (
    <View style={styles.picker}>
      <PillButton
        mode="contained-tonal"
        icon="chevron-down"
        accessibilityLabel={t('sales.picked', { name })}
        contentStyle={styles.button}
        onPress={() => setOpen(true)}
      >
        {name}
      </PillButton>
      {open && (
        <Sheet title={t('sales.pick')} onClose={() => setOpen(false)}>
          <View role="radiogroup">
            {choice(t('sales.allEvents'))}
            <QueryState query={query}>
              {({ events }) =>
                events.map((event) =>
                  choice(`${event.name} · ${datesOf(event)}`, event.id),
                )
              }
            </QueryState>
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  button: { flexDirection: 'row-reverse' },
  choice: { paddingHorizontal: 0 },
});
