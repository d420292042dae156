import { create } from 'zustand';
import { say } from '../i18n/say';
import { describeFailure, toFailure } from '../services/failure';

/** A new object for each toast, so that the same words can show twice. */
export const useToast = create<{ toast: { text: string } | null }>(() => ({
  toast: null,
}));

export const showToast = (text: string): void =>
  useToast.setState({ toast: { text } });

export function showFailure(error: unknown): void {
  if (toFailure(error).code !== 'cancelled')
    showToast(describeFailure(error, say));
}
