import {
  type ApprovalOutcome,
  outcomeOfApproving,
  type RunnerRequest,
} from '@event-photo-sales/contract';
import type { Translate } from '@/i18n/translate';

/** A wish for a pack that ends as a mere tag needs saying. */
const caseOf = ({ kind }: RunnerRequest, outcome: ApprovalOutcome) =>
  kind === 'add_to_pack' && outcome === 'tagged' ? 'unpaid' : outcome;

/** What approving a pending request would do. */
export function effectOf(request: RunnerRequest) {
  if (!request.approvable) return 'blocked';
  if (request.photo.status === 'deleted') return 'restores';
  const { kind, clues } = request;
  const paid = {
    pack: clues.includes('pack_bought'),
    topup: clues.includes('topup_paid'),
  };
  return caseOf(request, outcomeOfApproving(kind, paid));
}

/** What the user's own decision did, and who hears of it, as the API recorded them. */
export function describeDecision(request: RunnerRequest, t: Translate): string {
  const { outcome, notices, bib } = request;
  const done = outcome ? caseOf(request, outcome) : 'rejected';
  const told = notices.length > 1 ? 'both' : (notices[0] ?? 'nobody');
  return `${t(`requests.done.${done}`, { bib })} ${t(`requests.told.${told}`)}`;
}
