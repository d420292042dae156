import type { RunnerRequest } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRequestWords } from '@/hooks/requests/use-request-words';
import { radius, space, useColors } from '@/styles/theme';
import { ChoosableCard } from '@/components/common/choosable-card';
import { Icon } from '@/components/common/icon';
import { PhotoImage } from '@/components/common/photo-image';
import { QuietText } from '@/components/common/quiet-text';
import { ClueChips } from './clue-chips';

interface RequestRowProps {
  request: RunnerRequest;
  selected: boolean;
  onOpen: (requestId: string) => void;
}

export function RequestRow({ request, selected, onOpen }: RequestRowProps) {
  const colors = useColors();
  const { title, subtitle } = useRequestWords()(request);
  return (
    <ChoosableCard selected={selected} onPress={() => onOpen(request.id)}>
      <View style={styles.head}>
        {request.photo.status === 'deleted' ? (
          <View
            style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
          >
            <Icon name="image-off-outline" color={colors.onSurfaceVariant} />
          </View>
        ) : (
          <PhotoImage photo={request.photo} style={styles.photo} />
        )}
        <View style={styles.words}>
          <Text variant="titleMedium">{title}</Text>
          <QuietText numberOfLines={2}>{subtitle}</QuietText>
        </View>
      </View>
      <ClueChips request={request} />
    </ChoosableCard>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xs,
  },
  photo: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
});
