import {
  type LatLng,
  type Plan,
  snapToCourse,
} from '@event-photo-sales/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserId } from '@/hooks/scouting/scouting-queries';
import { usePlanDay } from '@/hooks/scouting/use-plan-day';
import { markerIdOf, usePlanMarkers } from '@/hooks/scouting/use-plan-markers';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useRaceWatch } from '@/hooks/scouting/use-race-watch';
import { useTeammates } from '@/hooks/scouting/use-teammates';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import { showToast } from '@/stores/toast.store';
import { labelledSpots } from '@/utils/scouting/plan-markers';
import { ToastRoom } from '@/components/common/toast-room';
import { RaceMap } from '@/components/maps/race-map';
import { AddSpotDialog } from './add-spot-dialog';
import { ChoiceRow } from './choice-row';
import { PlanPanel } from './plan-panel';
import { PointSheet } from './point-sheet';
import { SpotSheet } from './spot-sheet';

/** A tap this many points from a course was meant for it. */
const THUMB_POINTS = 30;

interface PlanMapProps {
  plan: Plan;
}

/** The map, and under or beside it what the map shows. */
export function PlanMap({ plan }: PlanMapProps) {
  const t = useT();
  const userId = useUserId();
  const wide = useTwoPanes();
  const { day, days, choose } = usePlanDay(plan);
  const words = usePlanWords(plan, day);
  const watch = useRaceWatch(plan, day);
  const teammates = useTeammates(plan);
  const spots = useMemo(
    () => labelledSpots(plan, day, userId),
    [plan, day, userId],
  );
  const [{ spotId, point, adding }, open] = useState<{
    spotId?: string;
    point?: LatLng;
    adding?: boolean;
  }>({});
  const close = () => open({});
  const markers = usePlanMarkers(spots, teammates, point);
  const courses = watch.courses.length ? watch.courses : plan.courses;
  const spot = plan.spots.find(({ id }) => id === spotId);

  function pressMarker(id: string) {
    const mate = teammates.find((each) => markerIdOf(each) === id);
    if (mate) showToast(`${mate.name} · ${mate.age}`);
    else open({ spotId: id });
  }

  return (
    <>
      <ChoiceRow
        strip
        label={t('scouting.day')}
        options={days}
        nameOf={words.day}
        chosen={day}
        onChoose={choose}
      />
      <View style={[styles.fill, wide && styles.row]}>
        {courses.length + markers.length > 0 && (
          <View style={styles.map}>
            <RaceMap
              eventId={plan.eventId}
              courses={courses}
              markers={markers}
              runners={watch.dots}
              lightAt={watch.at}
              onPressMarker={pressMarker}
              onPress={(position, metresPerPoint) => {
                const reachKm = (THUMB_POINTS * metresPerPoint) / 1000;
                open({ point: snapToCourse(courses, position, reachKm) });
              }}
            />
          </View>
        )}
        <View style={styles.panel}>
          <PlanPanel
            plan={plan}
            day={day}
            watch={watch}
            spots={spots}
            teammates={teammates}
            onPressSpot={pressMarker}
          />
          <ToastRoom />
        </View>
      </View>
      {spot && <SpotSheet plan={plan} spot={spot} onClose={close} />}
      {point && !adding && (
        <PointSheet
          plan={plan}
          day={day}
          point={point}
          onAdd={() => open({ point, adding: true })}
          onClose={close}
        />
      )}
      {adding && (
        <AddSpotDialog
          plan={plan}
          draft={{ day, point, assigneeId: userId }}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  map: { flex: 3 },
  panel: { flex: 2 },
});
