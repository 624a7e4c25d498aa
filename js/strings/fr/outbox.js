export const outbox = {
  recovered: 'Ce cas avait déjà été envoyé. Vos modifications sont conservées dans un nouveau brouillon.',
  otherTab: {
    title: 'Cuspline est ouvert dans un autre onglet',
    message:
      'Il fonctionne dans un seul onglet à la fois, pour ne rien envoyer en double. Vos brouillons et envois en attente vous suivent.',
    takeOver: 'Utiliser cet onglet',
  },
  unsupportedBrowser: {
    title: 'Cuspline nécessite une connexion sécurisée',
    message:
      'Ouvrez-le à une adresse commençant par https://, dans un navigateur à jour qui autorise les données de site.',
  },
  unreadable: {
    title: 'Impossible d’ouvrir vos envois en attente',
    message:
      'Ils proviennent peut-être d’une version plus récente de Cuspline. Mettez l’application à jour, puis réessayez.',
    skip: 'Continuer sans ces envois',
    confirm: 'Continuer',
    confirmTitle: 'Continuer sans vos envois en attente\u00a0?',
    confirmMessage:
      'Les brouillons, photos et messages restés sur cet appareil ne seront pas envoyés. Tout ce qui a déjà été envoyé est conservé.',
  },
};
