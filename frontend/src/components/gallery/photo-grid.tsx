import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { useGallery } from '@/hooks/gallery/gallery-queries';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { space } from '@/styles/theme';
import { loadMore, MorePages } from '@/components/common/more-pages';
import { QueryState } from '@/components/common/query-state';
import { PhotoTile, TILE_MARGIN } from './photo-tile';

const TILE_WIDTH = 125;

interface PhotoGridProps {
  query: ReturnType<typeof useGallery>;
  /** Undefined unless photos are being selected. */
  selection?: string[];
  onOpen: (photoId: string) => void;
  onToggle: (photoId: string) => void;
  empty: ReactElement;
}

export function PhotoGrid({
  query,
  selection,
  onOpen,
  onToggle,
  empty,
}: PhotoGridProps) {
  const refresh = usePullToRefresh(query.refetch);
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    2,
    Math.round(width / (TILE_WIDTH * Math.max(1, fontScale))),
  );
  return (
    <QueryState query={query}>
      {(photos) => (
        <FlashList
          {...refresh}
          data={photos}
          numColumns={columns}
          keyExtractor={(photo) => photo.id}
          renderItem={({ item }) => (
            <PhotoTile
              photo={item}
              checked={selection?.includes(item.id)}
              onPress={() => (selection ? onToggle : onOpen)(item.id)}
              onLongPress={() => onToggle(item.id)}
            />
          )}
          maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
          onEndReached={() => loadMore(query)}
          onEndReachedThreshold={2}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={query.hasNextPage ? null : empty}
          ListFooterComponent={<MorePages query={query} />}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.md - TILE_MARGIN,
    paddingBottom: space.md,
  },
});
