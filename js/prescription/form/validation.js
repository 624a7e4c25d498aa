import memoize from 'lodash.memoize';
import {getFieldErrors} from '../../../functions/domain/fields';
import {buildSendablePrescriptionSchema} from '../../../functions/domain/prescription';
import {findServiceItem} from '../../../functions/domain/serviceItem';
import {buildPrescription} from '../../outbox/drafts';
import {getDueDate} from './estimates';
import {buildDraftFields, quantityTextSchema} from './formValues';

// zod compiles each new object schema when it first parses, and every tooth tap validates the form.
const getSendableSchema = memoize(buildSendablePrescriptionSchema);

/** Builds the draft fields that Send submits: the form's values with the due date that Review shows. */
export function buildSentFields(values, references) {
  return {...buildDraftFields(values), dueDate: getDueDate(values, references)};
}

function validateLineItem(line, serviceItems) {
  const serviceItem = findServiceItem(serviceItems, line);
  if (serviceItems && line.serviceItemId && !serviceItem) {
    return [['serviceItemId', 'item-unavailable']];
  }
  const quantityError = serviceItem?.pricingUnit === 'item' && quantityTextSchema.safeParse(line.quantity).error;
  return quantityError ? [['quantity', quantityError.issues[0].message]] : [];
}

/** A reference that has not loaded is undefined, and is left for the server to check. */
function validateReferences({patientId, labId, lines}, {patient, lab, serviceItems}) {
  const lineErrors = lines.flatMap((line, index) =>
    validateLineItem(line, serviceItems).map(([fieldName, code]) => [`lines.${index}.${fieldName}`, code]),
  );
  return {
    ...(patientId && (patient === null || patient?.deletedAt) && {patientId: 'patient-unavailable'}),
    ...(labId && lab === null && {labId: 'lab-unavailable'}),
    ...Object.fromEntries(lineErrors),
  };
}

/** Maps the path of each invalid field of values to its validation code, as the sendCase callable does. */
export function validatePrescription(values, references) {
  const prescription = buildPrescription({...buildSentFields(values, references), draftPhotos: []});
  const parseResult = getSendableSchema(references.today).safeParse(prescription);
  return {...validateReferences(values, references), ...getFieldErrors(parseResult)};
}

/** Returns the first validation code of the line at lineIndex, if it has one. */
export function findLineError(fieldErrors, lineIndex) {
  return Object.entries(fieldErrors).find(([path]) => path.startsWith(`lines.${lineIndex}.`))?.[1];
}
