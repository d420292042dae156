import { type Money, toMinor, toMoney } from '@event-photo-sales/contract';
import { useCountUp } from '@/hooks/today/use-count-up';
import { useFormat } from '@/hooks/use-format';
import { BigAmount } from './big-amount';

interface NetTotalProps {
  net: Money;
  currency: string;
}

/** Counts up for the eye; a screen reader only ever gets the true total. */
export function NetTotal({ net, currency }: NetTotalProps) {
  const format = useFormat();
  const counted = useCountUp(toMinor(net, currency));
  return (
    <BigAmount testID="net-today" aria-label={format.money(net, currency)}>
      {format.money(toMoney(counted, currency), currency)}
    </BigAmount>
  );
}
