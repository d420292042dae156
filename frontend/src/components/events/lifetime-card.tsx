import { type EventList, toMinor, toMoney } from '@event-photo-sales/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { PillButton } from '@/components/common/pill-button';
import { AmountRow } from './amount-row';
import { Meter } from './meter';
import { NetFigure } from './net-figure';
import { QuietText } from '@/components/common/quiet-text';
import { SeasonButton } from './season-button';

const FIRST_RACES = 3;

interface LifetimeCardProps {
  list: EventList;
}

export function LifetimeCard({ list }: LifetimeCardProps) {
  const t = useT();
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  const { lifetime, currency } = list;
  const { races } = lifetime;
  const next = lifetime.milestones.at(-1)!.amount;
  const [earned, goal] = [
    toMinor(lifetime.net, currency),
    toMinor(next, currency),
  ];
  return (
    <Card testID="lifetime">
      <NetFigure
        earnings={lifetime}
        currency={currency}
        label={t(
          lifetime.team ? 'events.lifetime.teamTitle' : 'events.lifetime.title',
        )}
      />
      <Meter share={earned / goal} />
      <View style={styles.milestone}>
        <QuietText>
          {t('events.lifetime.next', {
            amount: format.money(next, currency, { whole: true }),
          })}
        </QuietText>
        <QuietText>
          {t('events.lifetime.toGo', {
            amount: format.money(toMoney(goal - earned, currency), currency),
          })}
        </QuietText>
      </View>
      {races.length > 0 && <Divider />}
      {(expanded ? races : races.slice(0, FIRST_RACES)).map((race) => (
        <AmountRow
          key={race.eventId}
          label={race.name}
          detail={
            race.team
              ? t('events.teamLine', {
                  amount: format.money(race.ownNet, currency),
                })
              : format.day(race.startDate)
          }
          amount={format.money(race.net, currency)}
        />
      ))}
      {races.length > FIRST_RACES && (
        <PillButton style={styles.more} onPress={() => setExpanded(!expanded)}>
          {expanded
            ? t('events.lifetime.showFewer')
            : t('events.lifetime.showAll', { count: races.length })}
        </PillButton>
      )}
      <SeasonButton list={list} />
    </Card>
  );
}

const styles = StyleSheet.create({
  more: { marginVertical: -space.xs },
  milestone: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
