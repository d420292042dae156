import {
  type Day,
  daysOf,
  type Plan,
  swapRoundsEdit,
} from '@event-photo-sales/contract';
import { useState } from 'react';
import { useEditPlan } from '@/hooks/scouting/scouting-queries';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useT } from '@/i18n/locale';
import { PillButton } from '@/components/common/pill-button';
import { Sheet } from '@/components/common/sheet';
import { ChoiceRow } from './choice-row';

interface SwapSheetProps {
  plan: Plan;
  day: Day;
  assigneeId: string;
  onClose: () => void;
}

export function SwapSheet({ plan, day, assigneeId, onClose }: SwapSheetProps) {
  const t = useT();
  const words = usePlanWords(plan, day);
  const edit = useEditPlan(plan.eventId);
  const [other, setOther] = useState<{ day?: Day; assigneeId?: string }>();
  const swap = other && swapRoundsEdit(plan, { day, assigneeId }, other);
  const days = daysOf(plan).filter((each) => each !== day);
  const mates = plan.team
    .map((member) => member.userId)
    .filter((id) => id !== assigneeId);
  return (
    <Sheet
      title={t('scouting.swap.title')}
      subtitle={t('scouting.swap.hint', { day: words.day(day) })}
      onClose={onClose}
    >
      <ChoiceRow
        hideLone={false}
        label={t('scouting.swap.withDay')}
        options={days}
        nameOf={words.day}
        chosen={other?.day}
        onChoose={(chosen) => setOther({ day: chosen })}
      />
      <ChoiceRow
        hideLone={false}
        label={t('scouting.swap.withTeammate')}
        options={mates}
        nameOf={words.person}
        chosen={other?.assigneeId}
        onChoose={(chosen) => setOther({ assigneeId: chosen })}
      />
      <PillButton
        mode="contained"
        disabled={!swap?.moves?.length}
        onPress={() => {
          void edit(swap!);
          onClose();
        }}
      >
        {t('scouting.swap.confirm')}
      </PillButton>
    </Sheet>
  );
}
