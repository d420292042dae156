import type { DeletionOutcome } from '@event-photo-sales/contract';
import type { Translate } from '@/i18n/translate';

export function describeDeletion(
  outcome: DeletionOutcome,
  t: Translate,
): string {
  const { deleted, sold, forbidden } = outcome;
  if (sold.length === 1 && !deleted.length && !forbidden.length)
    return t('common.failure.photo_sold');
  return (['deleted', 'sold', 'forbidden'] as const)
    .filter((fate) => outcome[fate].length)
    .map((fate) =>
      t(`gallery.outcome.${fate}`, { count: outcome[fate].length }),
    )
    .join(' ');
}
