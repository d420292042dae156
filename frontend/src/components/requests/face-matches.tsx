import type { Face, RunnerRequest } from '@event-photo-sales/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFaceMatches, useTagMatches } from '@/hooks/requests/face-queries';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { QueryState } from '@/components/common/query-state';
import { QuietText } from '@/components/common/quiet-text';
import { RoundButton } from '@/components/common/round-button';
import { FaceDisc } from './face-disc';
import { MatchTile } from './match-tile';

interface FaceMatchesProps {
  request: RunnerRequest;
  face: Face;
  onDone: () => void;
}

/** Shows the photos that a face would tag, before it is confirmed. */
export function FaceMatches({ request, face, onDone }: FaceMatchesProps) {
  const t = useT();
  const { bib } = request;
  const query = useFaceMatches(request, face.id);
  const tagging = useTagMatches(request, face.id);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const chosen = (query.data?.matches ?? [])
    .map(({ photo }) => photo.id)
    .filter((id) => !leftOut.includes(id));
  const toggle = (id: string) =>
    setLeftOut((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  return (
    <>
      <View style={styles.header}>
        <RoundButton
          icon="arrow-left"
          accessibilityLabel={t('common.back')}
          onPress={onDone}
        />
        <FaceDisc photo={request.photo} box={face.box} />
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {chosen.length
            ? t('requests.face.tag', { count: chosen.length, bib })
            : t('requests.face.title')}
        </Text>
      </View>
      <QueryState query={query}>
        {({ matches, pendingCount }) => (
          <>
            {matches.length ? (
              <>
                <QuietText>{t('requests.face.check')}</QuietText>
                <View style={styles.grid}>
                  {matches.map((match) => (
                    <MatchTile
                      key={match.photo.id}
                      match={match}
                      checked={chosen.includes(match.photo.id)}
                      onPress={() => toggle(match.photo.id)}
                    />
                  ))}
                </View>
                <PillButton
                  mode="contained"
                  loading={tagging.isPending}
                  disabled={tagging.isPending || !chosen.length}
                  onPress={() => tagging.mutate(chosen, { onSuccess: onDone })}
                >
                  {t('requests.face.confirm')}
                </PillButton>
              </>
            ) : (
              <Notice
                icon="face-recognition"
                title={t('requests.face.noMatch')}
                hint={t('requests.face.noMatchHint', { bib })}
              />
            )}
            {pendingCount > 0 && (
              <>
                <QuietText style={styles.centred}>
                  {t('requests.face.unsearched', { count: pendingCount })}
                </QuietText>
                <PillButton
                  loading={query.isFetching}
                  onPress={() => query.refetch()}
                >
                  {t('requests.face.again')}
                </PillButton>
              </>
            )}
          </>
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  centred: { textAlign: 'center' },
});
