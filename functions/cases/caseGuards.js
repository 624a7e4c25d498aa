import {readDocument} from '../common/documents.js';
import {createRefusal} from '../common/refusals.js';
import {canAccessCase} from '../domain/caseAccess.js';
import {CLOSED_STATUSES} from '../domain/caseStatus.js';

/** Refuses a missing and an inaccessible case alike, so that the refusal does not disclose which ids exist. */
export function assertCaseAccess(caller, caseId, labCase) {
  if (!labCase || !canAccessCase(caller, labCase)) {
    throw createRefusal('case-not-found', `User ${caller.userId} has no case with caseId ${caseId}`);
  }
}

/** Reads a case that caller may access and that is no longer a draft, inside transaction when one is given. */
export async function readSentCase(caller, caseId, transaction) {
  const labCase = await readDocument(`cases/${caseId}`, transaction);
  assertCaseAccess(caller, caseId, labCase);
  if (labCase.status === 'draft') {
    throw createRefusal('case-not-found', `caseId ${caseId} is a draft, expected a sent case`);
  }
  return labCase;
}

export function assertCaseOpen(labCase) {
  if (CLOSED_STATUSES.includes(labCase.status)) {
    throw createRefusal('case-closed', `caseId ${labCase.id} has the closed status ${labCase.status}`);
  }
}
