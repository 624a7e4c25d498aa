import {ALL_TEETH, PERMANENT_TEETH, PRIMARY_TEETH} from '../../../functions/domain/teeth';
import {CHART_CENTER, findNearestTooth, getChartTeeth, TOOTH_GEOMETRY} from '../chart/chartGeometry';

function getCorners({x, y}, halfWidth, halfHeight) {
  return [-1, 1].flatMap(signX => [-1, 1].map(signY => ({x: x + signX * halfWidth, y: y + signY * halfHeight})));
}

function findMismatchedTeeth(getPoints) {
  return ALL_TEETH.filter(toothNumber =>
    getPoints(TOOTH_GEOMETRY[toothNumber]).some(point => findNearestTooth(point, ALL_TEETH) !== toothNumber),
  );
}

it.each([
  [16, -1, -1],
  [26, 1, -1],
  [36, 1, 1],
  [46, -1, 1],
  [55, -1, -1],
  [65, 1, -1],
  [75, 1, 1],
  [85, -1, 1],
])('draws tooth %i in the direction (%i, %i) from the centre', (toothNumber, expectedSignX, expectedSignY) => {
  const {x, y} = TOOTH_GEOMETRY[toothNumber].center;

  expect([Math.sign(x - CHART_CENTER.x), Math.sign(y - CHART_CENTER.y)]).toEqual([expectedSignX, expectedSignY]);
});

it.each([[PERMANENT_TEETH.upper], [PERMANENT_TEETH.lower], [PRIMARY_TEETH.upper], [PRIMARY_TEETH.lower]])(
  'draws %j from left to right',
  teeth => {
    const positions = teeth.map(toothNumber => TOOTH_GEOMETRY[toothNumber].center.x);

    expect(positions).toEqual([...positions].sort((first, second) => first - second));
  },
);

it('gives a touch anywhere on a number to its tooth', () => {
  expect(findMismatchedTeeth(({labelCenter}) => getCorners(labelCenter, 10, 5))).toEqual([]);
});

it('gives a touch near the edge of a crown to its tooth', () => {
  expect(findMismatchedTeeth(({center, radius}) => getCorners(center, radius * 0.7, radius * 0.7))).toEqual([]);
});

it('extends a wedge to the edge of the chart', () => {
  const point = {x: 0, y: TOOTH_GEOMETRY[17].labelCenter.y};

  expect(findNearestTooth(point, ALL_TEETH)).toBe(17);
});

it('gives the area of a hidden primary tooth to the permanent tooth beside it', () => {
  expect(findNearestTooth(TOOTH_GEOMETRY[55].center, getChartTeeth(false))).toBe(18);
});
