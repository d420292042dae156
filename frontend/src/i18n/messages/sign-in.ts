import { defineMessages } from '@/i18n/define-messages';

export const signIn = defineMessages(
  {
    name: 'Event Photo Sales',
    tagline: 'Your race, your photos, every sale as it happens.',
    sold: 'Pack sold',
    bravos: '38 bravos',
    email: 'Email',
    emailMissing: 'Enter your email address.',
    emailIncomplete: 'This email address looks incomplete.',
    password: 'Password',
    passwordMissing: 'Enter your password.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    submit: 'Sign in',
    submitting: 'Signing in…',
    accountHint: 'Use the same account as on the website.',
    demo: 'Try the demo',
    demoHint: 'A sample race day, live. No account needed.',
    waitSeconds: {
      one: 'Too many tries. Try again in %{count} second.',
      other: 'Too many tries. Try again in %{count} seconds.',
    },
    waitMinutes: {
      one: 'Too many tries. Try again in a minute.',
      other: 'Too many tries. Try again in %{count} minutes.',
    },
    expired:
      'You were signed out: your session expired or your password changed.',
    unreadable: "This device couldn't read your saved session. Sign in again.",
    notRemembered:
      "This device couldn't save your session. You'll have to sign in next time.",
    unsent: {
      photos: { one: '%{count} photo', other: '%{count} photos' },
      edits: { one: '%{count} plan edit', other: '%{count} plan edits' },
      and: ' and ',
      title: 'Erase unsent work?',
      message:
        'Another account has unsent work on this device: %{work}. Signing in erases it. To send it, sign in with that account first.',
      erase: 'Erase and sign in',
    },
    crash: {
      title: 'Something went wrong',
      hint: 'Your sales and photos are safe.',
    },
  },
  {
    name: 'Event Photo Sales',
    tagline: 'Vos photos, chaque vente en direct.',
    sold: 'Pack vendu',
    bravos: '38 bravos',
    email: 'E-mail',
    emailMissing: 'Saisissez votre adresse e-mail.',
    emailIncomplete: 'Cette adresse e-mail semble incomplète.',
    password: 'Mot de passe',
    passwordMissing: 'Saisissez votre mot de passe.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    submit: 'Se connecter',
    submitting: 'Connexion…',
    accountHint: 'Utilisez le même compte que sur le site.',
    demo: 'Essayer la démo',
    demoHint: 'Un jour de course en direct, sans compte.',
    waitSeconds: {
      one: 'Trop de tentatives. Réessayez dans %{count} seconde.',
      other: 'Trop de tentatives. Réessayez dans %{count} secondes.',
    },
    waitMinutes: {
      one: 'Trop de tentatives. Réessayez dans une minute.',
      other: 'Trop de tentatives. Réessayez dans %{count} minutes.',
    },
    expired:
      'Votre session a expiré, ou votre mot de passe a changé. Reconnectez-vous.',
    unreadable: 'Cet appareil n’a pas pu lire votre session. Reconnectez-vous.',
    notRemembered:
      'Cet appareil n’a pas pu enregistrer votre session. Il faudra vous reconnecter.',
    unsent: {
      photos: { one: '%{count} photo', other: '%{count} photos' },
      edits: {
        one: '%{count} modification du plan',
        other: '%{count} modifications du plan',
      },
      and: ' et ',
      title: 'Effacer le travail non envoyé\u00a0?',
      message:
        'Un autre compte a du travail non envoyé sur cet appareil\u00a0: %{work}. Il sera effacé si vous vous connectez. Pour l’envoyer, connectez-vous d’abord avec ce compte.',
      erase: 'Effacer et se connecter',
    },
    crash: {
      title: 'Une erreur est survenue',
      hint: 'Vos ventes et vos photos sont en sécurité.',
    },
  },
);
