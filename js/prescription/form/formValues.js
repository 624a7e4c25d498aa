import {pickDetails} from '../../../functions/domain/designDetails';
import {buildIntegerSchema, buildIntegerTextSchema} from '../../../functions/domain/fields';
import {MAX_QUANTITY} from '../../../functions/domain/limits';
import {EMPTY_DETAILS} from '../lines/lineEdits';

export const quantityTextSchema = buildIntegerTextSchema(1, MAX_QUANTITY).pipe(buildIntegerSchema(1, MAX_QUANTITY));

function buildFormLine(draftLine) {
  return {...draftLine, quantity: String(draftLine.quantity ?? 1), details: {...EMPTY_DETAILS, ...draftLine.details}};
}

export function parseQuantity(quantityText) {
  return quantityTextSchema.safeParse(quantityText).data ?? null;
}

function buildDraftLine(formLine) {
  const details = pickDetails(formLine.details, Object.keys(EMPTY_DETAILS));
  return {...formLine, quantity: parseQuantity(formLine.quantity), details};
}

/** Photos are not form values, because the outbox adds them to the stored draft. dueDate is null until it is picked. */
export function buildFormValues(draft) {
  const {patientId, patientName, labId, labName, dueDate, notes, enclosures, scanReference, disinfected} = draft;
  return {
    patientId,
    patientName,
    labId,
    labName,
    lines: draft.draftLines.map(buildFormLine),
    remakeOf: draft.remakeOf,
    dueDate,
    notes,
    enclosures,
    scanReference,
    disinfected,
  };
}

export function buildDraftFields({lines, ...fields}) {
  return {...fields, draftLines: lines.map(buildDraftLine)};
}
