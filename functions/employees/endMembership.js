import {getAuth} from 'firebase-admin/auth';
import {deleteDocuments, updateDocuments} from '../common/batchWrites.js';
import {buildQuery, getReference} from '../common/documents.js';
import {OPEN_STATUSES} from '../domain/caseStatus.js';

/**
 * Removes employee, a users document, from labId. Closed cases keep their assigneeName. For an employee who is
 * already removed, it completes the cleanup of an interrupted call.
 */
export async function endMembership(employee, labId) {
  if (employee.orgId === labId) {
    await getAuth().setCustomUserClaims(employee.id, {role: 'employee', orgId: null});
    // Rules and assignCase check this field, so access and new assignments end before the cases are listed.
    await getReference(`users/${employee.id}`).update({orgId: null});
  }
  const openCasesQuery = buildQuery(
    'cases',
    ['labId', '==', labId],
    ['assigneeId', '==', employee.id],
    ['status', 'in', OPEN_STATUSES],
  );
  await Promise.all([
    updateDocuments(openCasesQuery, {assigneeId: null, assigneeName: null}),
    deleteDocuments(buildQuery(`users/${employee.id}/notifications`)),
  ]);
}
