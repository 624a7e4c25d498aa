import {readDocument} from '../common/documents.js';
import {createInputRefusal} from '../common/refusals.js';
import {getLocalDate} from '../domain/dates.js';
import {getFieldErrors} from '../domain/fields.js';
import {getCaseIdFromPath} from '../domain/photoPaths.js';
import {buildSendablePrescriptionSchema} from '../domain/prescription.js';

/**
 * Reads the documents that prescription refers to. Only the lab is read in transaction, which orders the send against
 * the lab's deletion. Concurrent sends write the others, and would contend for their locks.
 */
export async function readReferences(transaction, prescription, dentist) {
  const serviceItemIds = [...new Set(prescription.lines.map(line => line.serviceItemId))];
  const [lab, labLink, patient, originalCase, ...serviceItems] = await Promise.all([
    readDocument(`organizations/${prescription.labId}`, transaction),
    readDocument(`labLinks/${dentist.orgId}_${prescription.labId}`),
    readDocument(`patients/${prescription.patientId}`),
    prescription.remakeOf && readDocument(`cases/${prescription.remakeOf.caseId}`),
    ...serviceItemIds.map(serviceItemId => readDocument(`serviceItems/${serviceItemId}`)),
  ]);
  return {lab, labLink, patient, originalCase, serviceItems: serviceItems.filter(Boolean)};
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
