import {countDaysUntilDue, isDueSoon, isOverdue} from './dueDates';

const DEFAULT_COLOR = 'onSurfaceVariant';

function getOpenCaseLabel(labCase, today, strings, {formatShortDate}) {
  const {dueDate, proposedDueDate} = labCase;
  const dayCount = countDaysUntilDue(labCase, today);
  if (isOverdue(labCase, today)) {
    return {text: strings.cases.overdue(-dayCount), color: 'danger'};
  }
  if (dayCount <= 1) {
    return {text: dayCount === 0 ? strings.cases.dueToday : strings.cases.dueTomorrow, color: 'warning'};
  }
  if (proposedDueDate) {
    return {text: `${formatShortDate(dueDate)} → ${formatShortDate(proposedDueDate)}`, color: 'warning'};
  }
  return {
    text: strings.cases.dueOn(formatShortDate(dueDate)),
    color: isDueSoon(labCase, today) ? 'warning' : DEFAULT_COLOR,
  };
}

/** Returns {text, color} for the date that matters in labCase's status, or null for a draft without a due date. */
export function getDueLabel(labCase, today, strings, formatters) {
  const {status, dueDate, closedAt} = labCase;
  const {formatShortDate} = formatters;
  switch (status) {
    case 'draft':
      return dueDate ? {text: strings.cases.dueOn(formatShortDate(dueDate)), color: DEFAULT_COLOR} : null;
    case 'completed':
      return {text: strings.cases.shippedOn(formatShortDate(closedAt)), color: DEFAULT_COLOR};
    case 'cancelled':
      return {text: formatShortDate(closedAt), color: DEFAULT_COLOR};
    default:
      return getOpenCaseLabel(labCase, today, strings, formatters);
  }
}
