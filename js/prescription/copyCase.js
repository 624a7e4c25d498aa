import {clearServiceItem} from './lines/lineEdits';

function copyLine(line) {
  const {id, groupKind, teeth, ponticTeeth, serviceItemId, itemName, materialDetail, shade, details} = line;
  const quantity = line.pricingUnit === 'item' ? line.quantity : null;
  return {id, groupKind, teeth, ponticTeeth, serviceItemId, itemName, materialDetail, shade, quantity, details};
}

/** The due date and the disinfection statement applied to the original shipment, so they are not copied. */
function copyPrescription({patientId, patientName, notes}, lines) {
  return {patientId, patientName, notes, draftLines: lines.map(copyLine)};
}

/** A remake usually needs a new impression or scan, so the enclosures and the scan reference start empty. */
export function buildRemakeDraft(labCase, lines, reason) {
  const {id: caseId, caseNumber, labId, labName} = labCase;
  return {...copyPrescription(labCase, lines), labId, labName, remakeOf: {caseId, caseNumber, reason}};
}

export function buildDraftForAnotherLab(labCase, lines) {
  const {enclosures, scanReference} = labCase;
  return {...copyPrescription(labCase, lines.map(clearServiceItem)), enclosures, scanReference};
}
