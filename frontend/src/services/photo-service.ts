import type { Photo } from '@event-photo-sales/contract';
import { http } from './http';

export const fetchPhoto = async (id: string): Promise<Photo> =>
  (await http.get<Photo>(`/photos/${id}`)).data;
