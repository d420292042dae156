import { type Plan, roundOf } from '@event-photo-sales/contract';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useUserId } from '@/hooks/scouting/scouting-queries';
import { usePlanDay } from '@/hooks/scouting/use-plan-day';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { ToastRoom } from '@/components/common/toast-room';
import { AddSpotDialog } from './add-spot-dialog';
import { ChoiceRow } from './choice-row';
import { RoundStop } from './round-stop';
import { SpotSheet } from './spot-sheet';
import { SwapSheet } from './swap-sheet';

interface DayRoundProps {
  plan: Plan;
}

export function DayRound({ plan }: DayRoundProps) {
  const t = useT();
  const userId = useUserId();
  const { day, days, choose } = usePlanDay(plan);
  const words = usePlanWords(plan, day);
  const [assigneeId, setAssigneeId] = useState(userId);
  const [open, setOpen] = useState<'add' | 'swap' | { spotId: string }>();
  const close = () => setOpen(undefined);
  const people = new Set([userId, ...plan.team.map((each) => each.userId)]);
  const spot = plan.spots.find(
    ({ id }) => typeof open === 'object' && id === open.spotId,
  );
  return (
    <View style={styles.column}>
      <ChoiceRow
        strip
        label={t('scouting.day')}
        options={days}
        nameOf={words.day}
        chosen={day}
        onChoose={choose}
      />
      <ChoiceRow
        strip
        label={t('scouting.whoseRound')}
        options={[...people]}
        nameOf={words.person}
        chosen={assigneeId}
        onChoose={setAssigneeId}
      />
      <FlatList
        role="list"
        data={roundOf(plan.spots, assigneeId, day)}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <RoundStop
            plan={plan}
            spot={item}
            number={index + 1}
            onPress={() => setOpen({ spotId: item.id })}
          />
        )}
        ListEmptyComponent={
          <Notice
            icon="map-marker-path"
            title={t('scouting.noStops')}
            hint={t('scouting.noStopsHint')}
          />
        }
      />
      <ToastRoom />
      <View style={styles.actions}>
        {(days.length > 1 || people.size > 1) && (
          <PillButton
            mode="outlined"
            icon="swap-horizontal"
            style={styles.action}
            onPress={() => setOpen('swap')}
          >
            {t('scouting.swap.open')}
          </PillButton>
        )}
        <PillButton
          mode="contained"
          icon="map-marker-plus"
          style={styles.action}
          onPress={() => setOpen('add')}
        >
          {t('scouting.add.title')}
        </PillButton>
      </View>
      {spot && <SpotSheet plan={plan} spot={spot} onClose={close} />}
      {open === 'add' && (
        <AddSpotDialog
          plan={plan}
          draft={{ day, assigneeId }}
          onClose={close}
        />
      )}
      {open === 'swap' && (
        <SwapSheet
          plan={plan}
          day={day}
          assigneeId={assigneeId}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 700, alignSelf: 'center' },
  list: { paddingHorizontal: space.md, paddingVertical: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  action: { flexGrow: 1 },
});
