import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {deleteDocuments, updateDocuments} from '../common/batchWrites.js';
import {buildQuery, getReference, readDocument, readDocuments} from '../common/documents.js';
import {OPEN_STATUSES} from '../domain/caseStatus.js';
import {endMembership} from '../employees/endMembership.js';
import {notifyOtherSide} from '../notifications/notify.js';

/** deletedAt and the notifications commit together, so a retry notifies nobody twice. */
async function markDeleted(transaction, owner) {
  const organizationPath = `organizations/${owner.orgId}`;
  const organization = await readDocument(organizationPath, transaction);
  if (organization.deletedAt) {
    return;
  }
  const partyField = organization.kind === 'lab' ? 'labId' : 'practiceId';
  const openCasesQuery = buildQuery('cases', [partyField, '==', organization.id], ['status', 'in', OPEN_STATUSES]);
  const openCases = await readDocuments(openCasesQuery, transaction);
  const actor = {...owner, organization};
  await Promise.all(openCases.map(labCase => notifyOtherSide(transaction, {type: 'accountDeleted', labCase, actor})));
  transaction.update(getReference(organizationPath), {connectCode: null, deletedAt: FieldValue.serverTimestamp()});
  // Without a subscription, no member can write while the remaining data is deleted.
  transaction.delete(getReference(`subscriptions/${owner.id}`));
}

async function deletePracticeData(practiceId) {
  const practiceFilter = ['practiceId', '==', practiceId];
  await Promise.all([
    deleteDocuments(buildQuery('patients', practiceFilter)),
    deleteDocuments(buildQuery('cases', practiceFilter, ['status', '==', 'draft'])),
  ]);
}

async function deleteLabData(labId) {
  const labFilter = ['labId', '==', labId];
  // The invite codes go first, so that nobody joins after the employees are listed.
  await deleteDocuments(buildQuery('inviteCodes', labFilter));
  const employees = await readDocuments(buildQuery('users', ['orgId', '==', labId], ['role', '==', 'employee']));
  await Promise.all([
    ...employees.map(employee => endMembership(employee, labId)),
    updateDocuments(buildQuery('serviceItems', labFilter, ['active', '==', true]), {active: false}),
    deleteDocuments(buildQuery(`organizations/${labId}/monthlyStats`)),
    getReference(`reportConfigs/${labId}`).delete(),
  ]);
}

/**
 * Closes the organization of owner, a users document. The organization, its labLinks and its sent cases remain,
 * because they are part of the other party's records.
 */
export async function closeOrganization(owner) {
  await getFirestore().runTransaction(transaction => markDeleted(transaction, owner));
  await (owner.role === 'dentist' ? deletePracticeData(owner.orgId) : deleteLabData(owner.orgId));
}
