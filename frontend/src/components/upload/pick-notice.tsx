import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { space, useColors } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { PillButton } from '@/components/common/pill-button';
import { RoundButton } from '@/components/common/round-button';

interface PickNoticeProps {
  words: string;
  /** Given where nothing went wrong, and there is only more to pick. */
  more?: { disabled: boolean; onPress: () => void };
  onDismiss: () => void;
}

/** Says which photos never reached the list. */
export function PickNotice({ words, more, onDismiss }: PickNoticeProps) {
  const t = useT();
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Icon
          name={more ? 'information-outline' : 'alert-circle-outline'}
          size={24}
          color={more ? colors.primary : colors.error}
        />
        <Text role="alert" variant="bodyMedium" style={styles.words}>
          {words}
        </Text>
        <RoundButton
          icon="close"
          accessibilityLabel={t('upload.cut.dismiss')}
          onPress={onDismiss}
        />
      </View>
      {more && (
        <PillButton mode="outlined" {...more}>
          {t('upload.shortfall.more')}
        </PillButton>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    marginHorizontal: space.md,
    marginBottom: space.md,
    paddingVertical: space.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
