import {
  type Day,
  type LatLng,
  passesOn,
  type Plan,
} from '@event-photo-sales/contract';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useT } from '@/i18n/locale';
import { PillButton } from '@/components/common/pill-button';
import { Sheet } from '@/components/common/sheet';
import { PlaceFacts } from './place-facts';

interface PointSheetProps {
  plan: Plan;
  day: Day;
  point: LatLng;
  onAdd: () => void;
  onClose: () => void;
}

/** A tapped point of a course. */
export function PointSheet({
  plan,
  day,
  point,
  onAdd,
  onClose,
}: PointSheetProps) {
  const t = useT();
  const words = usePlanWords(plan, day);
  return (
    <Sheet
      title={t('scouting.point')}
      subtitle={words.day(day)}
      onClose={onClose}
    >
      <PlaceFacts
        plan={plan}
        day={day}
        point={point}
        passes={passesOn(plan, point, day)}
      />
      <PillButton mode="contained" icon="map-marker-plus" onPress={onAdd}>
        {t('scouting.add.here')}
      </PillButton>
    </Sheet>
  );
}
