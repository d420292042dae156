import type {
  EventList,
  RaceEvent,
  TeamShares,
  Visibility,
} from '@event-photo-sales/contract';
import { apiUrl } from '@/services/api-address';
import { http } from '@/services/http';

export const fetchEvents = async (): Promise<EventList> =>
  (await http.get<EventList>('/events')).data;

export const fetchEvent = async (id: string): Promise<RaceEvent> =>
  (await http.get<RaceEvent>(`/events/${id}`)).data;

export const fetchTeamShares = async (id: string): Promise<TeamShares> =>
  (await http.get<TeamShares>(`/events/${id}/team`)).data;

export const saveVisibility = async (
  id: string,
  visibility: Visibility,
): Promise<RaceEvent> =>
  (await http.put<RaceEvent>(`/events/${id}/visibility`, { visibility })).data;

/** A demo event's gallery is a page of the API itself. */
export const fullAddress = (link: string): string =>
  link.startsWith('/') ? apiUrl(link) : link;
