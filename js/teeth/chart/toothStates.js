import {getLinesTeeth, isPrimaryTooth} from '../../../functions/domain/teeth';

/** Returns 'anchor', 'pontic', 'selected' or 'unselected'. */
export function getToothState(toothNumber, lines, anchorTooth) {
  if (toothNumber === anchorTooth) {
    return 'anchor';
  }
  if (lines.some(line => line.ponticTeeth.includes(toothNumber))) {
    return 'pontic';
  }
  return lines.some(line => line.teeth.includes(toothNumber)) ? 'selected' : 'unselected';
}

export function includesPrimaryTeeth(lines) {
  return getLinesTeeth(lines).some(isPrimaryTooth);
}
