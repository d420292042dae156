import { MAX_PHOTOS_PER_DELETION } from '@event-photo-sales/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { Screen } from '@/components/common/screen';
import { ToastRoom } from '@/components/common/toast-room';
import {
  GalleryFilters,
  type GalleryView,
} from '@/components/gallery/gallery-filters';
import { PhotoGrid } from '@/components/gallery/photo-grid';
import { SelectionBar } from '@/components/gallery/selection-bar';
import { useEvent } from '@/hooks/events/event-queries';
import { useGallery } from '@/hooks/gallery/gallery-queries';
import { useOpenPhoto } from '@/hooks/use-open-photo';
import { useSettled } from '@/hooks/gallery/use-settled';
import { useT } from '@/i18n/locale';
import type { StackProps } from '@/navigation/routes';
import { showToast } from '@/stores/toast.store';

const EVERYTHING: GalleryView = { filter: 'all', digits: '' };

export function PhotosScreen({ route, navigation }: StackProps<'Photos'>) {
  const { eventId } = route.params;
  const t = useT();
  const event = useEvent(eventId).data;
  const [view, setView] = useState(EVERYTHING);
  const digits = useSettled(view.digits);
  const search = digits ? Number(digits) : undefined;
  const query = useGallery(eventId, view.filter, search);
  const openPhoto = useOpenPhoto();
  const [ticked, setTicked] = useState<string[]>();
  // Only photos in the grid count: nothing out of sight is ever deleted.
  const selected =
    ticked && (query.data ?? []).filter(({ id }) => ticked.includes(id));
  const selection = selected?.map((photo) => photo.id);

  const toggle = (id: string) => {
    const current = selection ?? [];
    if (current.includes(id))
      setTicked(current.filter((other) => other !== id));
    else if (current.length < MAX_PHOTOS_PER_DELETION)
      setTicked([...current, id]);
    else
      showToast(t('gallery.selectionFull', { count: MAX_PHOTOS_PER_DELETION }));
  };
  const empty =
    view.filter === 'all' && !digits ? (
      <Notice
        icon="image-multiple-outline"
        title={t('gallery.empty')}
        hint={t('gallery.emptyHint')}
        action={{
          label: t('events.upload'),
          onPress: () => navigation.navigate('Upload', { eventId }),
        }}
      />
    ) : (
      <Notice
        icon="image-search-outline"
        title={t('gallery.noMatch')}
        hint={t('gallery.noMatchHint')}
        action={{
          label: t('gallery.showAll'),
          onPress: () => setView(EVERYTHING),
        }}
      />
    );
  return (
    <Screen
      stacked
      title={t('events.photos')}
      subtitle={event?.name}
      updatedAt={query.dataUpdatedAt}
      actions={
        <PillButton
          disabled={!selection && !query.data?.length}
          onPress={() => setTicked(selection ? undefined : [])}
        >
          {t(selection ? 'common.cancel' : 'gallery.select')}
        </PillButton>
      }
    >
      <GalleryFilters view={view} onChange={setView} />
      <View style={styles.grid}>
        <PhotoGrid
          key={`${view.filter}:${digits}`}
          query={query}
          selection={selection}
          onOpen={(id) =>
            openPhoto(id, query.data!, { eventId, filter: view.filter, search })
          }
          onToggle={toggle}
          empty={empty}
        />
      </View>
      <ToastRoom />
      {selected && (
        <SelectionBar
          eventId={eventId}
          photos={selected}
          onDone={() => setTicked(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
