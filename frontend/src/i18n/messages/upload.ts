import { defineMessages } from '@/i18n/define-messages';

export const upload = defineMessages(
  {
    empty: 'Send photos to the gallery',
    emptyHint:
      'Photos already online are skipped, and the bibs are read for you.',
    pick: 'Pick photos',
    add: 'Add photos',
    notPicked: "The photos couldn't be picked. Try again.",
    pickedTwice: '%{name} is already in the list.',
    notAdded: {
      one: "%{count} photo couldn't be added. Free some space and pick it again.",
      other:
        "%{count} photos couldn't be added. Free some space and pick them again.",
    },
    cut: {
      photos: {
        one: "%{count} picked photo wasn't added.",
        other: "%{count} picked photos weren't added.",
      },
      uncounted: 'Your last pick was interrupted.',
      here: 'Pick the same photos again: none is sent twice.',
      elsewhere: 'Open Upload in the race to pick again.',
      dismiss: 'Dismiss this message',
    },
    recovered: {
      one: '%{count} picked photo was kept. Open Upload in the race to send it.',
      other:
        '%{count} picked photos were kept. Open Upload in the race to send them.',
    },
    shortfall: {
      limit: 'Android lets you pick %{count} photos at a time.',
      more: 'Pick more',
      stuck:
        "Android can't open its picker again. Close the app and reopen it: your list is kept.",
      cloud: {
        one: "%{count} photo couldn't be downloaded from iCloud: %{names}. Check the connection, then pick it again.",
        other:
          "%{count} photos couldn't be downloaded from iCloud: %{names}. Check the connection, then pick them again.",
      },
      stopped:
        "A photo couldn't be downloaded from iCloud, so that photo and those after it weren't added. Check the connection, then pick again: none is sent twice.",
    },
    notStored:
      "The list couldn't be saved. Keep the app open, and free some space.",
    switch: {
      crop: 'Crop to the runners',
      straighten: 'Straighten the horizon',
      skipBlurry: 'Set blurry photos aside',
    },
    hint: {
      crop: 'Heads and bibs stay in the frame',
      straighten: 'Only when the tilt is clear',
      skipBlurry: 'You can put them back',
    },
    editsOffline:
      'This edit needs a connection. You can still send photos as they are.',
    settings: 'Sent as JPEG, up to %{count} px, at quality %{quality}',
    status: {
      preparing: 'Preparing…',
      editWaits: 'Needs a connection to be edited',
      ready: 'Ready',
      aside: 'Blurry: set aside',
      queued: 'Queued',
      waiting: 'Queued, waiting for a connection',
      retrying: 'Server error, trying again…',
      uploading: 'Sending, %{percent}%',
      checking: 'Checking whether it arrived…',
      checkWaits: 'May have arrived. Waiting for a connection to check',
      done: 'Sent',
      duplicate: 'Already online',
      failed: 'Failed',
    },
    cause: {
      unreadable: "This file can't be opened here. Export it as a JPEG.",
      device: "It couldn't be prepared. Free some space, or pick it again.",
      analysis: "It couldn't be analysed. Try again, or turn the edits off.",
      too_large: 'The server refuses a photo this large.',
      unsupported_format: 'The server takes only JPEG photos.',
      unreadable_image: 'The server found this photo damaged.',
      not_found: "The race is gone, or you're no longer on its team.",
      storage_full: "The server's storage is full.",
      internal: 'The server failed three times.',
      unavailable: 'The server is unavailable.',
      other: 'The server refused this photo.',
    },
    cropped: 'Cropped',
    straightened: 'Straightened',
    preview: 'View %{name}',
    asSent: 'The photo as it will be sent',
    remove: 'Remove %{name}',
    putBack: 'Put back',
    clear: 'Clear list',
    clearTitle: {
      one: 'Remove %{count} unsent photo?',
      other: 'Remove %{count} unsent photos?',
    },
    clearHint: 'The originals stay in your library.',
    send: { one: 'Send %{count} photo', other: 'Send %{count} photos' },
    sending: 'Sending…',
    stop: 'Stop',
    stopSending: 'Stop sending',
    retryAll: 'Retry all',
    seePhotos: 'See the photos',
    count: {
      done: { one: '%{count} sent', other: '%{count} sent' },
      left: { one: '%{count} to go', other: '%{count} to go' },
      duplicate: {
        one: '%{count} already online',
        other: '%{count} already online',
      },
      aside: { one: '%{count} set aside', other: '%{count} set aside' },
      failed: { one: '%{count} failed', other: '%{count} failed' },
    },
  },
  {
    empty: 'Envoyez des photos à la galerie',
    emptyHint:
      'Les photos déjà en ligne sont ignorées, et les dossards sont lus pour vous.',
    pick: 'Choisir des photos',
    add: 'Ajouter',
    notPicked: 'Impossible de choisir les photos. Réessayez.',
    pickedTwice: '%{name} est déjà dans la liste.',
    notAdded: {
      one: '%{count} photo n’a pas pu être ajoutée. Libérez de l’espace et recommencez.',
      other:
        '%{count} photos n’ont pas pu être ajoutées. Libérez de l’espace et recommencez.',
    },
    cut: {
      photos: {
        one: '%{count} photo choisie n’a pas été ajoutée.',
        other: '%{count} photos choisies n’ont pas été ajoutées.',
      },
      uncounted: 'Votre dernière sélection a été interrompue.',
      here: 'Choisissez à nouveau les mêmes photos\u00a0: aucune ne part deux fois.',
      elsewhere: 'Ouvrez l’envoi de la course pour recommencer.',
      dismiss: 'Fermer ce message',
    },
    recovered: {
      one: '%{count} photo choisie a été gardée. Ouvrez l’envoi de la course pour l’envoyer.',
      other:
        '%{count} photos choisies ont été gardées. Ouvrez l’envoi de la course pour les envoyer.',
    },
    shortfall: {
      limit: 'Android permet de choisir %{count} photos à la fois.',
      more: 'En choisir d’autres',
      stuck:
        'Android ne peut pas rouvrir son sélecteur. Fermez l’app et rouvrez-la\u00a0: votre liste est gardée.',
      cloud: {
        one: '%{count} photo n’a pas pu être téléchargée depuis iCloud\u00a0: %{names}. Vérifiez la connexion, puis choisissez-la à nouveau.',
        other:
          '%{count} photos n’ont pas pu être téléchargées depuis iCloud\u00a0: %{names}. Vérifiez la connexion, puis choisissez-les à nouveau.',
      },
      stopped:
        'Une photo n’a pas pu être téléchargée depuis iCloud. Elle et les suivantes n’ont pas été ajoutées. Vérifiez la connexion, puis recommencez\u00a0: aucune ne part deux fois.',
    },
    notStored:
      'La liste n’a pas pu être enregistrée. Gardez l’app ouverte et libérez de l’espace.',
    switch: {
      crop: 'Recadrer sur les coureurs',
      straighten: 'Redresser l’horizon',
      skipBlurry: 'Écarter les photos floues',
    },
    hint: {
      crop: 'Têtes et dossards restent dans le cadre',
      straighten: 'Seulement si l’inclinaison est nette',
      skipBlurry: 'Vous pourrez les remettre',
    },
    editsOffline:
      'Cette retouche demande une connexion. Vous pouvez envoyer les photos telles quelles.',
    settings: 'Envoi en JPEG, jusqu’à %{count} px, qualité %{quality}',
    status: {
      preparing: 'Préparation…',
      editWaits: 'La retouche attend une connexion',
      ready: 'Prête',
      aside: 'Floue\u00a0: écartée',
      queued: 'En attente',
      waiting: 'En attente d’une connexion',
      retrying: 'Erreur du serveur, nouvel essai…',
      uploading: 'Envoi, %{percent}\u00a0%',
      checking: 'Vérification de son arrivée…',
      checkWaits: 'Peut-être arrivée. La vérification attend une connexion',
      done: 'Envoyée',
      duplicate: 'Déjà en ligne',
      failed: 'Échec',
    },
    cause: {
      unreadable: 'Ce fichier ne s’ouvre pas ici. Exportez-le en JPEG.',
      device:
        'Préparation impossible. Libérez de l’espace, ou choisissez-la à nouveau.',
      analysis: 'Analyse impossible. Réessayez, ou désactivez les retouches.',
      too_large: 'Le serveur refuse une photo aussi lourde.',
      unsupported_format: 'Le serveur n’accepte que des photos JPEG.',
      unreadable_image: 'Le serveur a trouvé cette photo endommagée.',
      not_found:
        'La course n’existe plus, ou vous n’êtes plus dans son équipe.',
      storage_full: 'Le stockage du serveur est plein.',
      internal: 'Le serveur a échoué trois fois.',
      unavailable: 'Le serveur est indisponible.',
      other: 'Le serveur a refusé cette photo.',
    },
    cropped: 'Recadrée',
    straightened: 'Redressée',
    preview: 'Voir %{name}',
    asSent: 'La photo telle qu’elle sera envoyée',
    remove: 'Retirer %{name}',
    putBack: 'Remettre',
    clear: 'Vider la liste',
    clearTitle: {
      one: 'Retirer %{count} photo non envoyée\u00a0?',
      other: 'Retirer %{count} photos non envoyées\u00a0?',
    },
    clearHint: 'Les originaux restent dans votre photothèque.',
    send: { one: 'Envoyer %{count} photo', other: 'Envoyer %{count} photos' },
    sending: 'Envoi en cours…',
    stop: 'Arrêter',
    stopSending: 'Arrêter l’envoi',
    retryAll: 'Tout réessayer',
    seePhotos: 'Voir les photos',
    count: {
      done: { one: '%{count} envoyée', other: '%{count} envoyées' },
      left: { one: '%{count} restante', other: '%{count} restantes' },
      duplicate: {
        one: '%{count} déjà en ligne',
        other: '%{count} déjà en ligne',
      },
      aside: { one: '%{count} écartée', other: '%{count} écartées' },
      failed: { one: '%{count} en échec', other: '%{count} en échec' },
    },
  },
);
