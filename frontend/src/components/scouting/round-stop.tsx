import type { Plan, Spot } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { LegNote } from './leg-note';
import { SpotSummary } from './spot-summary';
import { StopDot } from './stop-dot';

interface RoundStopProps {
  plan: Plan;
  spot: Spot;
  number: number;
  onPress: () => void;
}

/** A numbered dot on the rail, its spot, and the way to the next. */
export function RoundStop({ plan, spot, number, onPress }: RoundStopProps) {
  const colors = useColors();
  const leg = plan.legs.find(({ fromSpotId }) => fromSpotId === spot.id);
  return (
    <View role="listitem" style={styles.stop}>
      <View style={styles.rail}>
        <StopDot filled label={String(number)} />
        {leg && (
          <View style={[styles.line, { backgroundColor: colors.primary }]} />
        )}
      </View>
      <View style={styles.body}>
        <Card>
          <SpotSummary plan={plan} spot={spot} onPress={onPress} />
        </Card>
        {leg && <LegNote plan={plan} day={spot.day} leg={leg} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  body: { flex: 1 },
});
