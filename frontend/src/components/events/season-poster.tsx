import { addEarnings, type SeasonRace } from '@event-photo-sales/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { space, useColors } from '@/styles/theme';
import { NetFigure } from './net-figure';
import { StatRow } from './stat-row';

interface SeasonPosterProps {
  title: string;
  /** At least one. */
  races: SeasonRace[];
  currency: string;
}

export function SeasonPoster({ title, races, currency }: SeasonPosterProps) {
  const t = useT();
  const colors = useColors();
  const total = addEarnings(races, currency);
  const best = races.reduce((a, b) => (Number(b.net) > Number(a.net) ? b : a));
  return (
    <LinearGradient
      colors={colors.heroGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.poster}
    >
      <Text variant="headlineMedium" style={{ color: colors.onHero }}>
        {title}
      </Text>
      <NetFigure onHero earnings={total} currency={currency} />
      <StatRow
        onHero
        stats={[
          { unit: 'events.stat.races', count: races.length },
          { unit: 'events.stat.sales', count: total.salesCount },
          { unit: 'events.stat.photosSold', count: total.photosSold },
        ]}
      />
      {Number(best.net) > 0 && (
        <Text variant="titleMedium" style={{ color: colors.onHero }}>
          {t('events.season.best', { name: best.name })}
        </Text>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  poster: {
    minHeight: 350,
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.lg,
  },
});
