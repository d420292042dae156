import type { Face, Photo, PhotoFaces } from '@event-photo-sales/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { Pressable, StyleSheet, View } from 'react-native';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { PillButton } from '@/components/common/pill-button';
import { QuietText } from '@/components/common/quiet-text';
import { FaceDisc } from './face-disc';

interface FaceRowProps {
  photo: Photo;
  query: UseQueryResult<PhotoFaces>;
  onPick: (face: Face) => void;
}

function noteOf({ data, isError }: UseQueryResult<PhotoFaces>) {
  if (!data) return isError ? 'failed' : 'pending';
  if (data.matching !== 'ready') return data.matching;
  return data.faces.length ? 'hint' : 'none';
}

/** The photo's faces, each large enough for a thumb however small it is in the photo. */
export function FaceRow({ photo, query, onPick }: FaceRowProps) {
  const t = useT();
  const note = noteOf(query);
  return (
    <View style={styles.row}>
      {query.data?.faces.map((face, index) => (
        <Pressable
          key={face.id}
          role="button"
          aria-label={t('requests.face.label', { position: index + 1 })}
          onPress={() => onPick(face)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <FaceDisc photo={photo} box={face.box} />
        </Pressable>
      ))}
      <QuietText style={styles.note}>{t(`requests.face.${note}`)}</QuietText>
      {note === 'failed' && (
        <PillButton onPress={() => query.refetch()}>
          {t('common.retry')}
        </PillButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // One height for every state, so that the buttons below hold still.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    minHeight: 60,
  },
  note: { flexGrow: 1, flexBasis: 150 },
  pressed: { opacity: 0.6 },
});
