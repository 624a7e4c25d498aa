export const subscription = {
  planEnded: 'Abonnement terminé : lecture seule.',
  labPlanEnded: 'L’abonnement du laboratoire est terminé : lecture seule. Demandez au responsable de le renouveler.',
  renew: 'Renouveler',
};
