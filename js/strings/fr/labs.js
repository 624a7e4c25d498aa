export const labs = {
  title: 'Labos',
  lab: 'Laboratoire',
  placeholder: {
    title: 'Aucun laboratoire sélectionné',
    message: 'Choisissez un laboratoire pour voir son catalogue et ses prix.',
  },
  empty: {
    title: 'Aucun laboratoire pour l’instant',
    message: 'Saisissez le code de votre laboratoire pour voir ses prix et lui envoyer des cas.',
  },
  connectLab: 'Ajouter un labo',
  connectIntroduction: {
    title: 'Saisissez le code de votre labo',
    message: 'Une seule fois suffit. Vous verrez ensuite ses prix et pourrez lui envoyer des cas.',
  },
  connectCode: 'Code de connexion',
  connectCodeHint: 'Demandez-le à votre laboratoire. Il figure en haut de son catalogue.',
  connected: 'Laboratoire connecté.',
  connect: 'Connecter',
  address: 'Adresse',
  phone: 'Téléphone',
  licenseNumber: 'Numéro d’agrément',
  callUnavailable: 'Cet appareil ne peut pas passer d’appels.',
  pricesIn: currency => `Prix en ${currency}`,
  itemCount: count => (count <= 1 ? `${count} article` : `${count} articles`),
  showAllItems: count => `Voir les ${count} articles`,
  noItems: {
    title: 'Rien à commander pour l’instant',
    message: 'Les articles apparaîtront ici dès que le laboratoire les ajoutera.',
  },
};
