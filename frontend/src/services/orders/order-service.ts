import type { OrderDetail } from '@event-photo-sales/contract';
import { http } from '@/services/http';

export const fetchOrder = async (id: string): Promise<OrderDetail> =>
  (await http.get<OrderDetail>(`/orders/${id}`)).data;
