import type {
  FeedPage,
  MoneyItem,
  SalesOrdersQuery,
  SalesQuery,
  SalesSummary,
  SalesWeek,
  SalesWeekQuery,
} from '@event-photo-sales/contract';
import { http } from '@/services/http';

export const fetchSalesSummary = async (
  params: SalesQuery,
): Promise<SalesSummary> =>
  (await http.get<SalesSummary>('/sales', { params })).data;

export const fetchSalesWeek = async (
  params: SalesWeekQuery,
): Promise<SalesWeek> =>
  (await http.get<SalesWeek>('/sales/days', { params })).data;

export const fetchSalesOrders = async (
  params: SalesOrdersQuery,
): Promise<FeedPage<MoneyItem>> =>
  (await http.get<FeedPage<MoneyItem>>('/sales/orders', { params })).data;
