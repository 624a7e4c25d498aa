export const reports = {
  title: 'Informes',
  settings: 'Ajustes de los informes',
  period: 'Periodo',
  periods: {
    1: 'Este mes',
    3: '3 meses',
    12: '12 meses',
  },
  sections: {
    onTimeRate: 'Puntualidad',
    turnaround: 'Plazo medio',
    statusCounts: 'Casos por estado',
    remakeRate: 'Tasa de repetición',
  },
  shareOfCases: (count, totalCount) =>
    totalCount === 0 ? 'Ningún caso terminado' : `${count} de ${totalCount} ${totalCount === 1 ? 'caso' : 'casos'}`,
  days: 'días',
  turnaroundCaption: 'De enviado a terminado',
  statusCountsCaption: 'Casos abiertos hoy y cerrados en el periodo',
  revenueSoFar: (amount, monthName) => `${amount} en lo que va de ${monthName}`,
  visibleToEmployees: 'Visible para empleados',
  hidden: 'Oculto',
  sectionCount: (count, totalCount) => `${count} de ${totalCount} secciones`,
  showPage: 'Mostrar los informes a los empleados',
  showPageHint: 'Nunca ven precios ni ingresos.',
};
