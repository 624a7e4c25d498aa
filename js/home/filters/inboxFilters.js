import {isDueSoon, isOverdue} from '../../cases/dueDates';
import {compareText} from '../../utilities/compareText';

/** counterName is one of COUNTER_NAMES. assignee is {id, name}, where a null id matches the unassigned cases. */
export const NO_FILTERS = {counterName: null, assignee: null};

const PREDICATES_BY_COUNTER = {
  new: labCase => labCase.status === 'sent',
  dueSoon: isDueSoon,
  overdue: isOverdue,
};

export const COUNTER_NAMES = Object.keys(PREDICATES_BY_COUNTER);

export function hasFilters({counterName, assignee}) {
  return counterName !== null || assignee !== null;
}

export function filterByCounter(cases, counterName, getLabToday) {
  const isCounted = PREDICATES_BY_COUNTER[counterName];
  return isCounted ? cases.filter(labCase => isCounted(labCase, getLabToday(labCase))) : cases;
}

export function filterByAssignee(cases, assignee) {
  return assignee ? cases.filter(labCase => labCase.assigneeId === assignee.id) : cases;
}

export function applyFilters(cases, {counterName, assignee}, getLabToday) {
  return filterByCounter(filterByAssignee(cases, assignee), counterName, getLabToday);
}

/** Lists the assignees of cases as [{id, name}], ordered by name. */
export function listAssignees(cases) {
  const assignedCases = cases.filter(({assigneeId}) => assigneeId !== null);
  const namesById = new Map(assignedCases.map(({assigneeId, assigneeName}) => [assigneeId, assigneeName]));
  return [...namesById].map(([id, name]) => ({id, name})).sort((first, second) => compareText(first.name, second.name));
}
