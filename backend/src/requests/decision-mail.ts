import type {
  Locale,
  RequestDecision,
  RequestKind,
} from '@event-photo-sales/contract';
import type { Mail } from '../mail/mailer';

export interface MailFacts {
  email: string;
  locale: Locale;
  kind: RequestKind;
  bib: number;
  photoNumber: number;
  eventName: string;
  galleryUrl: string;
}

interface Wording {
  subject: Record<RequestDecision, string>;
  greeting: string;
  outcome: Record<RequestDecision, Record<RequestKind, string>>;
  gallery: string;
}

const WORDINGS: Record<Locale, (facts: MailFacts) => Wording> = {
  en: ({ eventName: race, photoNumber: photo, bib }) => ({
    subject: {
      approved: `Your photo request was approved: ${race}`,
      rejected: `Your photo request was declined: ${race}`,
    },
    greeting: 'Hello,',
    outcome: {
      approved: {
        thats_me: `Photo ${photo} of ${race} is now among the photos of bib ${bib}.`,
        add_to_pack: `Photo ${photo} of ${race} has been added to your pack (bib ${bib}).`,
      },
      rejected: {
        thats_me: `Sorry, the photographers could not add photo ${photo} of ${race} to the photos of bib ${bib}.`,
        add_to_pack: `Sorry, the photographers could not add photo ${photo} of ${race} to your pack (bib ${bib}).`,
      },
    },
    gallery: 'See the gallery:',
  }),
  fr: ({ eventName: race, photoNumber: photo, bib }) => ({
    subject: {
      approved: `Votre demande de photo est acceptée\u00a0: ${race}`,
      rejected: `Votre demande de photo est refusée\u00a0: ${race}`,
    },
    greeting: 'Bonjour,',
    outcome: {
      approved: {
        thats_me: `La photo ${photo} (${race}) figure désormais parmi les photos du dossard ${bib}.`,
        add_to_pack: `La photo ${photo} (${race}) a été ajoutée à votre pack (dossard ${bib}).`,
      },
      rejected: {
        thats_me: `Les photographes n’ont malheureusement pas pu ajouter la photo ${photo} (${race}) aux photos du dossard ${bib}.`,
        add_to_pack: `Les photographes n’ont malheureusement pas pu ajouter la photo ${photo} (${race}) à votre pack (dossard ${bib}).`,
      },
    },
    gallery: 'Voir la galerie\u00a0:',
  }),
};

export function decisionMail(
  decision: RequestDecision,
  facts: MailFacts,
): Mail {
  const words = WORDINGS[facts.locale](facts);
  return {
    to: facts.email,
    subject: words.subject[decision],
    text: [
      words.greeting,
      words.outcome[decision][facts.kind],
      `${words.gallery}\n${facts.galleryUrl}\n`,
    ].join('\n\n'),
  };
}
