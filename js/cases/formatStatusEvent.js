export function formatStatusEvent({status, newDueDate}, strings, {formatDate}) {
  return status === 'delayed' ? strings.cases.delayedTo(formatDate(newDueDate)) : strings.cases.statuses[status];
}
