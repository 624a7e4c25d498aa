export const reports = {
  title: 'Reports',
  settings: 'Report settings',
  period: 'Period',
  periods: {
    1: 'This month',
    3: '3 months',
    12: '12 months',
  },
  sections: {
    onTimeRate: 'On-time rate',
    turnaround: 'Turnaround',
    statusCounts: 'Cases by status',
    remakeRate: 'Remake rate',
  },
  shareOfCases: (count, totalCount) =>
    totalCount === 0 ? 'No completed cases' : `${count} of ${totalCount} ${totalCount === 1 ? 'case' : 'cases'}`,
  days: 'days',
  turnaroundCaption: 'Sent to completed',
  statusCountsCaption: 'Open cases today, and those closed in the period',
  revenueSoFar: (amount, monthName) => `${amount} so far in ${monthName}`,
  visibleToEmployees: 'Visible to employees',
  hidden: 'Hidden',
  sectionCount: (count, totalCount) => `${count} of ${totalCount} sections`,
  showPage: 'Show Reports to employees',
  showPageHint: 'They never see prices or revenue.',
};
