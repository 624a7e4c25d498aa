import {CLOSED_STATUSES} from '../../functions/domain/caseStatus';
import {getCasesQuery} from '../cases/caseQueries';

const CLOSED_PAGE_SIZE = 10;

export function getEmployeesQuery(labId) {
  return {
    collectionPath: 'users',
    filters: [
      ['orgId', '==', labId],
      ['role', '==', 'employee'],
    ],
    isPersisted: true,
  };
}

export function getInviteCodeQuery(code) {
  return {documentPath: `inviteCodes/${code}`};
}

export function getUnusedInviteCodesQuery(labId, expiresAfter) {
  return {
    collectionPath: 'inviteCodes',
    filters: [
      ['labId', '==', labId],
      ['redeemedBy', '==', null],
      ['expiresAt', '>', new Date(expiresAfter)],
    ],
    orderBy: [['expiresAt', 'desc']],
  };
}

export function getAssignedClosedCasesQuery(account, employeeId) {
  return getCasesQuery(account, {
    statuses: CLOSED_STATUSES,
    filters: [['assigneeId', '==', employeeId]],
    orderBy: [['updatedAt', 'desc']],
    limit: CLOSED_PAGE_SIZE,
  });
}
