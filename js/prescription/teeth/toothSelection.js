import {
  canSpanTeeth,
  getFullArchTeeth,
  getToothArch,
  getToothSpan,
  isPrimaryTooth,
  PRIMARY_TEETH,
  sortTeeth,
} from '../../../functions/domain/teeth';
import {createLine, isBlankLine, replaceLine} from '../lines/lineEdits';

function includesAnyTooth(line, teeth) {
  return teeth.some(toothNumber => line.teeth.includes(toothNumber));
}

function isSingleLine(line) {
  return line.groupKind === 'single';
}

function isBlankSingleLine(line) {
  return isSingleLine(line) && isBlankLine(line);
}

function findBridges(lines, teeth) {
  return lines.filter(line => line.groupKind === 'bridge' && includesAnyTooth(line, teeth));
}

function removeTeeth(lines, removedTeeth, isAffected) {
  const isKept = toothNumber => !removedTeeth.includes(toothNumber);
  return lines
    .map(line => (isAffected(line) ? {...line, teeth: line.teeth.filter(isKept)} : line))
    .filter(line => line.teeth.length > 0);
}

/** A tooth joins only a blank line, so it never inherits an item or a shade. A second line on a tooth stays apart. */
function addSingleTooth(lines, toothNumber) {
  const sharesTeeth = line => lines.some(other => other !== line && includesAnyTooth(other, line.teeth));
  const blankLine = lines.find(line => isBlankSingleLine(line) && !sharesTeeth(line));
  return blankLine
    ? replaceLine(lines, blankLine.id, line => ({...line, teeth: sortTeeth([...line.teeth, toothNumber])}))
    : [...lines, createLine({groupKind: 'single', teeth: [toothNumber]})];
}

function pressSingleTooth({lines}, toothNumber) {
  if (lines.some(line => isSingleLine(line) && line.teeth.includes(toothNumber))) {
    return {lines: removeTeeth(lines, [toothNumber], isSingleLine)};
  }
  if (lines.some(line => line.ponticTeeth.includes(toothNumber))) {
    return {lines, errorName: 'ponticTooth'};
  }
  return {lines: addSingleTooth(lines, toothNumber)};
}

function togglePontic(lines, toothNumber) {
  const bridges = findBridges(lines, [toothNumber]);
  const [bridge] = bridges;
  const ponticTeeth = bridge.ponticTeeth.includes(toothNumber)
    ? bridge.ponticTeeth.filter(ponticTooth => ponticTooth !== toothNumber)
    : sortTeeth([...bridge.ponticTeeth, toothNumber]);
  if (ponticTeeth.length === bridge.teeth.length) {
    return {lines, errorName: 'lastRetainer'};
  }
  return {lines: lines.map(line => (bridges.includes(line) ? {...line, ponticTeeth} : line))};
}

function completeBridge({lines, anchorTooth}, toothNumber) {
  const teeth = getToothSpan(anchorTooth, toothNumber);
  if (findBridges(lines, teeth).length > 0) {
    return {lines, errorName: 'overlappingBridge'};
  }
  const bridge = createLine({groupKind: 'bridge', teeth, ponticTeeth: teeth.slice(1, -1)});
  return {lines: [...removeTeeth(lines, teeth, isBlankSingleLine), bridge]};
}

function pressBridgeTooth({lines, anchorTooth}, toothNumber) {
  if (toothNumber === anchorTooth) {
    return {lines};
  }
  if (anchorTooth && canSpanTeeth(anchorTooth, toothNumber)) {
    return completeBridge({lines, anchorTooth}, toothNumber);
  }
  const isInBridge = findBridges(lines, [toothNumber]).length > 0;
  return isInBridge ? togglePontic(lines, toothNumber) : {lines, anchorTooth: toothNumber};
}

function pressArchTooth({lines}, toothNumber) {
  const otherLines = lines.filter(line => !(line.groupKind === 'arch' && canSpanTeeth(line.teeth[0], toothNumber)));
  if (otherLines.length < lines.length) {
    return {lines: otherLines};
  }
  const arch = getToothArch(toothNumber);
  const teeth = isPrimaryTooth(toothNumber) ? PRIMARY_TEETH[arch] : getFullArchTeeth(arch);
  return {lines: [...lines, createLine({groupKind: 'arch', teeth})]};
}

const HANDLERS_BY_GROUP_KIND = {single: pressSingleTooth, bridge: pressBridgeTooth, arch: pressArchTooth};

/**
 * Applies a press on toothNumber to selection {groupKind, lines, anchorTooth}, where anchorTooth is the first end of an
 * unfinished bridge. Returns {lines, anchorTooth, errorName}; errorName says why a press changed no line.
 */
export function pressTooth(selection, toothNumber) {
  return {anchorTooth: null, errorName: null, ...HANDLERS_BY_GROUP_KIND[selection.groupKind](selection, toothNumber)};
}
