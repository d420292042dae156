import type { Photo, RequestDetail } from '@event-photo-sales/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { HEADING_MAX_SCALE, radius, space, useColors } from '@/styles/theme';
import { PhotoImage } from '@/components/common/photo-image';
import { QuietText } from '@/components/common/quiet-text';
import { SquareTile } from './square-tile';

const SHOWN = 2;

interface BibPhotosProps {
  query: UseQueryResult<RequestDetail>;
  onOpen: (photo: Photo) => void;
}

/** A column of the bib's photos. The last stands for the rest, which the viewer pages through. */
export function BibPhotos({ query, onOpen }: BibPhotosProps) {
  const t = useT();
  const colors = useColors();
  const note = (text: string, onPress?: () => void) => (
    <SquareTile onPress={onPress}>
      <QuietText
        variant="bodySmall"
        maxFontSizeMultiplier={HEADING_MAX_SCALE}
        style={styles.note}
      >
        {text}
      </QuietText>
    </SquareTile>
  );
  if (!query.data)
    return query.isError ? (
      note(t('requests.bibPhotosFailed'), () => void query.refetch())
    ) : (
      <SquareTile>
        <ActivityIndicator accessibilityLabel={t('common.loading')} />
      </SquareTile>
    );
  const { bib, bibPhotos, bibPhotoCount: total } = query.data;
  if (!total) return note(t('requests.noBibPhotos'));
  return bibPhotos.slice(0, SHOWN).map((photo, index) => (
    <SquareTile
      key={photo.id}
      aria-label={t('requests.openBibPhoto', {
        position: index + 1,
        total,
        bib,
      })}
      onPress={() => onOpen(photo)}
    >
      <PhotoImage
        photo={photo}
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      {index === SHOWN - 1 && total > SHOWN && (
        <Text
          variant="labelLarge"
          style={[
            styles.rest,
            { color: colors.onPhoto, backgroundColor: colors.photoScrim },
          ]}
        >
          +{total - SHOWN}
        </Text>
      )}
    </SquareTile>
  ));
}

const styles = StyleSheet.create({
  note: { padding: space.xs, textAlign: 'center' },
  rest: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
