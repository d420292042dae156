import { defineMessages } from '../define-messages';

export const alerts = defineMessages(
  {
    channel: 'Race day',
    sale: {
      one: 'New sale: %{amount}',
      other: '%{count} new sales: %{amount}',
    },
    bravo: { one: 'New bravo', other: '%{count} new bravos' },
    request: { one: 'New request', other: '%{count} new requests' },
    online: { one: '1 photo is online', other: '%{count} photos are online' },
    applauded: 'A runner applauded photo %{number} · %{race}',
    toReview: 'Tap to review.',
    inGallery: 'Runners can find them in the gallery.',
    whileAway: 'While you were away',
  },
  {
    channel: 'Jour de course',
    sale: {
      one: 'Nouvelle vente : %{amount}',
      other: '%{count} nouvelles ventes : %{amount}',
    },
    bravo: { one: 'Nouveau bravo', other: '%{count} nouveaux bravos' },
    request: { one: 'Nouvelle demande', other: '%{count} nouvelles demandes' },
    online: {
      one: '1 photo est en ligne',
      other: '%{count} photos sont en ligne',
    },
    applauded: 'Un coureur a applaudi la photo %{number} · %{race}',
    toReview: 'Touchez pour examiner.',
    inGallery: 'Les coureurs les trouvent dans la galerie.',
    whileAway: 'Pendant votre absence',
  },
);
