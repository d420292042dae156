import { type Minor, sum } from './money';

/** Splits by largest remainder, so the parts add up. A tie goes to the earlier weight. */
export function allocate(amount: Minor, weights: readonly number[]): Minor[] {
  if (amount < 0) return allocate(-amount, weights).map((part) => 0 - part);
  const total = sum(weights);
  const parts = weights.map((weight, index) => ({
    index,
    whole: Math.floor((amount * weight) / total),
    remainder: (amount * weight) % total,
  }));
  const oddCents = amount - sum(parts.map((part) => part.whole));
  [...parts]
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, oddCents)
    .forEach((part) => part.whole++);
  return parts.map((part) => part.whole);
}

export interface Amounts<T = Minor> {
  gross: T;
  commission: T;
  fees: T;
  net: T;
}

export function splitOrder(
  order: Amounts,
  weights: readonly number[],
): Amounts[] {
  const commissions = allocate(order.commission, weights);
  const allFees = allocate(order.fees, weights);
  return allocate(order.net, weights).map((net, index) => {
    const commission = commissions[index]!;
    const fees = allFees[index]!;
    return { gross: net + commission + fees, commission, fees, net };
  });
}

export interface RefundableShare {
  weight: number;
  net: Minor;
  /** What earlier refunds took from this share. */
  refunded: Minor;
}

/**
 * What a refund takes from each share. The running total is split by weight,
 * within two bounds that largest remainder alone would break: no refund gives
 * a cent back, and none exceeds a share until the whole net is gone.
 */
export function splitRefund(
  amount: Minor,
  shares: readonly RefundableShare[],
): Minor[] {
  const total = amount + sum(shares.map((share) => share.refunded));
  const withinNet = total <= sum(shares.map((share) => share.net));
  const ideal = allocate(
    total,
    shares.map((share) => share.weight),
  );
  const parts = shares.map(({ net, refunded }, index) => {
    const least = withinNet ? 0 : Math.max(0, net - refunded);
    const most = withinNet ? net - refunded : amount;
    const value = clamp(ideal[index]! - refunded, least, most);
    return { least, most, value };
  });
  let missing = amount - sum(parts.map((part) => part.value));
  return parts.map(({ least, most, value }) => {
    const settled = clamp(value + missing, least, most);
    missing -= settled - value;
    return settled;
  });
}

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));
