import type {
  Instant,
  LocationFix,
  LocationReceipt,
  Plan,
  PlanEdit,
  PlanEditReply,
  RunnerPositions,
  TeamLocations,
} from '@event-photo-sales/contract';
import { http } from '@/services/http';

export const planKey = (eventId: string) => ['plan', eventId];

export const fetchPlan = async (eventId: string) =>
  (await http.get<Plan>(`/events/${eventId}/plan`)).data;

export const sendEdit = async (eventId: string, id: string, edit: PlanEdit) =>
  (await http.put<PlanEditReply>(`/events/${eventId}/plan/edits/${id}`, edit))
    .data;

export const fetchRunnerPositions = async (eventId: string, at: Instant) =>
  (
    await http.get<RunnerPositions>(`/events/${eventId}/runner-positions`, {
      params: { at },
    })
  ).data.positions;

export const fetchTeamLocations = async (eventId: string) =>
  (await http.get<TeamLocations>(`/events/${eventId}/locations`)).data
    .locations;

export const sendLocation = async (eventId: string, fix: LocationFix) =>
  (await http.put<LocationReceipt>(`/events/${eventId}/location`, fix)).data;

export async function withdrawLocation(eventId: string): Promise<void> {
  await http.delete(`/events/${eventId}/location`);
}
