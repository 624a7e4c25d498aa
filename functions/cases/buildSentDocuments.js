import {randomUUID} from 'node:crypto';
import {DETAIL_FIELDS_BY_TYPE, pickDetails} from '../domain/designDetails.js';
import {getLineQuantity, getTotalPrice, priceLine} from '../domain/pricing.js';
import {getCaseSearchPrefixes} from '../domain/search.js';
import {findServiceItem} from '../domain/serviceItem.js';
import {getLinesTeeth} from '../domain/teeth.js';

function buildLines({caseId, prescription, serviceItems}) {
  return prescription.lines.map((line, index) => {
    const {name, restorationType, material, pricingUnit} = findServiceItem(serviceItems, line);
    return {
      id: line.id ?? randomUUID(),
      caseId,
      index,
      serviceItemId: line.serviceItemId,
      itemName: name,
      restorationType,
      material,
      pricingUnit,
      groupKind: line.groupKind,
      teeth: line.teeth,
      ponticTeeth: line.ponticTeeth,
      materialDetail: line.materialDetail,
      shade: line.shade,
      quantity: getLineQuantity(line, pricingUnit),
      details: pickDetails(line.details, DETAIL_FIELDS_BY_TYPE[restorationType]),
    };
  });
}

function buildPhotos({caseId, prescription}) {
  return prescription.photos.map((photo, index) => ({...photo, caseId, index, takenAt: new Date(photo.takenAt)}));
}

function buildLineSummary({id, itemName, restorationType, groupKind, teeth, ponticTeeth, shade, quantity}) {
  return {id, itemName, restorationType, groupKind, teeth, ponticTeeth, shade, quantity};
}

function buildRemakeOf({prescription, lab, originalCase}) {
  // Both labs read their own case document, so a link between two labs would disclose one's case to the other.
  if (originalCase?.labId !== lab.id) {
    return null;
  }
  return {caseId: originalCase.id, caseNumber: originalCase.caseNumber, reason: prescription.remakeOf.reason};
}

function buildCase(submission, lines) {
  const {caseId, caseNumber, prescription, dentist, lab, patient, sentAt, createdAt = sentAt} = submission;
  const practice = dentist.organization;
  return {
    id: caseId,
    caseNumber,
    status: 'sent',
    practiceId: practice.id,
    practiceName: practice.name,
    dentistId: dentist.userId,
    dentistName: dentist.displayName,
    labId: lab.id,
    labName: lab.name,
    labOwnerId: lab.ownerId,
    labTimeZone: lab.timeZone,
    patientId: patient.id,
    patientName: patient.fullName,
    patientBirthYear: patient.birthYear,
    patientReference: patient.reference,
    teeth: getLinesTeeth(lines),
    lineSummaries: lines.map(buildLineSummary),
    photoCount: prescription.photos.length,
    notes: prescription.notes,
    dueDate: prescription.dueDate,
    enclosures: prescription.enclosures,
    scanReference: prescription.scanReference,
    disinfected: prescription.disinfected,
    remakeOf: buildRemakeOf(submission),
    remakes: [],
    searchPrefixes: getCaseSearchPrefixes({
      patientName: patient.fullName,
      caseNumber,
      practiceName: practice.name,
      labName: lab.name,
    }),
    assigneeId: null,
    assigneeName: null,
    proposedDueDate: null,
    delayReason: null,
    shippingNote: null,
    declineReason: null,
    declinedAt: null,
    unacknowledgedAmendmentCount: 0,
    unreadCounts: {practice: 0, lab: 0},
    createdAt,
    updatedAt: sentAt,
    sentAt,
    acceptedAt: null,
    completedAt: null,
    closedAt: null,
  };
}

function buildCasePrice({caseId, caseNumber, dentist, lab, patient, serviceItems}, lines) {
  const pricedLines = lines.map(line => ({
    lineId: line.id,
    itemName: line.itemName,
    restorationType: line.restorationType,
    teeth: line.teeth,
    ...priceLine(line, findServiceItem(serviceItems, line)),
  }));
  return {
    id: caseId,
    labId: lab.id,
    practiceId: dentist.organization.id,
    currency: lab.currency,
    totalPrice: getTotalPrice(pricedLines),
    lines: pricedLines,
    caseNumber,
    patientName: patient.fullName,
    practiceName: dentist.organization.name,
    completedAt: null,
    completedMonth: null,
  };
}

/**
 * Builds the documents of a newly sent case, each as {id, ...fields}.
 *
 * submission is {caseId, caseNumber, prescription, dentist, lab, patient, serviceItems, originalCase, createdAt,
 * sentAt}. prescription is the output of prescriptionSchema, dentist is {userId, displayName, organization}, and the
 * instants are Dates. originalCase (of a remake) and createdAt are optional.
 */
export function buildSentDocuments(submission) {
  const lines = buildLines(submission);
  return {
    labCase: buildCase(submission, lines),
    lines,
    photos: buildPhotos(submission),
    casePrice: buildCasePrice(submission, lines),
  };
}
