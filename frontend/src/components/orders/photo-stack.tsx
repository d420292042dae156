import type { PhotoLinks } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';
import { PhotoImage } from '@/components/common/photo-image';

export const TILE = 52;
const PEEK = 11;
const SHRINK = 4;
export const STACK_WIDTH = TILE + 2 * PEEK;

interface PhotoStackProps {
  photos: PhotoLinks[];
}

/** Up to three thumbnails, each peeking from behind the one before. */
export function PhotoStack({ photos }: PhotoStackProps) {
  const colors = useColors();
  if (!photos.length)
    return (
      <View style={[styles.blank, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="image-multiple-outline" color={colors.onSurfaceVariant} />
      </View>
    );
  return photos
    .slice(0, 3)
    .map((photo, depth) => (
      // Keyed by depth, so that a recycled row keeps its image views.
      <View
        key={depth}
        style={[
          styles.tile,
          {
            left: depth * (PEEK + SHRINK),
            top: (depth * SHRINK) / 2,
            width: TILE - depth * SHRINK,
            height: TILE - depth * SHRINK,
            boxShadow: `1.5px 0 0 ${colors.surface}`,
          },
        ]}
      >
        <PhotoImage photo={photo} style={styles.photo} />
      </View>
    ))
    .reverse();
}

const styles = StyleSheet.create({
  blank: {
    width: TILE,
    height: TILE,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { position: 'absolute', borderRadius: radius.tile },
  photo: { flex: 1, borderRadius: radius.tile },
});
