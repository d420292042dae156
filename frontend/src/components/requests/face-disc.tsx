import type { Box, Photo } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/styles/theme';
import { PhotoImage } from '@/components/common/photo-image';

const SIZE = 52;
/** How much of the disc the face fills. */
const FILL = 0.7;

interface FaceDiscProps {
  photo: Photo;
  box: Box;
}

/** A face, enlarged out of its photo. */
export function FaceDisc({ photo, box }: FaceDiscProps) {
  const backgroundColor = useColors().surfaceVariant;
  const scale =
    (SIZE * FILL) /
    Math.max(box.width * photo.width, box.height * photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      <PhotoImage
        full
        photo={photo}
        style={{
          position: 'absolute',
          width,
          height,
          left: SIZE / 2 - (box.x + box.width / 2) * width,
          top: SIZE / 2 - (box.y + box.height / 2) * height,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    overflow: 'hidden',
  },
});
