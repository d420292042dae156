import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { usePhoto } from '@/hooks/photo-viewer/photo-queries';
import type { KnownPhoto } from '@/navigation/routes';
import { space, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';
import { PhotoImage } from '@/components/common/photo-image';

interface PhotoSlideProps {
  photoId: string;
  known: KnownPhoto | undefined;
  index: number;
  position: SharedValue<number>;
  width: number;
}

/** One photo, placed by how far it is from the one in view. */
export function PhotoSlide({
  photoId,
  known,
  index,
  position,
  width,
}: PhotoSlideProps) {
  const colors = useColors();
  const { data, error } = usePhoto(photoId);
  const photo = data ?? known;
  const pitch = width + space.lg;
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pitch }],
  }));
  const missing = photo ? photo.status === 'deleted' : !!error;
  return (
    <Animated.View style={[styles.slide, place]}>
      {missing ? (
        <Icon name="image-off-outline" size={48} color={colors.outline} />
      ) : (
        photo && <PhotoImage full photo={photo} style={styles.photo} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    // Or a browser drags the image itself.
    pointerEvents: 'none',
  },
  photo: { width: '100%', height: '100%' },
});
