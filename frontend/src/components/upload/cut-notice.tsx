import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '../../i18n/locale';
import { describeCut } from '../../services/upload/describe-cut';
import type { Intake } from '../../services/upload/upload-item';
import { space, useColors } from '../../styles/theme';
import { Card } from '../common/card';
import { Icon } from '../common/icon';
import { RoundButton } from '../common/round-button';

interface CutNoticeProps {
  intakes: Intake[];
  onDismiss: () => void;
}

/** Says how many picked photos never reached the list. */
export function CutNotice({ intakes, onDismiss }: CutNoticeProps) {
  const t = useT();
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Icon name="alert-circle-outline" size={24} color={colors.error} />
      <Text role="alert" variant="bodyMedium" style={styles.words}>
        {`${describeCut(intakes, t)} ${t('upload.cut.here')}`}
      </Text>
      <RoundButton
        icon="close"
        accessibilityLabel={t('upload.cut.dismiss')}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    marginBottom: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
