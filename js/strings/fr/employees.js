export const employees = {
  title: 'Employés',
  employee: 'Employé',
  placeholder: {
    title: 'Aucun employé sélectionné',
    message: 'Choisissez un employé pour voir ses cas.',
  },
  empty: {
    title: 'Aucun employé pour l’instant',
    message: 'Invitez votre équipe. Elle ne voit que les cas que vous attribuez, et jamais les prix.',
  },
  team: 'Votre équipe',
  invite: 'Inviter un employé',
  inviteCodes: 'Codes d’invitation non utilisés',
  newInviteCode: 'Nouveau code d’invitation',
  expires: time => `Expiration\u00a0: ${time}`,
  inviteInstructions: joinLabel =>
    `Il sert une fois, pour une personne. Elle choisit «\u00a0${joinLabel}\u00a0» sur l’écran de connexion.`,
  invitation: ({labName, joinLabel, code, date}) =>
    `Rejoignez ${labName} sur Cuspline. Choisissez «\u00a0${joinLabel}\u00a0» et saisissez ${code}. Le code expire le ${date}.`,
  revoke: 'Révoquer',
  revokeTitle: code => `Révoquer ${code}\u00a0?`,
  revokeMessage: 'Personne ne pourra rejoindre votre laboratoire avec ce code.',
  openCases: 'Cas en cours',
  closedCases: 'Cas clôturés',
  noCases: {
    title: 'Aucun cas attribué',
    message: 'Attribuez un cas depuis la boîte de réception et il apparaîtra ici.',
  },
  openInbox: 'Ouvrir la boîte de réception',
  removeEmployee: 'Retirer l’employé',
  remove: 'Retirer',
  removeTitle: name => `Retirer ${name}\u00a0?`,
  removeMessage:
    'Cette personne perd aussitôt l’accès à votre laboratoire. Son nom reste dans l’historique de ses cas.',
  unassignWarning: count =>
    count === 1 ? 'Son cas en cours ne sera plus attribué.' : `Ses ${count} cas en cours ne seront plus attribués.`,
};
