export const calendar = {
  title: 'Entregas',
  previousWeek: 'Semana anterior',
  nextWeek: 'Semana siguiente',
  day: 'Día',
  caseCount: count => (count === 1 ? '1 caso' : `${count} casos`),
  emptyTitle: 'Sin entregas',
  emptyMessage: date => `El ${date} no vence ningún caso abierto.`,
  nextDue: date => `Próxima: ${date}`,
};
