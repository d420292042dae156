import { create } from 'zustand';
import { say } from '@/i18n/say';
import { reportError } from '@/services/error-reporter';
import { describeFailure, toFailure } from '@/services/failure';

/** A new object for each toast, so that the same words can show twice. */
export const useToast = create<{ toast: { text: string } | null }>(() => ({
  toast: null,
}));

/**
 * A list scrolled to its end shifts when a toast gives its room back. So after
 * a scroll the toast outstays its time, until the next tap has landed.
 */
let stay: 'timed' | 'held' | 'overdue' = 'timed';

export function showToast(text: string): void {
  stay = stay !== 'timed' && useToast.getState().toast ? 'held' : 'timed';
  useToast.setState({ toast: { text } });
}

export function showFailure(error: unknown): void {
  reportError(error, 'An action');
  if (toFailure(error).code !== 'cancelled')
    showToast(describeFailure(error, say));
}

export const dismissToast = (): void => useToast.setState({ toast: null });

export function holdToast(): void {
  if (stay === 'timed' && useToast.getState().toast) stay = 'held';
}

export function expireToast(): void {
  if (stay === 'timed') dismissToast();
  else stay = 'overdue';
}

export function releaseToast(): void {
  if (stay === 'overdue') dismissToast();
}
