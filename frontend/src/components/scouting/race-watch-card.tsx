import {
  type Day,
  lightOf,
  MINUTE_MS,
  type Plan,
  sunAt,
} from '@event-photo-sales/contract';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import type { RaceWatch } from '@/hooks/scouting/use-race-watch';
import { useT } from '@/i18n/locale';
import { figures, space, TOUCH_TARGET, useColors } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { ChoiceChip } from '@/components/common/choice-chip';
import { QuietText } from '@/components/common/quiet-text';
import { RoundButton } from '@/components/common/round-button';
import { LightBadge } from './light-badge';

const STEP_MS = 15 * MINUTE_MS;

interface RaceWatchCardProps {
  plan: Plan;
  day: Day;
  watch: RaceWatch;
}

export function RaceWatchCard({ plan, day, watch }: RaceWatchCardProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const words = usePlanWords(plan, day);
  const { span, at, courses, dots, reported } = watch;
  if (!span) return <QuietText>{t('scouting.watch.restDay')}</QuietText>;
  const choose = (time: number) =>
    watch.choose(Math.max(span.from, Math.min(span.to, time)));
  const step = (icon: string, label: 'earlier' | 'later', by: number) => (
    <RoundButton
      icon={icon}
      accessibilityLabel={t(`scouting.watch.${label}`)}
      onPress={() => choose(at + by)}
    />
  );
  const estimated = dots.length - reported;
  const sources = [
    reported && t('scouting.watch.reported', { count: reported }),
    estimated && t('scouting.watch.estimated', { count: estimated }),
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.head]}>
        <Text variant="titleLarge" style={figures}>
          {words.time(at)}
        </Text>
        <LightBadge
          light={lightOf(sunAt(at, ...courses[0]!.polyline[0]!).altitude)}
        />
        {watch.isUnderWay && (
          <View style={styles.now}>
            <ChoiceChip
              label={t('scouting.watch.now')}
              selected={watch.isNow}
              onPress={() => watch.choose(undefined)}
            />
          </View>
        )}
      </View>
      <View style={[styles.row, styles.controls]}>
        {step('rewind-15', 'earlier', -STEP_MS)}
        {/* In minutes from the start: an iPhone's slider holds only a float. */}
        <Slider
          accessibilityLabel={t('scouting.watch.time')}
          accessibilityValue={{ text: words.time(at) }}
          maximumValue={(span.to - span.from) / MINUTE_MS}
          step={1}
          value={Math.round((at - span.from) / MINUTE_MS)}
          onValueChange={(minutes) => choose(span.from + minutes * MINUTE_MS)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        {step('fast-forward-15', 'later', STEP_MS)}
      </View>
      <QuietText variant="bodySmall">
        {sources.join(' · ') || t('scouting.watch.noRunners')}
      </QuietText>
      {courses.map((course) => (
        <QuietText key={course.id} variant="bodySmall">
          {[
            course.name,
            t('scouting.kmLong', { km: format.count(course.lengthKm) }),
            t('scouting.watch.start', { time: words.time(course.startTime) }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </QuietText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  head: { flexWrap: 'wrap', columnGap: space.sm },
  now: { marginLeft: 'auto', marginVertical: -space.xs },
  controls: { marginHorizontal: -space.sm },
  slider: { flex: 1, height: TOUCH_TARGET },
});
