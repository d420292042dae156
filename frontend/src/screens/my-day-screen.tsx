import { DayRound } from '@/components/scouting/day-round';
import { PlanScreen } from '@/components/scouting/plan-screen';
import { useT } from '@/i18n/locale';
import type { StackProps } from '@/navigation/routes';

export function MyDayScreen({ route }: StackProps<'MyDay'>) {
  return (
    <PlanScreen eventId={route.params.eventId} title={useT()('scouting.myDay')}>
      {(plan) => <DayRound plan={plan} />}
    </PlanScreen>
  );
}
