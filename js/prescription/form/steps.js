export const STEP_NAMES = ['patient', 'teeth', 'lines', 'photos', 'details', 'review'];

const STEP_NAMES_BY_FIELD = {patientId: 'patient', labId: 'patient', lines: 'teeth', photos: 'photos'};

function getFieldPosition(path) {
  const [fieldName, lineIndex, lineFieldName] = path.split('.');
  if (fieldName === 'lines' && lineFieldName && lineFieldName !== 'teeth') {
    return {stepName: 'lines', lineIndex: Number(lineIndex)};
  }
  return {stepName: STEP_NAMES_BY_FIELD[fieldName] ?? 'details', lineIndex: 0};
}

function comparePositions(first, second) {
  return STEP_NAMES.indexOf(first.stepName) - STEP_NAMES.indexOf(second.stepName) || first.lineIndex - second.lineIndex;
}

/** Returns the position {stepName, lineIndex} of the first field in fieldErrors, or Review when there is none. */
export function findFirstInvalidPosition(fieldErrors) {
  return Object.keys(fieldErrors).map(getFieldPosition).sort(comparePositions)[0] ?? {stepName: 'review'};
}
