import type { RequestState, RunnerRequest } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { describeDecision } from '@/utils/requests/request-words';
import { QuietText } from '@/components/common/quiet-text';

interface DecisionStatusProps {
  request: RunnerRequest;
  state: Exclude<RequestState, 'pending'>;
}

/** Only a decision taken on this device reads as the user's own. */
export function DecisionStatus({ request, state }: DecisionStatusProps) {
  const t = useT();
  return (
    <View role="status" style={styles.status}>
      {request.decidedHere ? (
        <Text variant="bodyLarge" style={styles.centred}>
          {describeDecision(request, t)}
        </Text>
      ) : (
        <>
          <Text variant="titleMedium" style={styles.centred}>
            {t('common.failure.already_handled')}
          </Text>
          <QuietText style={styles.centred}>
            {t(`requests.elsewhere.${state}`)}
          </QuietText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: space.sm },
  centred: { textAlign: 'center' },
});
