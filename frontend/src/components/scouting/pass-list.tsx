import type { Day, Pass, Plan } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useT } from '@/i18n/locale';
import { figures, space } from '@/styles/theme';
import { QuietText } from '@/components/common/quiet-text';
import { LightBadge } from './light-badge';

interface PassListProps {
  plan: Plan;
  day: Day;
  passes: Pass[];
  /** The rest are only counted: a lap race passes hundreds of times. */
  limit: number;
}

export function PassList({ plan, day, passes, limit }: PassListProps) {
  const t = useT();
  const words = usePlanWords(plan, day);
  if (!passes.length) return <QuietText>{t('scouting.noPass')}</QuietText>;
  return (
    <View style={styles.list}>
      {passes.slice(0, limit).map((pass) => (
        <View key={`${pass.courseId} ${pass.km}`} style={styles.pass}>
          <Text variant="bodyLarge" style={figures}>
            {words.window(pass)}
          </Text>
          <LightBadge light={pass.light} />
          <QuietText style={styles.km}>{words.km(pass)}</QuietText>
        </View>
      ))}
      {passes.length > limit && (
        <QuietText>
          {t('scouting.morePasses', { count: passes.length - limit })}
        </QuietText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  pass: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  km: { flexShrink: 1 },
});
