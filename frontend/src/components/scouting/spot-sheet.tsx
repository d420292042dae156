import {
  daysOf,
  moveSpotEdit,
  type Plan,
  type Spot,
} from '@event-photo-sales/contract';
import { useState } from 'react';
import { useEditPlan } from '@/hooks/scouting/scouting-queries';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useT } from '@/i18n/locale';
import { useColors } from '@/styles/theme';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { PillButton } from '@/components/common/pill-button';
import { Sheet } from '@/components/common/sheet';
import { ChoiceRow } from './choice-row';
import { PlaceFacts } from './place-facts';

interface SpotSheetProps {
  plan: Plan;
  spot: Spot;
  onClose: () => void;
}

export function SpotSheet({ plan, spot, onClose }: SpotSheetProps) {
  const t = useT();
  const colors = useColors();
  const words = usePlanWords(plan, spot.day);
  const edit = useEditPlan(plan.eventId);
  const [removing, setRemoving] = useState(false);
  return (
    <>
      <Sheet
        title={spot.name}
        subtitle={`${words.day(spot.day)} · ${words.person(spot.assigneeId)}`}
        onClose={onClose}
      >
        <PlaceFacts
          plan={plan}
          day={spot.day}
          point={[spot.lat, spot.lng]}
          passes={spot.passes}
          mode={plan.legs.find((leg) => leg.toSpotId === spot.id)?.mode}
        />
        <ChoiceRow
          label={t('scouting.spot.reassign')}
          options={plan.team.map((member) => member.userId)}
          nameOf={words.person}
          chosen={spot.assigneeId}
          onChoose={(assigneeId) =>
            edit(moveSpotEdit(plan, spot, { assigneeId }))
          }
        />
        <ChoiceRow
          label={t('scouting.spot.move')}
          options={daysOf(plan)}
          nameOf={words.day}
          chosen={spot.day}
          onChoose={(day) => edit(moveSpotEdit(plan, spot, { day }))}
        />
        <PillButton
          icon="trash-can-outline"
          textColor={colors.error}
          onPress={() => setRemoving(true)}
        >
          {t('scouting.spot.remove')}
        </PillButton>
      </Sheet>
      {removing && (
        <ConfirmDialog
          title={t('scouting.spot.removeTitle')}
          message={t('scouting.spot.removeMessage', { name: spot.name })}
          confirmLabel={t('scouting.spot.removeConfirm')}
          onCancel={() => setRemoving(false)}
          onConfirm={() => {
            setRemoving(false);
            void edit({ removeId: spot.id });
          }}
        />
      )}
    </>
  );
}
