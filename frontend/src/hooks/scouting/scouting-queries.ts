import {
  MINUTE_MS,
  type PlanEdit,
  toInstant,
  withEdits,
} from '@event-photo-sales/contract';
import {
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useT } from '@/i18n/locale';
import { reportError } from '@/services/error-reporter';
import { queueEdit } from '@/services/scouting/edit-queue';
import {
  fetchPlan,
  fetchRunnerPositions,
  fetchTeamLocations,
  planKey,
} from '@/services/scouting/scouting-service';
import { usePendingEdits } from '@/stores/scouting/scouting.store';
import { useIsDemo, useSession } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';
import { useNextEventIds } from '@/hooks/events/event-queries';

const REPORTS_EVERY_MS = 2 * MINUTE_MS;
const PLANS_AHEAD = 3;

export const useUserId = (): string =>
  useSession((state) => state.session?.user.id ?? '');

const planQuery = (eventId: string) =>
  queryOptions({
    queryKey: planKey(eventId),
    queryFn: () => fetchPlan(eventId),
    meta: { staleOn: ['plan', 'event', 'account'], eventId, store: 'first' },
  });

/** Stores the next races' plans, so that they open on a hillside even if they never were before. */
export function usePlansPrefetch(): void {
  const client = useQueryClient();
  const eventIds = useNextEventIds(PLANS_AHEAD);
  useEffect(() => {
    for (const id of eventIds ?? []) void client.prefetchQuery(planQuery(id));
  }, [client, eventIds]);
}

/** The server's plan, with the edits that it has yet to receive. */
export function usePlan(eventId: string) {
  const { data, error, refetch, dataUpdatedAt } = useQuery(planQuery(eventId));
  const pending = usePendingEdits((state) => state.edits);
  const edited = useMemo(() => {
    const edits = pending.flatMap((item) =>
      item.eventId === eventId ? [item.edit] : [],
    );
    return { data: data && withEdits(data, edits), unsent: edits.length };
  }, [data, pending, eventId]);
  return { ...edited, error, refetch, dataUpdatedAt };
}

/** For writes that do not wait for the server. The function says "Not available in demo" and returns true there. */
export function useDemoRefusal(): () => boolean {
  const t = useT();
  const isDemo = useIsDemo();
  return () => {
    if (isDemo) showToast(t('common.failure.demo_read_only'));
    return isDemo;
  };
}

/** The function resolves to whether the edit was stored. */
export function useEditPlan(eventId: string) {
  const t = useT();
  const userId = useUserId();
  const refuseDemo = useDemoRefusal();
  return async (edit: PlanEdit): Promise<boolean> => {
    if (refuseDemo()) return false;
    try {
      await queueEdit(userId, eventId, edit);
      return true;
    } catch (error) {
      reportError(error, 'Storing a plan edit');
      showToast(t('scouting.edits.notStored'));
      return false;
    }
  };
}

export const useTeamLocations = (eventId: string, enabled: boolean) =>
  useQuery({
    queryKey: ['locations', eventId],
    queryFn: () => fetchTeamLocations(eventId),
    enabled,
    // A sign-out or the race's end takes a position away without a live event.
    refetchInterval: MINUTE_MS,
    meta: { staleOn: ['location'], eventId, store: 'never' },
  });

export function useRunnerPositions(
  eventId: string,
  at: number,
  enabled: boolean,
) {
  const instant = toInstant(
    Math.ceil(at / REPORTS_EVERY_MS) * REPORTS_EVERY_MS,
  );
  return useQuery({
    queryKey: ['runner-positions', eventId, instant],
    queryFn: () => fetchRunnerPositions(eventId, instant),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { store: 'never' },
  });
}
