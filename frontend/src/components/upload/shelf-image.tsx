import { Image, type ImageProps } from 'expo-image';
import { useShelfUri } from '@/hooks/upload/upload-queries';

interface ShelfImageProps extends Omit<ImageProps, 'source'> {
  file: string;
}

/** Whole, never cut to fit, and in no cache. */
export function ShelfImage({ file, ...props }: ShelfImageProps) {
  const uri = useShelfUri(file);
  return (
    <Image
      source={uri ? { uri } : null}
      contentFit="contain"
      cachePolicy="none"
      recyclingKey={file}
      accessibilityLabel=""
      {...props}
    />
  );
}
