import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { KnownPhoto, StackRoutes } from '@/navigation/routes';

/** Opens the viewer on one of these photos, with what the caller knows of them. */
export function useOpenPhoto() {
  const navigation = useNavigation();
  return useCallback(
    (
      photoId: string,
      known: KnownPhoto[],
      gallery?: StackRoutes['Photo']['gallery'],
    ) =>
      navigation.navigate('Photo', {
        photoId,
        photoIds: known.map((photo) => photo.id),
        known,
        gallery,
      }),
    [navigation],
  );
}
