import type { Translate } from '@/i18n/translate';
import type { UnsentWork } from '@/services/sign-in/unsent-work';

/** "2 photos and 1 plan edit". */
export const describeUnsent = (work: UnsentWork, t: Translate): string =>
  (['photos', 'edits'] as const)
    .filter((kind) => work[kind])
    .map((kind) => t(`signIn.unsent.${kind}`, { count: work[kind] }))
    .join(t('signIn.unsent.and'));
