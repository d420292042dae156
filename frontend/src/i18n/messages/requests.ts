import { defineMessages } from '@/i18n/define-messages';

export const requests = defineMessages(
  {
    title: 'Request',
    pending: { one: '%{count} to review', other: '%{count} to review' },
    empty: 'No requests to review',
    emptyHint: 'When a runner claims a photo on the website, it shows up here.',
    kind: {
      thats_me: 'Bib %{bib} · That’s me',
      add_to_pack: 'Bib %{bib} · Add to pack',
    },
    sign: {
      email_matches: 'Bib registered under this email',
      pack_bought: 'Pack already bought',
      topup_paid: 'Top-up paid',
      email_differs: 'Bib registered under another email',
      bib_unknown: 'Bib not on the start list',
      no_pack: 'No pack found for this bib',
      none: 'No clue: compare the photos',
    },
    claimed: 'Claimed photo',
    noBib: 'no bib',
    openClaimed: 'Open the claimed photo',
    bibPhotos: 'Bib %{bib}',
    openBibPhoto: 'Open photo %{position} of %{total} of bib %{bib}',
    noBibPhotos: 'No other photo yet',
    bibPhotosFailed: 'Not loaded. Try again',
    deleted: 'Photo deleted',
    effect: {
      tagged: 'Approving tags this photo with bib %{bib}.',
      unpaid:
        'No pack or paid top-up: approving only tags this photo with bib %{bib}, and does not sell it.',
      sold: 'The top-up is paid: approving marks this photo sold.',
      added_to_pack:
        'Approving adds this photo to the pack, and marks it sold.',
      restores: 'The runner has paid: approving brings this photo back.',
      blocked: 'Its photo was deleted, so this request can only be rejected.',
      offline: 'Deciding needs a connection.',
    },
    approve: 'Approve',
    approveUnpaid: 'Approve: bib only',
    reject: 'Reject',
    done: {
      tagged: 'Approved: the photo has bib %{bib}.',
      unpaid: 'Approved: the photo has bib %{bib}, and nothing was sold.',
      sold: 'Approved: the photo is sold to the runner.',
      added_to_pack: 'Approved: the photo is in the runner’s pack.',
      rejected: 'Rejected.',
    },
    told: {
      both: 'The runner will get an email, and the website will be told.',
      mail: 'The runner will get an email.',
      website: 'The website will be told. This server sends no email.',
      nobody: 'The runner is not told: this server sends no email.',
    },
    earlier: 'Your earlier decision stands.',
    elsewhere: {
      approved: 'It was approved by a teammate, or on another device.',
      rejected: 'It was rejected by a teammate, or on another device.',
      resolved_by_staff: 'The platform’s staff decided it.',
    },
    next: 'Next request',
    face: {
      label: 'Face %{position}',
      hint: 'Tap the runner’s face to find their other photos.',
      none: 'No face was found on this photo.',
      off: 'Face matching is off for this race. The website turns it on, with the runners’ consent.',
      pending: 'Looking for faces…',
      failed: 'Faces could not be loaded.',
      title: 'Photos with this face',
      check: 'Untick any photo that shows someone else.',
      noMatch: 'No other photo to tag',
      noMatchHint: 'This face was found on no other photo without bib %{bib}.',
      unsearched: {
        one: '%{count} photo is not searched yet.',
        other: '%{count} photos are not searched yet.',
      },
      again: 'Search again',
      confirm: 'Confirm',
      tag: {
        one: 'Tag %{count} other photo with bib %{bib}',
        other: 'Tag %{count} other photos with bib %{bib}',
      },
      tagged: {
        one: '%{count} photo tagged with bib %{bib}.',
        other: '%{count} photos tagged with bib %{bib}.',
      },
    },
  },
  {
    title: 'Demande',
    pending: { one: '%{count} à examiner', other: '%{count} à examiner' },
    empty: 'Aucune demande à examiner',
    emptyHint:
      'Quand un coureur réclame une photo sur le site, elle apparaît ici.',
    kind: {
      thats_me: 'Dossard %{bib} · C’est moi',
      add_to_pack: 'Dossard %{bib} · Ajout au pack',
    },
    sign: {
      email_matches: 'Dossard inscrit avec cet e-mail',
      pack_bought: 'Pack déjà acheté',
      topup_paid: 'Complément payé',
      email_differs: 'Dossard inscrit avec un autre e-mail',
      bib_unknown: 'Dossard absent des inscrits',
      no_pack: 'Aucun pack pour ce dossard',
      none: 'Aucun indice\u00a0: comparez les photos',
    },
    claimed: 'Photo réclamée',
    noBib: 'sans dossard',
    openClaimed: 'Ouvrir la photo réclamée',
    bibPhotos: 'Dossard %{bib}',
    openBibPhoto: 'Ouvrir la photo %{position} sur %{total} du dossard %{bib}',
    noBibPhotos: 'Pas encore d’autre photo',
    bibPhotosFailed: 'Non chargées. Réessayer',
    deleted: 'Photo supprimée',
    effect: {
      tagged: 'Accepter attribue le dossard %{bib} à cette photo.',
      unpaid:
        'Ni pack ni complément payé\u00a0: accepter attribue le dossard %{bib} à cette photo, sans la vendre.',
      sold: 'Le complément est payé\u00a0: accepter marque cette photo vendue.',
      added_to_pack: 'Accepter ajoute cette photo au pack et la marque vendue.',
      restores: 'Le coureur a payé\u00a0: accepter rétablit cette photo.',
      blocked:
        'Sa photo a été supprimée\u00a0: cette demande ne peut être que refusée.',
      offline: 'Il faut une connexion pour décider.',
    },
    approve: 'Accepter',
    approveUnpaid: 'Accepter sans vendre',
    reject: 'Refuser',
    done: {
      tagged: 'Acceptée\u00a0: la photo porte le dossard %{bib}.',
      unpaid:
        'Acceptée\u00a0: la photo porte le dossard %{bib}, et rien n’a été vendu.',
      sold: 'Acceptée\u00a0: la photo est vendue au coureur.',
      added_to_pack: 'Acceptée\u00a0: la photo est dans le pack du coureur.',
      rejected: 'Refusée.',
    },
    told: {
      both: 'Le coureur recevra un e-mail, et le site sera prévenu.',
      mail: 'Le coureur recevra un e-mail.',
      website: 'Le site sera prévenu. Ce serveur n’envoie pas d’e-mail.',
      nobody:
        'Le coureur n’est pas prévenu\u00a0: ce serveur n’envoie pas d’e-mail.',
    },
    earlier: 'Votre première décision est maintenue.',
    elsewhere: {
      approved:
        'Elle a été acceptée par un coéquipier, ou sur un autre appareil.',
      rejected:
        'Elle a été refusée par un coéquipier, ou sur un autre appareil.',
      resolved_by_staff: 'La plateforme s’en est chargée.',
    },
    next: 'Demande suivante',
    face: {
      label: 'Visage %{position}',
      hint: 'Touchez le visage du coureur pour trouver ses autres photos.',
      none: 'Aucun visage n’a été trouvé sur cette photo.',
      off: 'La reconnaissance des visages est désactivée pour cette course. Elle s’active sur le site, avec l’accord des coureurs.',
      pending: 'Recherche des visages…',
      failed: 'Les visages n’ont pas pu être chargés.',
      title: 'Photos avec ce visage',
      check: 'Décochez les photos qui montrent quelqu’un d’autre.',
      noMatch: 'Aucune autre photo à identifier',
      noMatchHint:
        'Ce visage n’apparaît sur aucune autre photo sans le dossard %{bib}.',
      unsearched: {
        one: '%{count} photo reste à analyser.',
        other: '%{count} photos restent à analyser.',
      },
      again: 'Relancer la recherche',
      confirm: 'Confirmer',
      tag: {
        one: 'Attribuer le dossard %{bib} à %{count} autre photo',
        other: 'Attribuer le dossard %{bib} à %{count} autres photos',
      },
      tagged: {
        one: 'Dossard %{bib} attribué à %{count} photo.',
        other: 'Dossard %{bib} attribué à %{count} photos.',
      },
    },
  },
);
