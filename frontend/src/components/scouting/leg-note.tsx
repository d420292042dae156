import type { Day, Leg, Plan } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';
import { QuietText } from '@/components/common/quiet-text';

interface LegNoteProps {
  plan: Plan;
  day: Day;
  leg: Leg;
}

export function LegNote({ plan, day, leg }: LegNoteProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const words = usePlanWords(plan, day);
  const { mode, minutes, km, late } = leg;
  const warning = colors.onWarningContainer;
  return (
    <View style={styles.leg}>
      <View style={styles.row}>
        <Icon
          name={mode === 'walk' ? 'walk' : 'car'}
          size={20}
          color={colors.onSurfaceVariant}
        />
        <QuietText style={styles.text}>
          {t(`scouting.leg.${mode}`, { minutes, km: format.count(km) })}
        </QuietText>
      </View>
      {late && (
        <View
          style={[
            styles.row,
            styles.late,
            { backgroundColor: colors.warningContainer },
          ]}
        >
          <Icon name="clock-alert-outline" size={20} color={warning} />
          <Text variant="bodyMedium" style={[styles.text, { color: warning }]}>
            {t('scouting.leg.late', { minutes: late.minutes })}
            {late.leaveBy &&
              ` ${t('scouting.leg.leaveBy', { time: words.time(late.leaveBy) })}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leg: { gap: space.xs, paddingVertical: space.sm },
  row: { flexDirection: 'row', gap: space.xs },
  late: { padding: space.sm, borderRadius: radius.card },
  text: { flex: 1 },
});
