import {
  type BibChanges,
  type GalleryPage,
  MINUTE_MS,
  type Photo,
  type PhotoFilter,
} from '@event-photo-sales/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useT } from '@/i18n/locale';
import {
  deletePhotos,
  fetchGalleryPage,
  saveBibs,
} from '@/services/gallery/gallery-service';
import { showToast } from '@/stores/toast.store';
import { describeDeletion } from '@/utils/gallery/describe-deletion';
import { EVENTS_KEY } from '@/hooks/events/event-queries';
import { photoKey } from '@/hooks/photo-viewer/photo-queries';

const galleryKey = (eventId: string) => ['gallery', eventId];

export const useGallery = (
  eventId: string,
  filter: PhotoFilter,
  search?: number,
) =>
  useInfiniteQuery({
    queryKey: [...galleryKey(eventId), { filter, search }],
    queryFn: ({ pageParam }) =>
      fetchGalleryPage(eventId, {
        filter,
        search,
        cursor: pageParam ?? undefined,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.photos),
    ...(search !== undefined && { gcTime: 5 * MINUTE_MS }),
    meta: {
      eventId,
      staleOn:
        filter === 'applauded'
          ? ['photo', 'online', 'sale', 'bravo']
          : ['photo', 'online', 'sale'],
    },
  });

/** Shows a saved change in every view of the grid at once, then reads them again. */
function useGalleryEdit(eventId: string) {
  const client = useQueryClient();
  const views = { queryKey: galleryKey(eventId) };
  return (edit: (photos: Photo[]) => Photo[]) => {
    client.setQueriesData<InfiniteData<GalleryPage>>(
      views,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            photos: edit(page.photos),
          })),
        },
    );
    void client.invalidateQueries(views);
  };
}

/** Says what went and what stayed. */
export function useDeletePhotos(eventId: string) {
  const t = useT();
  const client = useQueryClient();
  const editGallery = useGalleryEdit(eventId);
  return useMutation({
    mutationFn: (photoIds: string[]) => deletePhotos(eventId, photoIds),
    onSuccess: (outcome, photoIds) => {
      showToast(describeDeletion(outcome, t));
      editGallery((photos) =>
        photos.filter((photo) => !outcome.deleted.includes(photo.id)),
      );
      for (const queryKey of [EVENTS_KEY, ...photoIds.map(photoKey)])
        void client.invalidateQueries({ queryKey });
    },
  });
}

export function useCorrectBibs({ id, eventId }: Photo) {
  const client = useQueryClient();
  const editGallery = useGalleryEdit(eventId);
  return useMutation({
    mutationFn: (changes: BibChanges) => saveBibs(id, changes),
    onSuccess: async (saved) => {
      await client.cancelQueries({ queryKey: photoKey(id) });
      client.setQueryData(photoKey(id), saved);
      editGallery((photos) =>
        photos.map((photo) => (photo.id === id ? saved : photo)),
      );
    },
    // The dialog shows it, above the keyboard.
    onError: () => undefined,
  });
}
