import {randomInt, randomUUID} from 'node:crypto';
import {buildSentDocuments} from '../../functions/cases/buildSentDocuments';
import {CLOSED_STATUSES} from '../../functions/domain/caseStatus';
import {prescriptionSchema} from '../../functions/domain/prescription';
import {readCollection, writeDocument} from './adminDocuments';
import {buildSendRequest} from './fixtures';

/**
 * Writes the document of a sent crown on 36 without the callables, so it can have any status or date. It has no lines,
 * prices or events, and notifies nobody.
 */
export async function createCase(scenario, overrides = {}) {
  const {dentist, labOwner, patient, crown} = scenario;
  const {patientName = patient.fullName, caseNumber = randomInt(100000, 1000000), updatedAt = new Date()} = overrides;
  const {labCase} = buildSentDocuments({
    caseId: randomUUID(),
    caseNumber,
    prescription: prescriptionSchema.parse(buildSendRequest(scenario).prescription),
    dentist: {...dentist, organization: {id: dentist.orgId, name: dentist.organizationName}},
    lab: {id: labOwner.orgId, name: labOwner.organizationName, ownerId: labOwner.userId, timeZone: 'UTC'},
    patient: {...patient, fullName: patientName},
    serviceItems: [crown],
    sentAt: updatedAt,
  });
  const closedAt = CLOSED_STATUSES.includes(overrides.status) ? updatedAt : null;
  const {id, ...fields} = {...labCase, closedAt, ...overrides};
  await writeDocument(`cases/${id}`, fields);
  return {id, ...fields};
}

export function getAssigneeFields(employee) {
  return {assigneeId: employee.userId, assigneeName: employee.displayName};
}

export function createCases(scenario, caseCount, overrides) {
  return Promise.all(Array.from({length: caseCount}, () => createCase(scenario, overrides)));
}

export function readPracticeCases(dentist) {
  return readCollection('cases', ['practiceId', '==', dentist.orgId]);
}
