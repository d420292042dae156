import type {
  ApprovalOutcome,
  Locale,
  RequestDecision,
  RequestKind,
} from '@event-photo-sales/contract';
import type { Mail } from '../mail/mailer';

export interface MailFacts {
  email: string;
  locale: Locale;
  kind: RequestKind;
  /** Null for a rejection. */
  outcome: ApprovalOutcome | null;
  bib: number;
  photoNumber: number;
  eventName: string;
  galleryUrl: string;
}

interface Wording {
  subject: Record<RequestDecision, string>;
  greeting: string;
  approved: Record<ApprovalOutcome, string>;
  unpaid: string;
  rejected: Record<RequestKind, string>;
  gallery: string;
}

const WORDINGS: Record<Locale, (facts: MailFacts) => Wording> = {
  en: ({ eventName: race, photoNumber: photo, bib }) => ({
    subject: {
      approved: `Your photo request was approved: ${race}`,
      rejected: `Your photo request was declined: ${race}`,
    },
    greeting: 'Hello,',
    approved: {
      tagged: `Photo ${photo} of ${race} is now among the photos of bib ${bib}.`,
      sold: `Photo ${photo} of ${race} is now yours: your top-up paid for it (bib ${bib}).`,
      added_to_pack: `Photo ${photo} of ${race} has been added to your pack (bib ${bib}).`,
    },
    unpaid:
      'We found no pack or paid top-up for this bib, so the photo is not part of any purchase: you can buy it in the gallery.',
    rejected: {
      thats_me: `Sorry, the photographers could not add photo ${photo} of ${race} to the photos of bib ${bib}.`,
      add_to_pack: `Sorry, the photographers could not add photo ${photo} of ${race} to your pack (bib ${bib}).`,
    },
    gallery: 'See the gallery:',
  }),
  fr: ({ eventName: race, photoNumber: photo, bib }) => ({
    subject: {
      approved: `Votre demande de photo est acceptée\u00a0: ${race}`,
      rejected: `Votre demande de photo est refusée\u00a0: ${race}`,
    },
    greeting: 'Bonjour,',
    approved: {
      tagged: `La photo ${photo} (${race}) figure désormais parmi les photos du dossard ${bib}.`,
      sold: `La photo ${photo} (${race}) est désormais à vous\u00a0: votre complément l’a réglée (dossard ${bib}).`,
      added_to_pack: `La photo ${photo} (${race}) a été ajoutée à votre pack (dossard ${bib}).`,
    },
    unpaid:
      'Nous n’avons trouvé ni pack ni complément payé pour ce dossard. La photo ne fait donc partie d’aucun achat\u00a0: vous pouvez l’acheter dans la galerie.',
    rejected: {
      thats_me: `Les photographes n’ont malheureusement pas pu ajouter la photo ${photo} (${race}) aux photos du dossard ${bib}.`,
      add_to_pack: `Les photographes n’ont malheureusement pas pu ajouter la photo ${photo} (${race}) à votre pack (dossard ${bib}).`,
    },
    gallery: 'Voir la galerie\u00a0:',
  }),
};

export function decisionMail(facts: MailFacts): Mail {
  const { kind, outcome } = facts;
  const words = WORDINGS[facts.locale](facts);
  return {
    to: facts.email,
    subject: words.subject[outcome ? 'approved' : 'rejected'],
    text: [
      words.greeting,
      outcome ? words.approved[outcome] : words.rejected[kind],
      ...(kind === 'add_to_pack' && outcome === 'tagged' ? [words.unpaid] : []),
      `${words.gallery}\n${facts.galleryUrl}\n`,
    ].join('\n\n'),
  };
}
