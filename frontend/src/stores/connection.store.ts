import { create } from 'zustand';

/** False from a lost network or an unanswered request, until the API next answers. */
export const useConnection = create<{ online: boolean }>(() => ({
  online: true,
}));

export function setOnline(online: boolean): void {
  if (useConnection.getState().online !== online)
    useConnection.setState({ online });
}
