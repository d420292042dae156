import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { useStageGestures } from '@/hooks/photo-viewer/use-stage-gestures';
import { useT } from '@/i18n/locale';
import type { KnownPhoto } from '@/navigation/routes';
import { space, useColors } from '@/styles/theme';
import { RoundButton } from '@/components/common/round-button';
import { PhotoSlide } from './photo-slide';

const MAX_ZOOM = 5;
/** The library's long press cannot be turned off, and would swallow a drag that starts after a pause. */
const NO_LONG_PRESS_MS = 3_600_000;

interface PhotoStageProps {
  photoIds: string[];
  index: number;
  known: Map<string, KnownPhoto>;
  label: string;
  onTurn: (index: number) => void;
}

/** The photo in view and its two neighbours, with a button for each gesture. */
export function PhotoStage({
  photoIds,
  index,
  known,
  label,
  onTurn,
}: PhotoStageProps) {
  const t = useT();
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const count = photoIds.length;
  const stage = useStageGestures({ index, count, width, onTurn });
  const first = Math.max(0, index - 1);
  const look = {
    iconColor: colors.onPhoto,
    containerColor: colors.photoControl,
  };
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={stage.doubleTap}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={styles.fill}
        >
          <ResumableZoom
            {...stage.zoomProps}
            maxScale={MAX_ZOOM}
            scaleMode="clamp"
            decay={false}
            tapsEnabled={false}
            longPressDuration={NO_LONG_PRESS_MS}
          >
            <View style={{ width, height }}>
              {width > 0 &&
                photoIds
                  .slice(first, index + 2)
                  .map((photoId, offset) => (
                    <PhotoSlide
                      key={photoId}
                      photoId={photoId}
                      known={known.get(photoId)}
                      index={first + offset}
                      position={stage.position}
                      width={width}
                    />
                  ))}
            </View>
          </ResumableZoom>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        {count > 1 && (
          <RoundButton
            {...look}
            icon="chevron-left"
            accessibilityLabel={t('photo.previous')}
            disabled={index === 0}
            onPress={() => onTurn(index - 1)}
          />
        )}
        <RoundButton
          {...look}
          icon={stage.zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          accessibilityLabel={t(
            stage.zoomed ? 'photo.zoomOut' : 'photo.zoomIn',
          )}
          onPress={() => stage.toggleZoom()}
        />
        {count > 1 && (
          <RoundButton
            {...look}
            icon="chevron-right"
            accessibilityLabel={t('photo.next')}
            disabled={index === count - 1}
            onPress={() => onTurn(index + 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.md,
  },
});
