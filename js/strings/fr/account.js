export const account = {
  tagline: 'Du fauteuil à l’établi,\nsans rien oublier.',
  offline: 'Vous êtes hors ligne. Reconnectez-vous pour continuer.',
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  email: 'E-mail',
  password: 'Mot de passe',
  passwordHint: length => `Au moins ${length} caractères.`,
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  forgotPassword: 'Mot de passe oublié ?',
  reset: {
    title: 'Réinitialiser le mot de passe',
    message: 'Nous vous enverrons un lien pour en choisir un nouveau.',
    email: 'E-mail du compte',
    send: 'Envoyer le lien',
    sentTitle: 'Consultez votre messagerie',
    sentMessage: email =>
      `Si un compte existe pour ${email}, un lien vient d’être envoyé. Pensez à vérifier vos courriers indésirables.`,
    backToSignIn: 'Retour à la connexion',
  },
  register: 'Créer un compte',
  createAccount: 'Créer le compte',
  roleQuestion: 'Je suis',
  roles: {
    dentist: 'Dentiste',
    technician: 'Prothésiste',
    employee: 'Employé de laboratoire',
  },
  roleHints: {
    dentist: 'J’envoie des cas à un laboratoire',
    technician: 'Je dirige un laboratoire',
  },
  displayName: 'Votre nom',
  organizationNames: {
    practice: 'Nom du cabinet',
    lab: 'Nom du laboratoire',
  },
  currency: 'Devise',
  searchCurrencies: 'Nom ou code de la devise',
  currencyHint: 'Pour vos prix et votre chiffre d’affaires. Elle ne pourra plus être modifiée.',
  aboutYou: 'Vos informations',
  signInDetails: 'Identifiants',
  joinWithCode: 'Rejoindre un labo avec un code',
  joinTitle: 'Rejoindre un laboratoire',
  join: 'Rejoindre le laboratoire',
  joinMessage: 'L’abonnement du laboratoire vous couvre : vous n’avez rien à payer.',
  inviteCode: 'Code d’invitation',
  inviteCodeHint: dayCount => `Demandez-le au responsable du laboratoire. Il sert une fois, sous ${dayCount} jours.`,
  signedInAs: email => `Connecté avec ${email}`,
  unregistered: {
    title: 'Terminez l’inscription',
    message: 'Vos identifiants fonctionnent, mais ne sont encore liés à aucun cabinet ni laboratoire.',
    action: 'Terminer l’inscription',
  },
  removed: {
    title: 'Vous ne faites plus partie du laboratoire',
    message:
      'Le responsable vous a retiré ou a fermé le laboratoire : ses cas ont été effacés de cet appareil. Pour rejoindre un laboratoire, demandez un nouveau code d’invitation.',
    action: 'Saisir un nouveau code',
  },
  unsent: {
    title: 'Se déconnecter sans tout envoyer ?',
    message: count =>
      count === 1
        ? '1 élément n’a pas été envoyé. Il reste sur cet appareil et partira à votre prochaine connexion ici.'
        : `${count} éléments n’ont pas été envoyés. Ils restent sur cet appareil et partiront à votre prochaine connexion ici.`,
    confirm: 'Se déconnecter quand même',
    cancel: 'Rester connecté',
  },
};
