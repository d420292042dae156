import type { Photo } from '@event-photo-sales/contract';
import { http } from '@/services/http';

export const fetchPhoto = async (id: string): Promise<Photo> =>
  (await http.get<Photo>(`/photos/${id}`)).data;
