import type { RunnerRequest } from '@event-photo-sales/contract';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRequest } from '@/hooks/requests/request-queries';
import { useOpenPhoto } from '@/hooks/use-open-photo';
import { useRequestWords } from '@/hooks/requests/use-request-words';
import { useT } from '@/i18n/locale';
import { HEADING_MAX_SCALE, space } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { PillButton } from '@/components/common/pill-button';
import { QueryState } from '@/components/common/query-state';
import { QuietText } from '@/components/common/quiet-text';
import { Sheet } from '@/components/common/sheet';
import { RequestReview } from './request-review';

interface OpenRequestProps {
  requestId: string;
  /** Its row, if the list has it: shown at once, and offline. */
  known?: RunnerRequest;
  inPane: boolean;
  onClose: () => void;
  onNext?: () => void;
}

/**
 * The chosen request, in the second pane or in a sheet. A decision closes the
 * sheet. The pane stays on it, so that a second tap cannot decide the next one.
 */
export function OpenRequest({
  requestId,
  known,
  inPane,
  onClose,
  onNext,
}: OpenRequestProps) {
  const t = useT();
  const openPhoto = useOpenPhoto();
  const wordsOf = useRequestWords();
  const detail = useRequest(requestId, known?.eventId);
  const request = detail.data ?? known;
  const words = request ? wordsOf(request) : undefined;
  const title = words?.title ?? t('requests.title');
  const review = (
    <QueryState query={{ ...detail, data: request }}>
      {(shown) => (
        <RequestReview
          request={shown}
          detail={detail}
          onOpenPhoto={openPhoto}
          onHandled={inPane ? undefined : onClose}
        />
      )}
    </QueryState>
  );
  if (!inPane)
    return (
      <Sheet title={title} subtitle={words?.subtitle} onClose={onClose}>
        {review}
      </Sheet>
    );
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
      <Card role="region" aria-label={title}>
        <View>
          <Text
            role="heading"
            variant="titleLarge"
            maxFontSizeMultiplier={HEADING_MAX_SCALE}
          >
            {title}
          </Text>
          {words && <QuietText>{words.subtitle}</QuietText>}
        </View>
        {review}
        {onNext && request?.state !== 'pending' && (
          <PillButton mode="outlined" onPress={onNext}>
            {t('requests.next')}
          </PillButton>
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Any wider, and the photos would push the buttons out of sight.
  pane: { flex: 1, maxWidth: 520 },
  content: { paddingRight: space.md, paddingBottom: space.md },
});
