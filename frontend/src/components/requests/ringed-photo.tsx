import type { Box, Photo } from '@event-photo-sales/contract';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/styles/theme';
import { PhotoImage } from '@/components/common/photo-image';

/** A ring stands clear of its face by this much of the face's size. */
const MARGIN = 0.25;

const percent = (fraction: number) => `${fraction * 100}%` as const;

interface RingedPhotoProps {
  photo: Photo;
  full?: boolean;
  rings: { box: Box; onPress?: () => void }[];
}

/** The whole photo inside a square parent, with a ring around each face. */
export function RingedPhoto({ photo, full, rings }: RingedPhotoProps) {
  const colors = useColors();
  const edge = Math.max(photo.width, photo.height);
  return (
    <>
      <PhotoImage
        photo={photo}
        blurRadius={30}
        style={StyleSheet.absoluteFill}
      />
      <View
        aria-hidden
        style={{
          width: percent(photo.width / edge),
          aspectRatio: photo.width / photo.height,
        }}
      >
        <PhotoImage photo={photo} full={full} style={StyleSheet.absoluteFill} />
        {rings.map(({ box, onPress }, index) => (
          <Pressable
            key={index}
            testID="face-ring"
            tabIndex={-1}
            onPress={onPress}
            style={[
              styles.ring,
              {
                pointerEvents: onPress ? 'auto' : 'none',
                borderColor: colors.onPhoto,
                boxShadow: colors.floatingShadow,
                left: percent(box.x - box.width * MARGIN),
                top: percent(box.y - box.height * MARGIN),
                width: percent(box.width * (1 + 2 * MARGIN)),
                height: percent(box.height * (1 + 2 * MARGIN)),
              },
            ]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 2, borderRadius: radius.pill },
});
