import type { MoneyItem } from '@event-photo-sales/contract';

interface MoneyRowProps {
  item: MoneyItem;
  currency: string;
  /** For a list that spans several days. */
  showDay?: boolean;
  onOpen: (orderId: string) => void;
}

export function MoneyRow(_props: MoneyRowProps) {
  return null;
}
