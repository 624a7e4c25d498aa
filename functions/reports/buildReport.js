import {DAY_MS} from '../domain/dates.js';

function sumField(monthlyStats, fieldName) {
  return monthlyStats.reduce((total, stats) => total + (stats[fieldName] ?? 0), 0);
}

function getAverageDays(monthlyStats) {
  const completedCount = sumField(monthlyStats, 'completedCount');
  return completedCount === 0 ? null : sumField(monthlyStats, 'turnaroundMsSum') / completedCount / DAY_MS;
}

function sumRemakeReasons(monthlyStats) {
  const reasons = {};
  for (const [reason, count] of monthlyStats.flatMap(stats => Object.entries(stats.remakeReasons ?? {}))) {
    reasons[reason] = (reasons[reason] ?? 0) + count;
  }
  return reasons;
}

/** Builds every report section from one monthlyStats entry per month and the current count of each open status. */
export function buildReport(monthlyStats, openCounts) {
  const completedCount = sumField(monthlyStats, 'completedCount');
  return {
    onTimeRate: {onTimeCount: sumField(monthlyStats, 'onTimeCount'), completedCount},
    turnaround: {
      averageDays: getAverageDays(monthlyStats),
      months: monthlyStats.map(stats => ({month: stats.month, averageDays: getAverageDays([stats])})),
    },
    statusCounts: {...openCounts, completed: completedCount, cancelled: sumField(monthlyStats, 'cancelledCount')},
    remakeRate: {
      remakeCount: sumField(monthlyStats, 'remakeCount'),
      completedCount,
      reasons: sumRemakeReasons(monthlyStats),
    },
  };
}
