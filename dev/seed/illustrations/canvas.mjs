export const CANVAS_WIDTH = 1600;
export const CANVAS_HEIGHT = 1200;

// Cervical, body and incisal colours.
const COLORS_BY_SHADE = {
  B1: ['#E6D3AE', '#F6F0E0', '#D9DCDC'],
  A1: ['#E2CBA0', '#F3E9D3', '#D6D8D6'],
  A2: ['#DCBF8C', '#EFE0C2', '#D2D2CC'],
  A3: ['#D2AF76', '#E8D5B0', '#CDCAC0'],
};

function drawStops(stops) {
  return stops
    .map(([offset, color, opacity = 1]) => `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`)
    .join('');
}

function drawVerticalGradient(id, ...stops) {
  return `<linearGradient id="${id}" x2="0" y2="1">${drawStops(stops)}</linearGradient>`;
}

function drawRadialGradient(id, ...stops) {
  return `<radialGradient id="${id}" r="0.62">${drawStops(stops)}</radialGradient>`;
}

function drawBlurFilter(id, deviation) {
  return `<filter id="${id}" x="-0.25" y="-0.25" width="1.5" height="1.5" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="${deviation}"/>
  </filter>`;
}

/** Wraps content in an SVG document whose x axis starts at the midline, with the paints that every view uses. */
export function drawCanvas(shade, content) {
  const [cervical, body, incisal] = COLORS_BY_SHADE[shade];
  const left = -CANVAS_WIDTH / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}">
    <defs>
      ${drawVerticalGradient('enamel', [0, cervical], [0.38, body], [0.74, body], [0.93, incisal], [1, body])}
      ${drawVerticalGradient('gingiva', [0, '#8E2F3F'], [0.3, '#C9566A'], [0.62, '#EC9A9F'], [1, '#DE7785'])}
      ${drawRadialGradient('occlusalEnamel', [0, cervical], [0.42, body], [0.66, body], [1, cervical])}
      ${drawRadialGradient('dentin', [0, '#EDD29B'], [1, '#C59A56'])}
      ${drawRadialGradient('contour', [0.55, '#6B4A22', 0], [1, '#6B4A22', 0.34])}
      ${drawRadialGradient('palate', [0, '#F0B0AC'], [0.55, '#D9757F'], [1, '#B8495C'])}
      ${drawRadialGradient('stone', [0, '#B9CDD6'], [1, '#7F9BA9'])}
      ${drawRadialGradient('highlight', [0, '#FFF', 0.75], [0.8, '#FFF', 0])}
      ${drawRadialGradient('vignette', [0.62, '#0B0709', 0], [1, '#0B0709', 0.8])}
      <linearGradient id="steel">
        ${drawStops([
          [0, '#8C949B'],
          [0.35, '#F1F4F6'],
          [1, '#9AA2A9'],
        ])}
      </linearGradient>
      ${drawBlurFilter('smallBlur', 1.4)}
      ${drawBlurFilter('largeBlur', 6)}
    </defs>
    <rect x="${left}" width="100%" height="100%" fill="#140D10"/>
    ${content}
    <rect x="${left}" width="100%" height="100%" fill="url(#vignette)"/>
  </svg>`;
}

/** Draws both quadrants of an arch. The patient's right quadrant is mirrored onto the viewer's left. */
export function drawQuadrants(arch, drawQuadrant) {
  const [rightDigit, leftDigit] = arch === 'upper' ? [1, 2] : [4, 3];
  return `<g transform="scale(-1 1)">${drawQuadrant(rightDigit)}</g>${drawQuadrant(leftDigit)}`;
}
