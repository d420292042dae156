import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { UploadPanel } from '@/components/upload/upload-panel';
import { useEvent } from '@/hooks/events/event-queries';
import { useUploadQueue } from '@/hooks/upload/upload-queries';
import { useT } from '@/i18n/locale';
import type { StackProps } from '@/navigation/routes';

export { openUploads } from '@/services/upload/running-queue';

export function UploadScreen({ route, navigation }: StackProps<'Upload'>) {
  const { eventId } = route.params;
  const t = useT();
  const event = useEvent(eventId).data;
  return (
    <Screen stacked title={t('events.upload')} subtitle={event?.name}>
      <QueryState query={useUploadQueue()}>
        {(queue) => (
          <UploadPanel
            queue={queue}
            eventId={eventId}
            onSeePhotos={() => navigation.popTo('Photos', { eventId })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
