import type {
  RequestDecision,
  RequestDetail,
  RequestPage,
  RunnerRequest,
} from '@event-photo-sales/contract';
import { http } from './http';

const ACTIONS = { approved: 'approve', rejected: 'reject' };

export const fetchPendingRequests = async (
  cursor?: string,
): Promise<RequestPage> =>
  (await http.get<RequestPage>('/requests', { params: { cursor } })).data;

export const fetchRequest = async (id: string): Promise<RequestDetail> =>
  (await http.get<RequestDetail>(`/requests/${id}`)).data;

export const sendDecision = async (
  id: string,
  decision: RequestDecision,
): Promise<RunnerRequest> =>
  (await http.post<RunnerRequest>(`/requests/${id}/${ACTIONS[decision]}`)).data;
