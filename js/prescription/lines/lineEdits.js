import {DETAIL_FIELDS_BY_TYPE} from '../../../functions/domain/designDetails';
import {generateId} from '../../utilities/generateId';

/**
 * Every design detail, unset. react-hook-form fills an undefined field from the default values at the same index,
 * which would move a removed line's details to the line that follows it.
 */
export const EMPTY_DETAILS = Object.fromEntries(
  Object.values(DETAIL_FIELDS_BY_TYPE)
    .flat()
    .map(fieldName => [fieldName, null]),
);

export function createLine({groupKind, teeth, ponticTeeth = []}) {
  return {
    id: generateId(),
    groupKind,
    teeth,
    ponticTeeth,
    serviceItemId: null,
    itemName: '',
    materialDetail: '',
    shade: '',
    quantity: '1',
    details: EMPTY_DETAILS,
  };
}

/** Reports whether line holds only teeth. */
export function isBlankLine({serviceItemId, shade, materialDetail, details}) {
  return ![serviceItemId, shade, materialDetail, ...Object.values(details)].some(Boolean);
}

export function setServiceItem(line, {id, name}) {
  return {...line, serviceItemId: id, itemName: name};
}

export function clearServiceItem(line) {
  return setServiceItem(line, {id: null, name: ''});
}

/** Replaces the line that has lineId with buildReplacement(line), which is one line or an array of lines. */
export function replaceLine(lines, lineId, buildReplacement) {
  return lines.flatMap(line => (line.id === lineId ? buildReplacement(line) : line));
}

export function removeLine(lines, lineId) {
  return lines.filter(line => line.id !== lineId);
}

/** Divides a line into toothGroups. Each tooth keeps the item, shade and details that it had. */
export function splitLine(lines, lineId, toothGroups) {
  // A typed quantity counted the whole line, so repeating it would multiply the order.
  return replaceLine(lines, lineId, line =>
    toothGroups.map(teeth => ({...line, id: generateId(), teeth, quantity: '1'})),
  );
}

/** Inserts a blank line on the same teeth after the line that has lineId. */
export function addLineOnSameTeeth(lines, lineId) {
  return replaceLine(lines, lineId, line => [line, createLine(line)]);
}
