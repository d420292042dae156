import type {
  Face,
  Photo,
  RequestDetail,
  RunnerRequest,
} from '@event-photo-sales/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFaces } from '@/hooks/requests/face-queries';
import { useT } from '@/i18n/locale';
import { space, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';
import { QuietText } from '@/components/common/quiet-text';
import { BibPhotos } from './bib-photos';
import { ClueChips } from './clue-chips';
import { DecisionBar } from './decision-bar';
import { FaceMatches } from './face-matches';
import { FaceRow } from './face-row';
import { PhotoCaption } from './photo-caption';
import { RingedPhoto } from './ringed-photo';
import { SquareTile } from './square-tile';

const COLUMN_TITLE = {
  variant: 'labelLarge',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
} as const;

interface RequestReviewProps {
  request: RunnerRequest;
  detail: UseQueryResult<RequestDetail>;
  onOpenPhoto: (photoId: string, among: Photo[]) => void;
  onHandled?: () => void;
}

/** What the sheet and the second pane both hold. */
export function RequestReview({
  request,
  detail,
  onOpenPhoto,
  onHandled,
}: RequestReviewProps) {
  const t = useT();
  const colors = useColors();
  const faces = useFaces(request);
  const [face, setFace] = useState<Face>();
  const { photo, bib } = request;
  const deleted = photo.status === 'deleted';
  const open = ({ id }: Photo) =>
    onOpenPhoto(id, [
      ...(deleted ? [] : [photo]),
      ...(detail.data?.bibPhotos ?? []),
    ]);

  if (face)
    return (
      <FaceMatches
        request={request}
        face={face}
        onDone={() => setFace(undefined)}
      />
    );
  return (
    <>
      <View style={styles.pair}>
        <View style={styles.claimed}>
          <Text {...COLUMN_TITLE}>{t('requests.claimed')}</Text>
          {deleted ? (
            <SquareTile>
              <Icon name="image-off-outline" color={colors.onSurfaceVariant} />
              <QuietText>{t('requests.deleted')}</QuietText>
            </SquareTile>
          ) : (
            <SquareTile
              aria-label={t('requests.openClaimed')}
              onPress={() => open(photo)}
            >
              <RingedPhoto
                full
                photo={photo}
                rings={(faces.data?.faces ?? []).map((found) => ({
                  box: found.box,
                  onPress: () => setFace(found),
                }))}
              />
            </SquareTile>
          )}
        </View>
        <View style={styles.known}>
          <Text {...COLUMN_TITLE}>{t('requests.bibPhotos', { bib })}</Text>
          <BibPhotos query={detail} onOpen={open} />
        </View>
      </View>
      <PhotoCaption photo={photo} />
      <ClueChips request={request} />
      {!deleted && <FaceRow photo={photo} query={faces} onPick={setFace} />}
      <DecisionBar request={request} onHandled={onHandled} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.xs, marginBottom: -space.xs },
  // One square as tall as two and their gap.
  claimed: { flexGrow: 2, flexBasis: space.xs, minWidth: 0, gap: space.xs },
  known: { flexGrow: 1, flexBasis: 0, minWidth: 0, gap: space.xs },
});
