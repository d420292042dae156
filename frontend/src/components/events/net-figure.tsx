import type { Earnings } from '@event-photo-sales/contract';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import { useColors } from '@/styles/theme';
import { QuietText } from '@/components/common/quiet-text';

interface NetFigureProps {
  earnings: Earnings;
  currency: string;
  label?: string;
  /** Over the brand gradient. */
  onHero?: boolean;
}

/** A headline net. One that holds other people's money says so, and shows the reader's share. */
export function NetFigure({
  earnings: { net, ownNet, team },
  currency,
  label,
  onHero,
}: NetFigureProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const tint = onHero && { color: colors.onHero };
  return (
    <View accessible>
      <QuietText style={tint}>
        {label ?? t(team ? 'events.teamNet' : 'events.net')}
      </QuietText>
      <Text variant="headlineMedium" style={tint}>
        {format.money(net, currency)}
      </Text>
      {team && (
        <QuietText style={tint}>
          {t('events.ownShare', { amount: format.money(ownNet, currency) })}
        </QuietText>
      )}
    </View>
  );
}
