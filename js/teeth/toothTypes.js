import {getToothPosition, isPrimaryTooth} from '../../functions/domain/teeth';

const ANTERIOR_TYPES = ['centralIncisor', 'lateralIncisor', 'canine'];
const PERMANENT_TYPES = [
  ...ANTERIOR_TYPES,
  'firstPremolar',
  'secondPremolar',
  'firstMolar',
  'secondMolar',
  'thirdMolar',
];
const PRIMARY_TYPES = [...ANTERIOR_TYPES, 'firstMolar', 'secondMolar'];

export function getToothType(toothNumber) {
  const types = isPrimaryTooth(toothNumber) ? PRIMARY_TYPES : PERMANENT_TYPES;
  return types[getToothPosition(toothNumber) - 1];
}
