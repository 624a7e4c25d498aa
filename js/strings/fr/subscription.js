export const subscription = {
  planEnded: 'Abonnement terminé\u00a0: lecture seule.',
  labPlanEnded:
    'L’abonnement du laboratoire est terminé\u00a0: lecture seule. Demandez au responsable de le renouveler.',
  renew: 'Renouveler',
  title: 'Abonnement',
  headlines: {
    none: 'Choisissez votre formule',
    lapsed: 'Votre abonnement est terminé',
    active: 'Votre abonnement est actif',
  },
  benefits: {
    practice: {
      cases: 'Des prescriptions complètes',
      chat: 'Suivi et messages en direct',
      records: 'L’historique de chaque patient',
    },
    lab: {
      cases: 'Tous vos cas au même endroit',
      team: 'Toute votre équipe incluse',
      records: 'Rapports et chiffre d’affaires',
    },
  },
  lapsedMessage: 'Tout est resté en place. Renouvelez pour reprendre vos cas et vos échanges.',
  periods: {
    month: 'Mensuel',
    year: 'Annuel',
  },
  perPeriod: {
    month: 'par mois',
    year: 'par an',
  },
  monthlyEquivalent: price => `${price} par mois`,
  cancelAnyTime: 'Sans engagement',
  saving: percent => `−${percent}\u00a0%`,
  subscribe: 'S’abonner',
  renewPlan: 'Renouveler l’abonnement',
  choosePlan: 'Choisir une formule',
  terms: 'Renouvellement automatique, résiliable dans la boutique.',
  restore: 'Restaurer l’achat',
  restored: 'Votre abonnement a été restauré.',
  nothingToRestore: 'Aucun abonnement actif à restaurer pour ce compte.',
  continueReadOnly: 'Continuer en lecture seule',
  offersFailed: 'Impossible de charger les formules.',
  noStore: {
    title: 'Aucune boutique n’est connectée',
    message:
      'Cette version ne permet pas d’acheter un abonnement. Si vous payez sur facture, Cuspline s’ouvrira dès son activation.',
  },
  products: {
    'cuspline.monthly': 'Formule mensuelle',
    'cuspline.yearly': 'Formule annuelle',
    'cuspline.invoiced': 'Formule sur facture',
  },
  otherProduct: 'Formule Cuspline',
  noPlan: 'Aucun abonnement',
  labPlan: 'Abonnement du labo',
  states: {
    none: 'Inactif',
    active: 'Actif',
    lapsed: 'Terminé',
  },
  validUntil: date => `Valable jusqu’au ${date}`,
  endedOn: date => `Terminé le ${date}`,
  noExpiry: 'Sans date de fin',
};
