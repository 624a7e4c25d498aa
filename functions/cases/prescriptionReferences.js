import {readDocument, readDocumentBatch} from '../common/documents.js';
import {createInputRefusal} from '../common/refusals.js';
import {getLocalDate} from '../domain/dates.js';
import {getFieldErrors} from '../domain/fields.js';
import {getCaseIdFromPath} from '../domain/photoPaths.js';
import {buildSendablePrescriptionSchema} from '../domain/prescription.js';

/** Reads outside the transaction, because concurrent sends write these documents and would contend for their locks. */
export async function readReferences(prescription, dentist) {
  const serviceItemIds = [...new Set(prescription.lines.map(line => line.serviceItemId))];
  const [[labLink, patient, ...serviceItems], originalCase] = await Promise.all([
    readDocumentBatch([
      `labLinks/${dentist.orgId}_${prescription.labId}`,
      `patients/${prescription.patientId}`,
      ...serviceItemIds.map(serviceItemId => `serviceItems/${serviceItemId}`),
    ]),
    prescription.remakeOf && readDocument(`cases/${prescription.remakeOf.caseId}`),
  ]);
  return {labLink, patient, originalCase, serviceItems: serviceItems.filter(Boolean)};
}

function validateCatalogue({prescription, lab, labLink, serviceItems}) {
  if (!labLink || lab.deletedAt) {
    return {labId: 'lab-unavailable'};
  }
  const activeIds = serviceItems.filter(({labId, active}) => labId === lab.id && active).map(({id}) => id);
  const fieldErrors = {};
  prescription.lines.forEach((line, index) => {
    if (!activeIds.includes(line.serviceItemId)) {
      fieldErrors[`lines.${index}.serviceItemId`] = 'item-unavailable';
    }
  });
  return fieldErrors;
}

function validatePatient({dentist, patient}) {
  return patient?.practiceId === dentist.orgId && !patient.deletedAt ? {} : {patientId: 'patient-unavailable'};
}

function validateRemake({prescription, dentist, originalCase}) {
  const isOwnCompletedCase = originalCase?.practiceId === dentist.orgId && originalCase.status === 'completed';
  return prescription.remakeOf && !isOwnCompletedCase ? {'remakeOf.caseId': 'remake-unavailable'} : {};
}

function validatePhotoPaths({caseId, prescription}) {
  const fieldErrors = {};
  prescription.photos.forEach((photo, index) => {
    if (getCaseIdFromPath(photo.storagePath) !== caseId) {
      fieldErrors[`photos.${index}.storagePath`] = 'invalid-photo-path';
    }
  });
  return fieldErrors;
}

function validateDueDate({prescription, dentist, sentAt}) {
  const today = getLocalDate(sentAt, dentist.organization.timeZone);
  return getFieldErrors(buildSendablePrescriptionSchema(today).pick({dueDate: true}).safeParse(prescription));
}

/** Refuses submission with every field that the current date or the referenced documents make invalid. */
export function assertSendable(submission) {
  const fieldErrors = {
    ...validatePatient(submission),
    ...validateCatalogue(submission),
    ...validatePhotoPaths(submission),
    ...validateDueDate(submission),
    ...validateRemake(submission),
  };
  if (Object.keys(fieldErrors).length > 0) {
    throw createInputRefusal(fieldErrors);
  }
}
