import {randomUUID} from 'node:crypto';
import {readCollection} from '../../../../test/support/adminDocuments';
import {getDateInDays} from '../../../../test/support/fixtures';
import {createEmptyDraft} from '../../drafts';

/** Builds a sendable draft for a crown on 36. */
export function buildDraft({labOwner, patient, crown}, overrides) {
  const line = {id: 'line-1', groupKind: 'single', teeth: [36], ponticTeeth: [], serviceItemId: crown.id, shade: 'A2'};
  return {
    ...createEmptyDraft(randomUUID()),
    labId: labOwner.orgId,
    labName: labOwner.organizationName,
    patientId: patient.id,
    patientName: patient.fullName,
    dueDate: getDateInDays(10),
    draftLines: [line],
    ...overrides,
  };
}

export async function readUploadStates(caseId) {
  return (await readCollection(`cases/${caseId}/photos`)).map(photo => photo.uploadState);
}

/** Reads the messages of caseId in the order that the server received them. */
export async function readMessages(caseId) {
  return (await readCollection(`cases/${caseId}/messages`)).sort((first, second) => first.sentAt - second.sentAt);
}
