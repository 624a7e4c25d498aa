const MONTH_PAGE_SIZE = 24;
const CASE_PAGE_SIZE = 30;

export function getStatsHistoryQuery(labId) {
  return {collectionPath: `organizations/${labId}/monthlyStats`, orderBy: [['month', 'desc']], limit: MONTH_PAGE_SIZE};
}

export function getMonthStatsQuery(labId, month) {
  return {documentPath: `organizations/${labId}/monthlyStats/${month}`};
}

/** The prices of a lab's completed cases: all of them, one month's, or one practice's in that month. */
export function getCompletedPricesQuery(labId, {month, practiceId} = {}) {
  return {
    collectionPath: 'casePrices',
    filters: [
      ['labId', '==', labId],
      month ? ['completedMonth', '==', month] : ['completedAt', '!=', null],
      ...(practiceId ? [['practiceId', '==', practiceId]] : []),
    ],
    orderBy: [['completedAt', 'desc']],
    limit: CASE_PAGE_SIZE,
  };
}
