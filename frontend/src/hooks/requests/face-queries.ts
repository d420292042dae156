import type { RunnerRequest } from '@event-photo-sales/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useT } from '@/i18n/locale';
import {
  fetchFaceMatches,
  fetchFaces,
  tagFaceMatches,
} from '@/services/requests/face-service';
import { showToast } from '@/stores/toast.store';
import { REQUESTS_KEY } from './request-queries';

// Nothing about faces is kept on the phone.

export const useFaces = ({ photoId, eventId, photo }: RunnerRequest) =>
  useQuery({
    queryKey: ['faces', photoId],
    queryFn: () => fetchFaces(photoId),
    enabled: photo.status !== 'deleted',
    gcTime: 0,
    meta: { eventId, staleOn: ['photo', 'event'], store: 'never' },
  });

/** Never refreshed by itself: no photo may join the list between the look and the tap. */
export const useFaceMatches = (
  { photoId, bib }: RunnerRequest,
  faceId: string,
) =>
  useQuery({
    queryKey: ['faces', photoId, faceId, bib],
    queryFn: () => fetchFaceMatches(photoId, faceId, bib),
    staleTime: 'static',
    gcTime: 0,
    meta: { store: 'never' },
  });

export function useTagMatches({ photoId, bib }: RunnerRequest, faceId: string) {
  const t = useT();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (photoIds: string[]) =>
      tagFaceMatches(photoId, faceId, { bib, photoIds }),
    onSuccess: ({ photoIds }) => {
      showToast(t('requests.face.tagged', { count: photoIds.length, bib }));
      void client.invalidateQueries({ queryKey: REQUESTS_KEY });
    },
  });
}
