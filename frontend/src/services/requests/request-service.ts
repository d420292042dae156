import type {
  RequestDecision,
  RequestDetail,
  RequestPage,
  RunnerRequest,
} from '@event-photo-sales/contract';
import { reported } from '@/services/error-reporter';
import { toFailure } from '@/services/failure';
import { http } from '@/services/http';

const ACTIONS = { approved: 'approve', rejected: 'reject' };

export const fetchPendingRequests = async (
  cursor?: string,
): Promise<RequestPage> =>
  (await http.get<RequestPage>('/requests', { params: { cursor } })).data;

export const fetchRequest = async (id: string): Promise<RequestDetail> =>
  (await http.get<RequestDetail>(`/requests/${id}`)).data;

export const isLate = (error: unknown): boolean =>
  toFailure(error).code === 'already_handled';

/** If this phone had decided already, and the reply was lost, that decision is returned. */
export async function sendDecision(
  id: string,
  decision: RequestDecision,
): Promise<RunnerRequest> {
  try {
    const path = `/requests/${id}/${ACTIONS[decision]}`;
    return (await http.post<RunnerRequest>(path)).data;
  } catch (error) {
    if (!isLate(error)) throw error;
    const handled = await fetchRequest(id).catch(reported('Reading a request'));
    if (handled?.decidedHere) return handled;
    throw error;
  }
}
