export const photos = {
  camera: 'Appareil photo',
  gallery: 'Galerie',
  invitation: {
    title: 'Ajouter des photos',
    message:
      'Les photos de teinte et de préparation aident le labo à réussir du premier coup. Elles sont facultatives.',
  },
  dropHint: 'Ou déposez des fichiers ici',
  cameraDenied: {
    title: 'L’accès à l’appareil photo est désactivé',
    message:
      'Cuspline utilise l’appareil photo pour les photos de teinte et de préparation. Elles ne sont jamais enregistrées dans votre photothèque.',
  },
  openSettings: 'Ouvrir les réglages',
  attached: 'Photos jointes',
  countOfTotal: (count, total) => `${count} sur ${total}`,
  photo: 'Photo',
  photoOfTotal: (number, total) => `Photo ${number} sur ${total}`,
  preparing: (number, total) => `Préparation de la photo ${number} sur ${total}`,
  shadeTip: 'Tenez l’échantillon de teinte bord à bord avec la dent, son code visible sur la photo.',
  remove: 'Retirer',
  removePhoto: number => `Retirer la photo ${number}`,
  removeTitle: number => `Retirer la photo ${number}\u00a0?`,
  removeMessage: 'Elle ne sera pas envoyée au labo. Une photo prise dans Cuspline n’a pas d’autre copie.',
  previousPhoto: 'Photo précédente',
  nextPhoto: 'Photo suivante',
  states: {
    queued: 'En attente d’envoi',
    uploadFailed: 'Échec de l’envoi',
    awaited: 'En route',
    offline: 'Indisponible hors ligne',
    notReceived: 'Non reçue',
    unconnected: 'Stockage non connecté',
    loadFailed: 'Chargement impossible',
  },
  notAdded: count => (count === 1 ? '1 photo n’a pas été ajoutée' : `${count} photos n’ont pas été ajoutées`),
};
