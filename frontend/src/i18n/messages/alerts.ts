import { defineMessages } from '@/i18n/define-messages';

export const alerts = defineMessages(
  {
    channel: 'Race day',
    sale: {
      one: 'New sale: %{amount}',
      other: '%{count} new sales: %{amount}',
    },
    teamSale: {
      one: 'New team sale: %{amount}',
      other: '%{count} new team sales: %{amount}',
    },
    bravo: { one: 'New bravo', other: '%{count} new bravos' },
    request: { one: 'New request', other: '%{count} new requests' },
    online: {
      one: '%{count} photo is online',
      other: '%{count} photos are online',
    },
    applauded: {
      one: 'On photo %{number} · %{race}',
      other: 'On %{count} photos',
    },
    toReview: 'Tap to review.',
    inGallery: 'Now in the gallery.',
    whileAway: 'While you were away',
  },
  {
    channel: 'Jour de course',
    sale: {
      one: 'Nouvelle vente\u00a0: %{amount}',
      other: '%{count} nouvelles ventes\u00a0: %{amount}',
    },
    teamSale: {
      one: 'Nouvelle vente de l’équipe\u00a0: %{amount}',
      other: '%{count} nouvelles ventes de l’équipe\u00a0: %{amount}',
    },
    bravo: { one: 'Nouveau bravo', other: '%{count} nouveaux bravos' },
    request: { one: 'Nouvelle demande', other: '%{count} nouvelles demandes' },
    online: {
      one: '%{count} photo est en ligne',
      other: '%{count} photos sont en ligne',
    },
    applauded: {
      one: 'Sur la photo %{number} · %{race}',
      other: 'Sur %{count} photos',
    },
    toReview: 'Touchez pour examiner.',
    inGallery: 'À voir dans la galerie.',
    whileAway: 'Pendant votre absence',
  },
);
