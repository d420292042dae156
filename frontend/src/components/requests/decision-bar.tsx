import type { RunnerRequest } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { useDecision } from '../../hooks/request-queries';
import { useT } from '../../i18n/locale';
import { useConnection } from '../../stores/connection.store';
import { space, useColors } from '../../styles/theme';
import { effectOf } from '../../utils/request-words';
import { PillButton } from '../common/pill-button';
import { QuietText } from '../common/quiet-text';
import { DecisionStatus } from './decision-status';

interface DecisionBarProps {
  request: RunnerRequest;
  onHandled?: () => void;
}

/** Approve and Reject while the request is pending, and then its outcome. */
export function DecisionBar({ request, onHandled }: DecisionBarProps) {
  const t = useT();
  const colors = useColors();
  const online = useConnection((connection) => connection.online);
  const { sending, decide } = useDecision(request, onHandled);
  const { state, bib } = request;
  if (state !== 'pending')
    return <DecisionStatus request={request} state={state} />;
  const effect = effectOf(request);
  const approve = t(
    effect === 'unpaid' ? 'requests.approveUnpaid' : 'requests.approve',
  );
  const waiting = !online || !!sending;
  return (
    <>
      <View style={styles.buttons}>
        <PillButton
          mode="outlined"
          icon="close"
          textColor={colors.error}
          style={styles.reject}
          loading={sending === 'rejected'}
          disabled={waiting}
          accessibilityLabel={t('requests.reject')}
          onPress={() => decide('rejected')}
        >
          {t('requests.reject')}
        </PillButton>
        <PillButton
          mode="contained"
          icon="check"
          style={styles.approve}
          loading={sending === 'approved'}
          disabled={waiting || !request.approvable}
          accessibilityLabel={approve}
          onPress={() => decide('approved')}
        >
          {approve}
        </PillButton>
      </View>
      <QuietText variant="bodySmall" style={styles.effect}>
        {t(`requests.effect.${online ? effect : 'offline'}`, {
          bib,
        })}
      </QuietText>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // Reject keeps its width, so it cannot spread under a thumb when Approve's words change.
  reject: { minWidth: '35%' },
  approve: { flexGrow: 1 },
  effect: { textAlign: 'center' },
});
