import { defineMessages } from '@/i18n/define-messages';

export const maps = defineMessages(
  {
    map: 'Map of the course',
    layers: 'Map layer',
    view: { standard: 'Standard', aerial: 'Aerial', '3d': '3D' },
    recentre: 'Show the whole course',
    noKey:
      'No background map here: this build of the app has no Google Maps key.',
    noTiles: 'The server has no background map for this area.',
    tilesFailed: 'The background map could not be loaded.',
    onlineOnly: 'This map needs a signal',
    partlyOffline: 'Only part of this map can be saved for no signal',
    no3d: 'The 3D map could not be drawn on this device.',
    showFlat: 'Show the flat map',
    still: 'Fixed view: the zoomable map could not be drawn.',
    offline: {
      title: 'Offline map',
      saved: 'Offline map: saved',
      unavailable: 'Offline map: not available here',
      offer:
        'Save the map along the course, to use it with no signal. About %{size}.',
      nothing:
        'The map of this area cannot be saved: the server has none of its own here, and Google’s may not be stored. With no signal you will see the courses and spots on a plain ground.',
      unknown: 'Connect to the network to see what can be saved.',
      partial:
        'Part of the course is outside this map’s coverage, and will show little or no detail.',
      progress: '%{percent}% saved · about %{size} to go',
      saving: 'Keep the app open until it is done.',
      waiting: 'Waiting for a connection. It will go on by itself.',
      incomplete: 'Some of the map could not be fetched. Resume to try again.',
      full: 'The map could not be stored. Free some space, then resume.',
      done: 'Saved on this device · %{size}',
      save: 'Save the map',
      pause: 'Pause',
      resume: 'Resume',
      delete: 'Delete',
      deleteTitle: 'Delete the saved map?',
      deleteMessage: 'You will need a connection to save it again.',
      megabytes: '%{count} MB',
    },
  },
  {
    map: 'Carte du parcours',
    layers: 'Fond de carte',
    view: { standard: 'Plan', aerial: 'Aérien', '3d': '3D' },
    recentre: 'Voir tout le parcours',
    noKey:
      'Pas de fond de carte ici\u00a0: cette version de l’app n’a pas de clé Google Maps.',
    noTiles: 'Le serveur n’a pas de fond de carte pour cette zone.',
    tilesFailed: 'Le fond de carte n’a pas pu être chargé.',
    onlineOnly: 'Carte indisponible sans réseau',
    partlyOffline: 'Carte enregistrable en partie seulement',
    no3d: 'La carte 3D n’a pas pu s’afficher sur cet appareil.',
    showFlat: 'Voir la carte à plat',
    still: 'Vue fixe\u00a0: la carte zoomable n’a pas pu s’afficher.',
    offline: {
      title: 'Carte hors ligne',
      saved: 'Carte hors ligne\u00a0: enregistrée',
      unavailable: 'Carte hors ligne\u00a0: indisponible ici',
      offer:
        'Enregistrez la carte le long du parcours pour l’utiliser sans réseau. Environ %{size}.',
      nothing:
        'La carte de cette zone ne peut pas être enregistrée\u00a0: le serveur n’en a pas ici, et celle de Google ne peut pas être stockée. Sans réseau, vous verrez les parcours et les spots sur un fond uni.',
      unknown:
        'Connectez-vous au réseau pour voir ce qui peut être enregistré.',
      partial:
        'Une partie du parcours sort de la zone couverte par cette carte\u00a0: elle aura peu ou pas de détails.',
      progress: 'Enregistrée à %{percent}\u00a0% · encore %{size} environ',
      saving: 'Gardez l’app ouverte jusqu’à la fin.',
      waiting: 'En attente de réseau. La reprise sera automatique.',
      incomplete:
        'Une partie de la carte n’a pas pu être téléchargée. Reprenez pour réessayer.',
      full: 'La carte n’a pas pu être stockée. Libérez de l’espace, puis reprenez.',
      done: 'Enregistrée sur cet appareil · %{size}',
      save: 'Enregistrer la carte',
      pause: 'Pause',
      resume: 'Reprendre',
      delete: 'Supprimer',
      deleteTitle: 'Supprimer la carte enregistrée\u00a0?',
      deleteMessage: 'Il faudra du réseau pour l’enregistrer de nouveau.',
      megabytes: '%{count} Mo',
    },
  },
);
