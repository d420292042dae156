import type { Photo } from '@event-photo-sales/contract';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';
import { PhotoImage } from '@/components/common/photo-image';

export const TILE_MARGIN = 2;
/** As many as fit on a tile. It counts the rest, which the viewer shows. */
const TILE_BIBS = 8;

interface PhotoTileProps {
  photo: Photo;
  /** Undefined unless photos are being selected. */
  checked?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function PhotoTile({
  photo,
  checked,
  onPress,
  onLongPress,
}: PhotoTileProps) {
  const t = useT();
  const colors = useColors();
  const { number, sold, bibs } = photo;
  const waiting = photo.status === 'processing' && t('gallery.processing');
  const label = [
    t('gallery.photo', { number }),
    bibs.length
      ? t('gallery.bibs', { count: bibs.length, bibs: bibs.join(', ') })
      : waiting,
    sold && t('gallery.sold'),
  ];
  const more = bibs.length > TILE_BIBS ? ` +${bibs.length - TILE_BIBS}` : '';
  const shown = bibs.slice(0, TILE_BIBS).join(', ') + more;
  const onScrim = { color: colors.onPhoto, backgroundColor: colors.photoScrim };
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <PhotoImage
        photo={photo}
        style={[StyleSheet.absoluteFill, checked && styles.pressed]}
      />
      <View style={styles.top}>
        {checked !== undefined && (
          <View
            style={[
              styles.check,
              { backgroundColor: checked ? colors.primary : colors.photoScrim },
            ]}
          >
            <Icon
              name={checked ? 'check' : 'circle-outline'}
              color={checked ? colors.onPrimary : colors.onPhoto}
            />
          </View>
        )}
        {sold && (
          <Text
            variant="labelMedium"
            numberOfLines={1}
            style={[
              styles.sold,
              {
                color: colors.onSecondaryContainer,
                backgroundColor: colors.secondaryContainer,
              },
            ]}
          >
            {t('gallery.sold')}
          </Text>
        )}
      </View>
      <Text variant="labelMedium" style={[styles.caption, onScrim]}>
        {[`#${number}`, shown || waiting].filter(Boolean).join(' · ')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    justifyContent: 'space-between',
    margin: TILE_MARGIN,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.6 },
  top: { flexDirection: 'row', alignItems: 'flex-start', padding: space.xs },
  check: { borderRadius: radius.pill },
  sold: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: space.xs + 2,
    paddingVertical: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: space.xs + 2, paddingVertical: 2 },
});
