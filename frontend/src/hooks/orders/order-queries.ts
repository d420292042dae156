import { useQuery } from '@tanstack/react-query';
import { fetchOrder } from '@/services/orders/order-service';

export const useOrder = (id: string) =>
  useQuery({
    queryKey: ['order-detail', id],
    queryFn: () => fetchOrder(id),
    meta: { staleOn: ['refund', 'request'] },
  });
