const SEGMENT_COUNT = 90;
// An ellipse (exponent 2) is too pointed at the incisors.
const SUPERELLIPSE_EXPONENT = 2.25;

export function getDistance(firstPoint, secondPoint) {
  return Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
}

/** Approximates the upper left quadrant of an arch around the origin by segments, from the midline backwards. */
export function buildArchCurve(radiusX, radiusY) {
  const points = Array.from({length: SEGMENT_COUNT + 1}, (_, index) => {
    const angle = (index / SEGMENT_COUNT) * (Math.PI / 2);
    const power = 2 / SUPERELLIPSE_EXPONENT;
    return {x: radiusX * Math.sin(angle) ** power, y: -radiusY * Math.cos(angle) ** power};
  });
  const segments = [];
  let length = 0;
  for (let index = 0; index < SEGMENT_COUNT; index += 1) {
    segments.push({start: points[index], end: points[index + 1], offset: length});
    length += getDistance(points[index], points[index + 1]);
  }
  return {segments, length};
}

/** Returns the point at arcLength along curve, and the unit tangent there. */
export function getCurvePosition(curve, arcLength) {
  const {start, end, offset} = curve.segments.findLast(segment => segment.offset <= arcLength);
  const segmentLength = getDistance(start, end);
  const tangent = {x: (end.x - start.x) / segmentLength, y: (end.y - start.y) / segmentLength};
  const remainder = arcLength - offset;
  return {point: {x: start.x + tangent.x * remainder, y: start.y + tangent.y * remainder}, tangent};
}
