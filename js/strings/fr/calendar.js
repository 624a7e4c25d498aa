export const calendar = {
  title: 'Échéances',
  previousWeek: 'Semaine précédente',
  nextWeek: 'Semaine suivante',
  day: 'Jour',
  caseCount: count => `${count} cas`,
  emptyTitle: 'Aucune échéance',
  emptyMessage: date => `Le ${date}, aucun cas en cours n’est attendu.`,
  nextDue: date => `Prochaine\u00a0: ${date}`,
};
