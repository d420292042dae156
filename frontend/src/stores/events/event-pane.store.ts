import { create } from 'zustand';
import { onSessionEnd } from '@/stores/session.store';

/** The event chosen for the right-hand pane. On one page, the Event route holds it instead. */
export const useEventPane = create<{ eventId?: string }>(() => ({}));

export const showInPane = (eventId?: string): void =>
  useEventPane.setState({ eventId });

onSessionEnd(() => showInPane());
