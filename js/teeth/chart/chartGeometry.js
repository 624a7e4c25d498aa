import {curveCatmullRom, curveCatmullRomClosed, line} from 'd3-shape';
import {
  ALL_TEETH,
  getToothArch,
  getToothPosition,
  getToothQuadrant,
  isPrimaryTooth,
} from '../../../functions/domain/teeth';
import {getToothType} from '../toothTypes';
import {buildArchCurve, getCurvePosition, getDistance} from './archCurve';
import {CROWN_SHAPES} from './crownShapes';

export const CHART_WIDTH = 344;
export const CHART_HEIGHT = 536;
export const CHART_VIEW_BOX = `0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`;
export const CHART_CENTER = {x: CHART_WIDTH / 2, y: CHART_HEIGHT / 2};

const ARCH_OFFSET = 10;
const TOOTH_GAP = 1;
const PERMANENT_LABEL_OFFSET = {x: 17, y: 13};
// A primary tooth's number lies between two rows of teeth, and must be nearer to its own.
const PRIMARY_LABEL_OFFSET = {x: 13.5, y: 11};
const LABEL_RADIUS = 10;

// widths are relative and scaled to fill the curve; depths are in chart units. Both start at the midline.
const PERMANENT_CURVE = buildArchCurve(118, 222);
const PERMANENT_LAYOUTS = {
  upper: {curve: PERMANENT_CURVE, widths: [33, 28, 30, 29, 29, 43, 40, 37], depths: [28, 26, 31, 36, 36, 43, 42, 39]},
  lower: {curve: PERMANENT_CURVE, widths: [28, 28, 29, 29, 30, 45, 42, 38], depths: [25, 26, 30, 33, 35, 42, 41, 39]},
};
const PRIMARY_LAYOUT = {curve: buildArchCurve(52, 128), widths: [25, 23, 25, 31, 35], depths: [21, 20, 23, 28, 31]};

function createPathBuilder(curve) {
  return line(
    point => point.x,
    point => point.y,
  )
    .curve(curve)
    .digits(1);
}

export const buildOpenPath = createPathBuilder(curveCatmullRom);
const buildClosedPath = createPathBuilder(curveCatmullRomClosed);

function measureTooth(toothNumber) {
  const {curve, widths, depths} = isPrimaryTooth(toothNumber)
    ? PRIMARY_LAYOUT
    : PERMANENT_LAYOUTS[getToothArch(toothNumber)];
  const index = getToothPosition(toothNumber) - 1;
  const sumWidths = count => widths.slice(0, count).reduce((sum, width) => sum + width, 0);
  const scale = curve.length / sumWidths(widths.length);
  return {
    ...getCurvePosition(curve, (sumWidths(index) + widths[index] / 2) * scale),
    width: widths[index] * scale - TOOTH_GAP,
    depth: depths[index],
  };
}

function buildToothGeometry(toothNumber) {
  const {point, tangent, width, depth} = measureTooth(toothNumber);
  const normal = {x: tangent.y, y: -tangent.x};
  const arch = getToothArch(toothNumber);
  const shape = CROWN_SHAPES[arch][getToothType(toothNumber)];
  const labelOffset = isPrimaryTooth(toothNumber) ? PRIMARY_LABEL_OFFSET : PERMANENT_LABEL_OFFSET;
  // The patient's right is on the viewer's left.
  const signX = getToothQuadrant(toothNumber).endsWith('Right') ? -1 : 1;
  const signY = arch === 'upper' ? 1 : -1;

  function getChartPoint(offsetX, offsetY) {
    return {
      x: CHART_CENTER.x + signX * (point.x + offsetX),
      y: CHART_CENTER.y + signY * (point.y + offsetY - ARCH_OFFSET),
    };
  }

  function transformPoints(pointList) {
    return pointList.split(' ').map(pair => {
      const [x, y] = pair.split(',').map(coordinate => Number(coordinate) / 100);
      return getChartPoint(x * width * tangent.x - y * depth * normal.x, x * width * tangent.y - y * depth * normal.y);
    });
  }

  return {
    center: getChartPoint(0, 0),
    radius: width / 2,
    labelCenter: getChartPoint(normal.x * (depth / 2 + labelOffset.x), normal.y * (depth / 2 + labelOffset.y)),
    outlinePath: buildClosedPath(transformPoints(shape.outline)),
    fissurePath: shape.fissures.map(fissure => buildOpenPath(transformPoints(fissure))).join(''),
  };
}

/** {center, radius, labelCenter, outlinePath, fissurePath} by FDI number, in the units of CHART_VIEW_BOX. */
export const TOOTH_GEOMETRY = Object.fromEntries(
  ALL_TEETH.map(toothNumber => [toothNumber, buildToothGeometry(toothNumber)]),
);

export function getChartTeeth(hasPrimaryTeeth) {
  return ALL_TEETH.filter(toothNumber => hasPrimaryTeeth || !isPrimaryTooth(toothNumber));
}

/** Returns the member of teeth whose crown or number is nearest to point, which divides the chart into wedges. */
export function findNearestTooth(point, teeth) {
  const distances = teeth.map(toothNumber => {
    const {center, radius, labelCenter} = TOOTH_GEOMETRY[toothNumber];
    return Math.min(getDistance(point, center) - radius, getDistance(point, labelCenter) - LABEL_RADIUS);
  });
  return teeth[distances.indexOf(Math.min(...distances))];
}
