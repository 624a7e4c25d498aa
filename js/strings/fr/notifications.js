export const notifications = {
  title: 'Notifications',
  unread: 'Non lue',
  unreadCount: count => (count === 1 ? '1 non lue' : `${count} non lues`),
  markAllRead: 'Tout marquer comme lu',
  empty: {
    title: 'Aucune notification',
    message: 'Dès qu’un de vos cas évolue, vous le verrez ici.',
  },
  titles: {
    sent: practiceName => `${practiceName} a envoyé un nouveau cas`,
    cancelled: practiceName => `${practiceName} a annulé un cas`,
    amended: dentistName => `${dentistName} a modifié une prescription`,
    accepted: labName => `${labName} a accepté votre cas`,
    completed: labName => `${labName} a terminé votre cas`,
    amendmentAcknowledged: labName => `${labName} a pris en compte votre modification`,
    delayed: (labName, date) => `${labName} a reporté votre cas au ${date}`,
    declined: labName => `${labName} ne peut pas prendre votre cas`,
    priceChanged: total => `Le total est passé à ${total}`,
    assigned: ownerName => `${ownerName} vous a attribué un cas`,
    accountDeleted: organizationName => `${organizationName} a fermé son compte`,
  },
  priceChangedDetail: estimate =>
    `Votre estimation était de ${estimate}. Les prix du laboratoire ont changé avant l’arrivée du cas.`,
  accountDeletedDetail: 'Prenez contact directement au sujet de ce cas.',
};
