import type { PhotoLinks } from '@event-photo-sales/contract';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { PhotoImage } from '@/components/common/photo-image';

const MAX_TILES = 12;
const GUTTER = space.xs / 2;

/** Few enough rows that the amounts show without scrolling. */
function columnsFor(count: number, wide: boolean): number {
  if (wide) return Math.min(count, 6);
  return count === 5 || count === 6 ? 3 : Math.min(count, 4);
}

interface OrderPhotosProps {
  photos: PhotoLinks[];
  /** More than `photos` holds while the order is loading: the rest keep their places. */
  count: number;
  onOpen: (photoId: string) => void;
}

/** An order's photos. In a long pack the last tile stands for the rest, which the viewer pages through. */
export function OrderPhotos({ photos, count, onOpen }: OrderPhotosProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const wide = useTwoPanes();
  const columns = columnsFor(count, wide);
  const alone = count === 1;
  const cell = [styles.cell, { width: `${100 / columns}%` as const }];
  const tiles = Array.from(
    { length: Math.min(count, MAX_TILES) },
    (_, index) => photos[index],
  );
  return (
    <View style={styles.grid}>
      {tiles.map((photo, index) => (
        <View key={index} style={cell}>
          <Pressable
            role="button"
            aria-label={t('order.openPhoto', {
              position: index + 1,
              total: count,
            })}
            disabled={!photo}
            onPress={() => photo && onOpen(photo.id)}
            style={({ pressed }) => [
              styles.tile,
              alone && (wide ? styles.aloneWide : styles.alone),
              { backgroundColor: colors.surfaceVariant },
              pressed && styles.pressed,
            ]}
          >
            {photo && (
              <PhotoImage
                photo={photo}
                blurRadius={alone ? 15 : 0}
                style={styles.fill}
              />
            )}
            {photo && alone && (
              <PhotoImage full photo={photo} style={StyleSheet.absoluteFill} />
            )}
            {count > MAX_TILES && index === MAX_TILES - 1 && (
              <View
                style={[styles.rest, { backgroundColor: colors.photoScrim }]}
              >
                <Text variant="titleMedium" style={{ color: colors.onPhoto }}>
                  +{format.count(count - index)}
                </Text>
              </View>
            )}
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GUTTER },
  cell: { padding: GUTTER },
  tile: { aspectRatio: 1, borderRadius: radius.tile, overflow: 'hidden' },
  // A lone photo shows whole, over a blur of itself.
  alone: { aspectRatio: 3 / 2 },
  aloneWide: { aspectRatio: 2 },
  fill: { flex: 1 },
  pressed: { opacity: 0.7 },
  rest: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
