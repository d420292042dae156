import type {
  FeedQuery,
  TodayFeedPage,
  TodayQuery,
  TodayView,
} from '@event-photo-sales/contract';
import { http } from '@/services/http';

export const fetchDay = async (query: TodayQuery): Promise<TodayView> =>
  (await http.get<TodayView>('/today', { params: { ...query, fold: true } }))
    .data;

export const fetchFeedPage = async (query: FeedQuery): Promise<TodayFeedPage> =>
  (
    await http.get<TodayFeedPage>('/today/feed', {
      params: { ...query, fold: true },
    })
  ).data;
