import { useQuery } from '@tanstack/react-query';
import { fetchPhoto } from '@/services/photo-viewer/photo-service';

export const photoKey = (id: string) => ['photo', id];

export const usePhoto = (id: string) =>
  useQuery({
    queryKey: photoKey(id),
    queryFn: () => fetchPhoto(id),
    meta: { staleOn: ['photo', 'online', 'sale', 'bravo'] },
  });
