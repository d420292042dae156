import type { Day, Plan } from '@event-photo-sales/contract';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import type { RaceWatch } from '@/hooks/scouting/use-race-watch';
import type { Teammate } from '@/hooks/scouting/use-teammates';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import type { LabelledSpot } from '@/utils/scouting/plan-markers';
import { Card } from '@/components/common/card';
import { Notice } from '@/components/common/notice';
import { QuietText } from '@/components/common/quiet-text';
import { RaceWatchCard } from './race-watch-card';
import { SharingCard } from './sharing-card';
import { SpotSummary } from './spot-summary';
import { StopDot } from './stop-dot';

interface PlanPanelProps {
  plan: Plan;
  day: Day;
  watch: RaceWatch;
  spots: LabelledSpot[];
  teammates: Teammate[];
  onPressSpot: (id: string) => void;
}

export function PlanPanel({
  plan,
  day,
  watch,
  spots,
  teammates,
  onPressSpot,
}: PlanPanelProps) {
  const t = useT();
  const words = usePlanWords(plan, day);
  const hasCourse = plan.courses.length > 0;
  return (
    <FlatList
      data={spots}
      keyExtractor={({ spot }) => spot.id}
      windowSize={5}
      contentContainerStyle={[styles.list, styles.stack]}
      ListHeaderComponent={
        <View style={styles.stack}>
          {hasCourse ? (
            <RaceWatchCard plan={plan} day={day} watch={watch} />
          ) : (
            <Notice
              icon="map-outline"
              title={t('scouting.noCourse')}
              hint={t('scouting.noCourseHint')}
            />
          )}
          <SharingCard plan={plan} teammates={teammates} />
          {(hasCourse || spots.length > 0) && (
            <View>
              <Text role="heading" variant="titleMedium">
                {t('scouting.spots', { count: spots.length })}
              </Text>
              {hasCourse && <QuietText>{t('scouting.tapHint')}</QuietText>}
            </View>
          )}
        </View>
      }
      renderItem={({ item: { spot, label, isMine } }) => (
        <Card>
          <SpotSummary
            plan={plan}
            spot={spot}
            leading={<StopDot label={label} filled={isMine} />}
            owner={isMine ? undefined : words.person(spot.assigneeId)}
            onPress={() => onPressSpot(spot.id)}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingVertical: space.sm },
  stack: { gap: space.sm },
});
