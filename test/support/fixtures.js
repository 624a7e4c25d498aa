import {randomUUID} from 'node:crypto';
import {addDays, getLocalDate} from '../../functions/domain/dates';
import {getPatientSearchPrefixes} from '../../functions/domain/search';
import {createDentist, createLabOwner} from './accounts';
import {readDocument, writeDocument} from './adminDocuments';
import {callAs} from './clients';

/** Returns the UTC date dayCount days from now. Test organizations use the UTC time zone by default. */
export function getDateInDays(dayCount) {
  return addDays(getLocalDate(Date.now(), 'UTC'), dayCount);
}

async function createDocument(collectionPath, fields) {
  const id = randomUUID();
  await writeDocument(`${collectionPath}/${id}`, fields);
  return {id, ...fields};
}

export function createServiceItem(labOwner, overrides) {
  return createDocument('serviceItems', {
    labId: labOwner.orgId,
    name: 'Zirconia crown',
    restorationType: 'crown',
    material: 'Multilayer zirconia',
    unitPrice: 12000,
    pricingUnit: 'tooth',
    turnaroundDays: 5,
    active: true,
    ...overrides,
  });
}

export function createPatient(dentist, {fullName = 'Maria Santos', ...overrides} = {}) {
  return createDocument('patients', {
    practiceId: dentist.orgId,
    fullName,
    birthYear: 1968,
    reference: null,
    searchPrefixes: getPatientSearchPrefixes({fullName, ...overrides}),
    createdAt: new Date(),
    lastActivityAt: new Date(),
    deletedAt: null,
    ...overrides,
  });
}

export function createLabLink(dentist, labOwner) {
  return writeDocument(`labLinks/${dentist.orgId}_${labOwner.orgId}`, {
    practiceId: dentist.orgId,
    labId: labOwner.orgId,
    createdAt: new Date(),
    lastSentAt: null,
  });
}

/** Creates a subscribed dentist with one patient, linked to a subscribed lab with one crown in its catalogue. */
export async function createScenario(overrides = {}) {
  const [dentist, labOwner] = await Promise.all([createDentist(overrides.dentist), createLabOwner(overrides.labOwner)]);
  const [patient, crown] = await Promise.all([
    createPatient(dentist),
    createServiceItem(labOwner),
    createLabLink(dentist, labOwner),
  ]);
  return {dentist, labOwner, patient, crown};
}

/** Builds a sendCase request for a crown on 36, with prescriptionOverrides applied. */
export function buildSendRequest({labOwner, patient, crown}, prescriptionOverrides) {
  return {
    caseId: randomUUID(),
    requestId: randomUUID(),
    estimatedTotalPrice: crown.unitPrice,
    prescription: {
      patientId: patient.id,
      labId: labOwner.orgId,
      lines: [{serviceItemId: crown.id, teeth: [36], shade: 'A2'}],
      photos: [],
      dueDate: getDateInDays(10),
      notes: '',
      ...prescriptionOverrides,
    },
  };
}

/** Sends a case through the sendCase callable and returns its document. */
export async function createSentCase(scenario, prescriptionOverrides) {
  const request = buildSendRequest(scenario, prescriptionOverrides);
  await callAs(scenario.dentist, 'sendCase', request);
  return readDocument(`cases/${request.caseId}`);
}

export function transitionCase(account, labCase, toStatus, transitionFields) {
  return callAs(account, 'transitionCase', {
    caseId: labCase.id,
    requestId: randomUUID(),
    toStatus,
    ...transitionFields,
  });
}

export async function createCompletedCase(scenario, prescriptionOverrides) {
  const labCase = await createSentCase(scenario, prescriptionOverrides);
  await transitionCase(scenario.labOwner, labCase, 'accepted');
  await transitionCase(scenario.labOwner, labCase, 'completed');
  return readDocument(`cases/${labCase.id}`);
}
