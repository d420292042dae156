import type {
  RequestDecision,
  RequestDetail,
  RequestPage,
  RunnerRequest,
} from '@event-photo-sales/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useT } from '@/i18n/locale';
import {
  fetchPendingRequests,
  fetchRequest,
  isLate,
  sendDecision,
} from '@/services/requests/request-service';
import type { LiveTopic } from '@/services/query-cache';
import { showFailure, showToast } from '@/stores/toast.store';
import { describeDecision } from '@/utils/requests/request-words';

export const REQUESTS_KEY = ['requests'];
const PENDING_KEY = [...REQUESTS_KEY, 'pending'];
const detailKey = (id: string) => [...REQUESTS_KEY, 'detail', id];

type Pages = InfiniteData<RequestPage>;

// An order or a refund that moves a clue comes as `request`, and a start list as `event`.
const CLUE_TOPICS: LiveTopic[] = ['request', 'event'];

// The tab's badge keeps this mounted, so it does not follow every sale and photo.
const PENDING = {
  queryKey: PENDING_KEY,
  queryFn: ({ pageParam }: { pageParam: string | null }) =>
    fetchPendingRequests(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page: RequestPage) => page.nextCursor,
  meta: { staleOn: CLUE_TOPICS },
};

const requestsOf = ({ pages }: Pages) => pages.flatMap((page) => page.requests);
const countOf = ({ pages }: Pages) => pages[0]?.pendingCount;

export const usePendingRequests = () =>
  useInfiniteQuery({ ...PENDING, select: requestsOf });

export const usePendingRequestCount = (): number =>
  useInfiniteQuery({ ...PENDING, select: countOf }).data ?? 0;

export const useRequest = (id: string, eventId?: string) =>
  useQuery({
    queryKey: detailKey(id),
    queryFn: () => fetchRequest(id),
    meta: { eventId, staleOn: [...CLUE_TOPICS, 'photo', 'online'] },
  });

function without(id: string, data: Pages): Pages {
  const gone = requestsOf(data).filter((request) => request.id === id).length;
  return {
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      requests: page.requests.filter((request) => request.id !== id),
      pendingCount: page.pendingCount - gone,
    })),
  };
}

/** Sent at once or not at all. Whoever decided first, the request then leaves the list and `onHandled` is called. */
export function useDecision({ id }: RunnerRequest, onHandled?: () => void) {
  const t = useT();
  const client = useQueryClient();
  const leaveList = async () => {
    await client.cancelQueries({ queryKey: REQUESTS_KEY });
    client.setQueryData<Pages>(
      PENDING_KEY,
      (data) => data && without(id, data),
    );
  };
  const mutation = useMutation({
    mutationFn: (decision: RequestDecision) => sendDecision(id, decision),
    onSuccess: async (decided, decision) => {
      const words = describeDecision(decided, t);
      showToast(
        decided.state === decision
          ? words
          : `${t('requests.earlier')} ${words}`,
      );
      await leaveList();
      client.setQueryData<RequestDetail>(
        detailKey(id),
        (detail) => detail && { ...detail, ...decided },
      );
    },
    onError: async (error) => {
      showFailure(error);
      if (isLate(error)) await leaveList();
    },
    onSettled: () => void client.invalidateQueries({ queryKey: REQUESTS_KEY }),
  });
  return {
    /** The one on its way. */
    sending: mutation.isPending ? mutation.variables : undefined,
    // Given here, the callback is dropped if the user has moved on to another request.
    decide: (decision: RequestDecision) =>
      mutation.mutate(decision, {
        onSettled: (decided, error) => {
          if (decided || isLate(error)) onHandled?.();
        },
      }),
  };
}
