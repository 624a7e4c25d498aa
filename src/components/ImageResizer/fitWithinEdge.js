/** Scales a size down so that its long edge is at most maxEdgePixels. It never scales up. */
export function fitWithinEdge({width, height}, maxEdgePixels) {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return {width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale))};
}
