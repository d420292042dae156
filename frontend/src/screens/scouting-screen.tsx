import { PillButton } from '@/components/common/pill-button';
import { PlanMap } from '@/components/scouting/plan-map';
import { PlanScreen } from '@/components/scouting/plan-screen';
import { useT } from '@/i18n/locale';
import type { StackProps } from '@/navigation/routes';

export function ScoutingScreen({ route, navigation }: StackProps<'Scouting'>) {
  const t = useT();
  const { eventId } = route.params;
  return (
    <PlanScreen
      eventId={eventId}
      title={t('scouting.title')}
      actions={
        <PillButton
          mode="contained"
          icon="map-marker-path"
          onPress={() => navigation.navigate('MyDay', { eventId })}
        >
          {t('scouting.myDay')}
        </PillButton>
      }
    >
      {(plan) => <PlanMap plan={plan} />}
    </PlanScreen>
  );
}
