import type {
  DeletionOutcome,
  GalleryPage,
  GalleryQuery,
  Photo,
} from '@event-photo-sales/contract';
import { http } from './http';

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
  bibs: number[],
): Promise<Photo> =>
  (await http.put<Photo>(`/photos/${photoId}/bibs`, { bibs })).data;
