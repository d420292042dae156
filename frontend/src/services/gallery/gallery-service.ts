import type {
  BibChanges,
  DeletionOutcome,
  GalleryPage,
  GalleryQuery,
  Photo,
} from '@event-photo-sales/contract';
import { http } from '@/services/http';

export const fetchGalleryPage = async (
  eventId: string,
  params: GalleryQuery,
): Promise<GalleryPage> =>
  (await http.get<GalleryPage>(`/events/${eventId}/photos`, { params })).data;

export const deletePhotos = async (
  eventId: string,
  photoIds: string[],
): Promise<DeletionOutcome> =>
  (
    await http.post<DeletionOutcome>(`/events/${eventId}/photos/delete`, {
      photoIds,
    })
  ).data;

export const saveBibs = async (
  photoId: string,
  changes: BibChanges,
): Promise<Photo> =>
  (await http.patch<Photo>(`/photos/${photoId}/bibs`, changes)).data;
