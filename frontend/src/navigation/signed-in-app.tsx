import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import { useEventsPrefetch } from '@/hooks/events/event-queries';
import { useLiveUpdates } from '@/hooks/live/use-live-updates';
import { useScoutingSync } from '@/hooks/scouting/use-scouting-sync';
import { useUploadResume } from '@/hooks/upload/use-upload-resume';
import { createQueryClient, storedCacheOf } from '@/services/query-cache';
import { MainStack } from './main-stack';

interface SignedInAppProps {
  userId: string;
}

function BackgroundWork({ userId }: SignedInAppProps) {
  useUploadResume(userId);
  useScoutingSync(userId);
  useEventsPrefetch();
  return null;
}

function RunningApp({ userId }: SignedInAppProps) {
  useLiveUpdates(userId);
  return (
    // Sheets and dialogs need this account's queries.
    <Portal.Host>
      <MainStack />
      <BackgroundWork userId={userId} />
    </Portal.Host>
  );
}

/** Waits for the stored copy, a few milliseconds, so that no skeleton flashes before it. */
function RestoredApp(props: SignedInAppProps) {
  return useIsRestoring() ? null : <RunningApp {...props} />;
}

/** Keyed by user: each account has a query client and a stored cache of its own. */
export function SignedInApp({ userId }: SignedInAppProps) {
  const [client] = useState(createQueryClient);
  const [stored] = useState(() => storedCacheOf(userId));
  return (
    <PersistQueryClientProvider client={client} persistOptions={stored}>
      <RestoredApp userId={userId} />
    </PersistQueryClientProvider>
  );
}
