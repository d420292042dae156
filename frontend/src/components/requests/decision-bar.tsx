import type { RunnerRequest } from '@event-photo-sales/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDecision } from '@/hooks/requests/request-queries';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/i18n/locale';
import { useConnection } from '@/stores/connection.store';
import { space, useColors } from '@/styles/theme';
import { effectOf } from '@/utils/requests/request-words';
import { PillButton } from '@/components/common/pill-button';
import { QuietText } from '@/components/common/quiet-text';
import { DecisionStatus } from './decision-status';

/** The narrowest window that holds both buttons' longest words on one line, at the usual text size. */
const ROW_WIDTH = 320;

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
  const { width, fontScale } = useWindowDimensions();
  const stacked = useLargeText() || width < ROW_WIDTH * fontScale;
  const { state, bib } = request;
  if (state !== 'pending')
    return <DecisionStatus request={request} state={state} />;
  const effect = effectOf(request);
  const unpaid = effect === 'unpaid';
  const approve = t(unpaid ? 'requests.approveUnpaid' : 'requests.approve');
  const waiting = !online || !!sending;
  return (
    <>
      <View style={[styles.buttons, !stacked && styles.row]}>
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
          icon={unpaid ? undefined : 'check'}
          compact={unpaid}
          style={!stacked && styles.approve}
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
  buttons: { gap: space.sm },
  // No wrapping, and Reject keeps its width: it must not come under a thumb when Approve's words change.
  row: { flexDirection: 'row' },
  reject: { minWidth: '35%' },
  approve: { flex: 1 },
  effect: { textAlign: 'center' },
});
