import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sendEditsInOrder } from '@/services/scouting/edit-queue';
import { watchSharing } from '@/services/scouting/location-sharing';
import { usePlansPrefetch } from './scouting-queries';

/** Keeps stored plans, their edits and location sharing going, whichever screen is open. */
export function useScoutingSync(userId: string): void {
  const client = useQueryClient();
  usePlansPrefetch();
  useEffect(() => sendEditsInOrder(userId, client), [userId, client]);
  useEffect(() => watchSharing(userId), [userId]);
}
