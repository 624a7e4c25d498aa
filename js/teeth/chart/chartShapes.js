import {formatTooth, isPrimaryTooth, sortTeeth} from '../../../functions/domain/teeth';
import {buildOpenPath, CHART_CENTER, CHART_WIDTH, TOOTH_GEOMETRY} from './chartGeometry';

// A shape is {tag, text, ...SVG attributes}: plain data that both the screen and print render.

const SIDE_LABEL_INSET = 9;
const AXIS_INSET = 22;

function buildPath(d, attributes) {
  return {tag: 'path', d, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round', ...attributes};
}

function buildLabel(text, {x, y}, {fill, fontSize = 12.5, fontWeight = '600'}) {
  // The baseline is offset by hand, because the platforms implement alignmentBaseline differently.
  return {tag: 'text', text, x, y: y + fontSize * 0.36, textAnchor: 'middle', fill, fontSize, fontWeight};
}

function buildAxisShapes(hasPrimaryTeeth, strings, colors) {
  const {x, y} = CHART_CENTER;
  const archLabelOffset = hasPrimaryTeeth ? 187 : 120;
  const labelStyle = {fill: colors.label};
  return [
    buildPath(`M${AXIS_INSET},${y}H${CHART_WIDTH - AXIS_INSET}M${x},${y - 96}V${y + 96}`, {
      stroke: colors.axis,
      strokeWidth: 0.8,
      strokeDasharray: '2 5',
    }),
    buildLabel(strings.teeth.right, {x: SIDE_LABEL_INSET, y}, labelStyle),
    buildLabel(strings.teeth.left, {x: CHART_WIDTH - SIDE_LABEL_INSET, y}, labelStyle),
    buildLabel(strings.teeth.upper, {x, y: y - archLabelOffset}, labelStyle),
    buildLabel(strings.teeth.lower, {x, y: y + archLabelOffset}, labelStyle),
  ];
}

function buildBridgeBand({teeth}, colors) {
  const centers = sortTeeth(teeth).map(toothNumber => TOOTH_GEOMETRY[toothNumber].center);
  return buildPath(buildOpenPath(centers), {stroke: colors.band, strokeWidth: isPrimaryTooth(teeth[0]) ? 35 : 47});
}

/** Builds what lies behind the teeth: the axes, their labels and a band under each bridge. */
export function buildBackgroundShapes({lines, hasPrimaryTeeth, strings, colors}) {
  const bridges = lines.filter(({groupKind}) => groupKind === 'bridge');
  return [
    ...buildAxisShapes(hasPrimaryTeeth, strings, colors),
    ...bridges.map(bridge => buildBridgeBand(bridge, colors)),
  ];
}

function getToothStyle(state, colors) {
  const marked = {stroke: colors.selectedOutline, strokeWidth: 1.8};
  return {
    unselected: {crown: {fill: colors.enamel, stroke: colors.outline, strokeWidth: 1.1}, fissure: colors.fissure},
    selected: {crown: {...marked, fill: colors.selectedEnamel}, fissure: colors.selectedFissure},
    pontic: {crown: {...marked, fill: colors.pontic, strokeDasharray: '3 4'}, fissure: 'none'},
    anchor: {crown: {...marked, fill: colors.band, strokeWidth: 3}, fissure: colors.selectedOutline},
  }[state];
}

export function buildToothShapes({toothNumber, state, notation, colors}) {
  const {outlinePath, fissurePath, labelCenter} = TOOTH_GEOMETRY[toothNumber];
  const {crown, fissure} = getToothStyle(state, colors);
  const isMarked = state !== 'unselected';
  return [
    buildPath(outlinePath, crown),
    buildPath(fissurePath, {stroke: fissure, strokeWidth: 1.2}),
    buildLabel(formatTooth(toothNumber, notation), labelCenter, {
      fill: isMarked ? colors.selectedOutline : colors.label,
      fontSize: notation === 'palmer' || isPrimaryTooth(toothNumber) ? 11 : 12.5,
      fontWeight: isMarked ? '700' : '500',
    }),
  ];
}
