export const REPORT_SECTIONS = ['onTimeRate', 'turnaround', 'statusCounts', 'remakeRate'];
export const REPORT_MONTH_COUNTS = [1, 3, 12];
