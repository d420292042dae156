import type { PhotoLinks } from '@event-photo-sales/contract';
import { Image, type ImageProps } from 'expo-image';
import { onAccountWipe } from '@/services/account-storage';
import { apiUrl } from '@/services/api-address';
import { useColors } from '@/styles/theme';

interface PhotoImageProps extends Omit<ImageProps, 'source'> {
  photo: PhotoLinks;
  /** The whole photo, not its cropped thumbnail. */
  full?: boolean;
}

onAccountWipe(() =>
  Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
);

// Cached by path, so that a photo outlives the signature of its link.
const sourceOf = (link: string) => ({
  uri: apiUrl(link),
  cacheKey: link.split('?')[0],
});

export function PhotoImage({ photo, full, style, ...props }: PhotoImageProps) {
  const colors = useColors();
  return (
    <Image
      source={sourceOf(full ? photo.url : photo.thumbnailUrl)}
      placeholder={full ? sourceOf(photo.thumbnailUrl) : undefined}
      placeholderContentFit="contain"
      contentFit={full ? 'contain' : 'cover'}
      recyclingKey={photo.id}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      style={[!full && { backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
