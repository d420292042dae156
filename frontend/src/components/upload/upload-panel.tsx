import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUploadState } from '@/hooks/upload/upload-queries';
import { useOpenPhoto } from '@/hooks/use-open-photo';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import { pickPhotos } from '@/services/upload/device/pick-photos';
import {
  isFinished,
  isReady,
  type UploadItem,
} from '@/services/upload/upload-item';
import type { UploadQueue } from '@/services/upload/upload-queue';
import { useConnection } from '@/stores/connection.store';
import { space } from '@/styles/theme';
import { Notice } from '@/components/common/notice';
import { Loading } from '@/components/common/query-state';
import { ToastRoom } from '@/components/common/toast-room';
import { statusOf } from './describe-item';
import { EditSwitches } from './edit-switches';
import { ListActions } from './list-actions';
import { PickNotices } from './pick-notices';
import { PreviewSheet } from './preview-sheet';
import { SendBar } from './send-bar';
import { UploadRow } from './upload-row';

interface UploadPanelProps {
  queue: UploadQueue;
  eventId: string;
  onSeePhotos: () => void;
}

export function UploadPanel({ queue, eventId, onSeePhotos }: UploadPanelProps) {
  const t = useT();
  const twoPanes = useTwoPanes();
  const openPhoto = useOpenPhoto();
  const online = useConnection((connection) => connection.online);
  const state = useUploadState(queue);
  const items = state.items.filter((item) => item.eventId === eventId);
  const [previewId, setPreviewId] = useState<string>();
  const previewed = items.find(
    (item) => item.id === previewId && !isFinished(item),
  );

  const intakes = state.intakes.filter((intake) => intake.eventId === eventId);
  const coming = intakes.filter((intake) => !intake.cut);
  const picking = coming.length > 0;

  // Called straight from the tap, or a browser would refuse to open its picker.
  function pick() {
    // What is drawn lags the list, so a second tap can come before the button is disabled.
    if (!queue.intakes.isBusy(eventId)) void queue.add(eventId, pickPhotos);
  }
  const open = useCallback(
    ({ id, photo }: UploadItem) =>
      photo ? openPhoto(photo.id, [photo]) : setPreviewId(id),
    [openPhoto],
  );

  const switches = <EditSwitches queue={queue} eventId={eventId} />;
  const empty = picking ? (
    <Loading />
  ) : (
    <Notice
      icon="image-plus"
      title={t('upload.empty')}
      hint={t('upload.emptyHint')}
      action={{ label: t('upload.pick'), onPress: pick }}
    />
  );
  return (
    <>
      <View style={styles.panes}>
        {twoPanes && (
          <View style={styles.side}>
            <ScrollView contentContainerStyle={styles.content}>
              {switches}
            </ScrollView>
          </View>
        )}
        <View style={styles.list}>
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            contentContainerStyle={styles.content}
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={empty}
            ListHeaderComponent={
              <>
                <PickNotices
                  queue={queue}
                  eventId={eventId}
                  intakes={intakes}
                  onPick={pick}
                />
                {!twoPanes && switches}
                {items.length > 0 && (
                  <ListActions
                    items={items}
                    picking={picking}
                    onPick={pick}
                    onClear={() => queue.clear(eventId)}
                  />
                )}
              </>
            }
            renderItem={({ item }) => (
              <UploadRow
                queue={queue}
                item={item}
                status={statusOf(item, state, online)}
                ready={isReady(item, state)}
                onOpen={open}
              />
            )}
          />
        </View>
      </View>
      <ToastRoom />
      {items.length > 0 && (
        <SendBar
          queue={queue}
          eventId={eventId}
          items={items}
          intakes={coming}
          choices={state}
          onSeePhotos={onSeePhotos}
        />
      )}
      {previewed?.prepared && (
        <PreviewSheet
          name={previewed.name}
          prepared={previewed.prepared}
          onClose={() => setPreviewId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { flex: 2 },
  list: { flex: 3 },
  content: { paddingTop: space.xs },
});
