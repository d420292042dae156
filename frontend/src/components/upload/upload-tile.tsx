import { StyleSheet, View } from 'react-native';
import type { UploadItem } from '@/services/upload/upload-item';
import { radius, useColors } from '@/styles/theme';
import { Icon, type IconName } from '@/components/common/icon';
import { PhotoImage } from '@/components/common/photo-image';
import { ShelfImage } from './shelf-image';

interface UploadTileProps {
  item: UploadItem;
  /** The thumbnail of the JPEG to be sent, once there is one. */
  preview?: string;
}

const ICONS: Partial<Record<UploadItem['state'], IconName>> = {
  done: 'cloud-check-outline',
  duplicate: 'cloud-check-outline',
  failed: 'image-broken-variant',
};

export function UploadTile({ item, preview }: UploadTileProps) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      {item.photo ? (
        <PhotoImage
          photo={item.photo}
          contentFit="contain"
          style={styles.image}
        />
      ) : preview ? (
        <ShelfImage file={preview} style={styles.image} />
      ) : (
        <Icon
          name={ICONS[item.state] ?? 'image-outline'}
          size={28}
          color={colors.onSurfaceVariant}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 96,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card / 2,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
});
