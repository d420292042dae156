import type { ApplaudedPhoto } from '@event-photo-sales/contract';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useOpenPhoto } from '@/hooks/use-open-photo';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Bone } from '@/components/common/bone';
import { Icon } from '@/components/common/icon';
import { PhotoImage } from '@/components/common/photo-image';
import { QuietText } from '@/components/common/quiet-text';
import { SectionTitle } from '@/components/common/section-title';

const TILE = 96;
const GAP_PERCENT = 2;
const FIVE_ACROSS_FROM = 950;
const SKELETON_TILES = [0, 1, 2, 3];

interface ApplauseStripProps {
  /** Undefined while loading. */
  photos: ApplaudedPhoto[] | undefined;
  isToday: boolean;
}

/** The day's most applauded photos. It keeps its height when empty, so that a first bravo moves nothing. */
export function ApplauseStrip({ photos, isToday }: ApplauseStripProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const wide = useTwoPanes();
  const openPhoto = useOpenPhoto();
  const columns = useWindowDimensions().width < FIVE_ACROSS_FROM ? 3 : 5;
  // A hair under their share, so that rounding never wraps the last of a row.
  const width =
    `${(100 + GAP_PERCENT) / columns - GAP_PERCENT - 0.05}%` as const;
  const shape = [styles.tile, wide ? { width } : styles.stripTile];

  const tiles =
    photos?.map((photo) => (
      <Pressable
        key={photo.id}
        role="button"
        testID="applauded-photo"
        aria-label={t('today.applause.onPhoto', {
          count: photo.count,
          number: photo.number,
        })}
        onPress={() => openPhoto(photo.id, photos)}
        style={({ pressed }) => [shape, pressed && styles.pressed]}
      >
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
        <View style={[styles.count, { backgroundColor: colors.photoScrim }]}>
          <Icon name="hand-clap" size={14} color={colors.onPhoto} />
          <Text
            variant="labelMedium"
            style={[styles.bold, { color: colors.onPhoto }]}
          >
            {format.count(photo.count)}
          </Text>
        </View>
      </Pressable>
    )) ?? SKELETON_TILES.map((index) => <Bone key={index} style={shape} />);

  return (
    <View style={styles.section}>
      <SectionTitle>
        {t(isToday ? 'today.applause.today' : 'today.applause.day')}
      </SectionTitle>
      {tiles.length === 0 ? (
        <View style={[styles.none, { borderColor: colors.outlineVariant }]}>
          <Icon name="hand-clap" size={28} color={colors.applause} />
          <QuietText style={styles.hint}>
            {t(isToday ? 'today.applause.none' : 'today.applause.noneThatDay')}
          </QuietText>
        </View>
      ) : wide ? (
        <View style={styles.grid}>{tiles}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.bleed}
          contentContainerStyle={styles.strip}
        >
          {tiles}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.md },
  bleed: { marginHorizontal: -space.md },
  strip: { gap: space.sm, paddingHorizontal: space.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: `${GAP_PERCENT}%`,
    rowGap: space.sm,
  },
  tile: {
    aspectRatio: 1,
    borderRadius: radius.tile,
    overflow: 'hidden',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
  },
  stripTile: { width: TILE },
  pressed: { opacity: 0.7 },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    margin: space.xs,
    paddingVertical: 2,
    paddingHorizontal: 7,
    borderRadius: radius.pill,
  },
  bold: { fontWeight: '700' },
  none: {
    minHeight: TILE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  hint: { flex: 1 },
});
