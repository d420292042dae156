import type { TodayView } from '@event-photo-sales/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Arrivals } from '@/hooks/today/use-arrivals';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Bone } from '@/components/common/bone';
import { DayChart } from './day-chart';
import { HeroCounts } from './hero-counts';
import { HeroSummary, HeroSummarySkeleton } from './hero-summary';

const HEIGHT = { narrow: 315, wide: 360 };
/** What the card's text adds to its height at twice the size. */
const TEXT_GROWTH = 200;

interface HeroCardProps {
  /** Undefined while loading. */
  day: TodayView | undefined;
  isToday: boolean;
  arrivals: Arrivals;
  onOpenBreakdown: () => void;
}

/** Its height is set, and the chart takes what the text leaves: loading it or a longer line moves nothing below. */
export function HeroCard({
  day,
  isToday,
  arrivals,
  onOpenBreakdown,
}: HeroCardProps) {
  const t = useT();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const minHeight =
    HEIGHT[useTwoPanes() ? 'wide' : 'narrow'] + TEXT_GROWTH * (fontScale - 1);
  return (
    <LinearGradient
      colors={colors.heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, { minHeight }]}
    >
      {day ? (
        <DayChart
          day={day}
          isToday={isToday}
          onPress={onOpenBreakdown}
          summary={
            <HeroSummary
              day={day}
              isToday={isToday}
              sale={arrivals.sale}
              onPress={onOpenBreakdown}
            />
          }
        />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.grow}
        >
          <HeroSummarySkeleton />
          <Bone color={colors.heroChip} style={[styles.grow, styles.chart]} />
        </View>
      )}
      <HeroCounts day={day} bravoId={arrivals.bravo?.id} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    paddingBottom: 0,
    borderRadius: radius.hero,
  },
  grow: { flexGrow: 1 },
  chart: { marginVertical: space.sm, borderRadius: radius.card },
});
