import {
  bestMoment,
  type Day,
  type LatLng,
  type Leg,
  type Pass,
  type Plan,
  streetPhotoAt,
} from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useT } from '@/i18n/locale';
import { openLink } from '@/services/open-link';
import { showFailure } from '@/stores/toast.store';
import { radius, space, useColors } from '@/styles/theme';
import { directionLinks } from '@/utils/scouting/directions';
import { PhotoImage } from '@/components/common/photo-image';
import { PillButton } from '@/components/common/pill-button';
import { QuietText } from '@/components/common/quiet-text';
import { LightBadge } from './light-badge';
import { PassList } from './pass-list';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const APPS = ['apple', 'waze', 'google'] as const;

interface PlaceFactsProps {
  plan: Plan;
  day: Day;
  point: LatLng;
  passes: Pass[];
  mode?: Leg['mode'];
}

/** When runners pass a place, when to shoot, what it looks like and how to get there. */
export function PlaceFacts({
  plan,
  day,
  point,
  passes,
  mode = 'drive',
}: PlaceFactsProps) {
  const t = useT();
  const colors = useColors();
  const words = usePlanWords(plan, day);
  const best = bestMoment(passes, point);
  const photo = streetPhotoAt(plan.streetPhotos, point);
  const links = directionLinks(point, mode);
  return (
    <>
      <PassList plan={plan} day={day} passes={passes} limit={30} />
      {best && (
        <View style={[styles.best, { backgroundColor: colors.background }]}>
          <View style={styles.row}>
            <Text variant="titleMedium">
              {t('scouting.bestMoment', { time: words.time(best.at) })}
            </Text>
            <LightBadge light={best.light} />
          </View>
          <QuietText>
            {best.sun.altitude < 0
              ? t('scouting.sunDown')
              : t('scouting.sun', {
                  degrees: Math.round(best.sun.altitude),
                  side: t(
                    `scouting.compass.${COMPASS[Math.round(best.sun.azimuth / 45) % 8]!}`,
                  ),
                })}
          </QuietText>
        </View>
      )}
      {photo && (
        <PhotoImage
          full
          photo={photo}
          contentFit="cover"
          accessibilityLabel={t('scouting.streetPhoto')}
          style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
        />
      )}
      <QuietText>{t('scouting.directions.title')}</QuietText>
      <View style={styles.row}>
        {APPS.map((app) => (
          <PillButton
            key={app}
            compact
            mode="outlined"
            style={styles.app}
            onPress={() => openLink(links[app]).catch(showFailure)}
          >
            {t(`scouting.directions.${app}`)}
          </PillButton>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  best: { padding: space.sm, borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  photo: { aspectRatio: 16 / 9, borderRadius: radius.tile },
  app: { flexGrow: 1 },
});
