import {LAB_VISIBLE_STATUSES, OPEN_STATUSES} from '../../functions/domain/caseStatus';

/** Rules reject a query unless its filters prove that the member may read every match. */
function getAccessFilters({role, orgId, userId}, statuses) {
  if (role === 'dentist') {
    return [['practiceId', '==', orgId], statuses && ['status', 'in', statuses]].filter(Boolean);
  }
  return [
    ['labId', '==', orgId],
    role === 'employee' && ['assigneeId', '==', userId],
    ['status', 'in', statuses ?? LAB_VISIBLE_STATUSES],
  ].filter(Boolean);
}

/** Queries the cases that account may read. Without statuses, it matches every status that account may see. */
export function getCasesQuery(account, {statuses, filters = [], ...options}) {
  return {collectionPath: 'cases', filters: [...getAccessFilters(account, statuses), ...filters], ...options};
}

export function getOpenCasesQuery(account) {
  const statuses = account.role === 'dentist' ? ['draft', ...OPEN_STATUSES] : OPEN_STATUSES;
  return getCasesQuery(account, {statuses, isPersisted: true});
}

export function getCaseQuery(caseId) {
  return {documentPath: `cases/${caseId}`};
}

export function getStatusEventsQuery(caseId) {
  return {collectionPath: `cases/${caseId}/statusEvents`, orderBy: [['at', 'asc']]};
}
