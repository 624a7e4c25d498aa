import {drawCanvas, drawQuadrants} from './canvas.mjs';

// Outlines fill a 100 by 100 box, with the gum line at the top and the mesial side on the left.
const INCISOR = 'M1 55C4 28 26 0 56 0S99 30 100 58C100 76 98 92 86 97C66 101 26 100 9 99C1 98-1 80 1 55Z';
const CANINE = 'M1 58C4 26 24 0 52 0S99 28 99 56C99 72 84 84 66 93C56 99 48 102 38 97C18 88 0 82 1 58Z';
const PREPARATION = 'M10 34C18 12 36 0 56 0S88 14 93 34L85 39L78 74Q77 82 68 82H34Q25 82 24 74L18 39Z';

// [outline, x, y, width, height], from the midline outwards.
const UPPER_TEETH = [
  [INCISOR, 0, 300, 236, 310],
  [INCISOR, 232, 322, 172, 262],
  [CANINE, 396, 286, 148, 304],
  [CANINE, 526, 312, 110, 244],
  [CANINE, 616, 322, 88, 206],
  [CANINE, 682, 326, 84, 176],
];
const LOWER_TEETH = [
  [INCISOR, 0, 316, 144, 262],
  [INCISOR, 141, 318, 146, 260],
  [CANINE, 282, 304, 148, 296],
  [CANINE, 418, 346, 122, 264],
  [CANINE, 524, 392, 104, 240],
  [CANINE, 608, 440, 110, 220],
];
const GUM_OUTLINES = {
  upper: 'M-800 0H800V380Q760 440 640 440Q300 490 0 480Q-300 490-640 440Q-760 440-800 380Z',
  lower: 'M-800-80H800V440Q740 570 640 550Q300 470 0 470Q-300 470-640 550Q-740 570-800 440Z',
};

function drawCrown(outline) {
  return `<path d="${outline}" fill="url(#enamel)"/>
    <path d="${outline}" fill="url(#contour)" stroke="#6B4A2255" stroke-width="0.6"/>
    <g fill="none" stroke="#FFF" stroke-linecap="round" filter="url(#smallBlur)">
      <path d="M29 30Q19 52 22 76" stroke-width="4.5" opacity="0.8"/>
      <path d="M74 32Q81 50 78 68" stroke-width="3" opacity="0.45"/>
      <path d="M41 62L40 86M61 62L62 85" stroke-width="3" opacity="0.25"/>
    </g>
    <ellipse cx="48" cy="40" rx="24" ry="24" fill="url(#highlight)" opacity="0.4"/>`;
}

function drawPreparation() {
  return `<path d="${PREPARATION}" fill="url(#dentin)"/>
    <path d="M18 39C26 18 40 10 55 10S80 20 85 39" fill="none" stroke="#A67B3C" filter="url(#smallBlur)"/>
    <ellipse cx="42" cy="46" rx="10" ry="26" fill="url(#highlight)" opacity="0.7"/>`;
}

function drawArch(arch, preparedTeeth = []) {
  const teeth = arch === 'upper' ? UPPER_TEETH : LOWER_TEETH;
  const drawLayer = drawTooth =>
    drawQuadrants(arch, quadrantDigit =>
      teeth
        .map(([outline, x, y, width, height], index) => {
          const content = drawTooth(outline, quadrantDigit * 10 + index + 1);
          return `<g transform="translate(${x} ${y}) scale(${width / 100} ${height / 100})">${content}</g>`;
        })
        .reverse()
        .join(''),
    );
  const gumMargin = `<ellipse cx="54" cy="-30" rx="34" ry="44" fill="url(#highlight)" opacity="0.28"/>
    <g fill="none" filter="url(#smallBlur)">
      <path d="M5 36C14 12 32 0 55 0S90 14 96 36" stroke="#B8495C" stroke-width="6"/>
      <path d="M30-3Q52-14 74-5" stroke="#FFF" stroke-width="1.6" opacity="0.55"/>
    </g>`;
  return `<path d="${GUM_OUTLINES[arch]}" fill="url(#gingiva)"/>
    ${drawLayer(() => gumMargin)}
    ${drawLayer((outline, toothNumber) => (preparedTeeth.includes(toothNumber) ? drawPreparation() : drawCrown(outline)))}`;
}

function drawShadeTab(shade) {
  return `<g transform="translate(14 640) rotate(-5)">
    <rect x="42" y="240" width="140" height="420" rx="16" fill="url(#steel)"/>
    <g transform="translate(0 280) scale(2.1 -2.8)">${drawCrown(INCISOR)}</g>
    <text x="112" y="378" font-family="sans-serif" font-size="76" font-weight="700" text-anchor="middle"
      fill="#22282C">${shade}</text>
  </g>`;
}

/** The upper front teeth against a black contrastor, edge to edge with a shade tab. */
export function drawShadeView({shade, preparedTeeth}) {
  return drawCanvas(shade, drawArch('upper', preparedTeeth) + drawShadeTab(shade));
}

/** Both arches in occlusion, with the lips retracted. */
export function drawBiteView({shade}) {
  const opening = 'M-790 600C-790 240-420 130 0 170C420 130 790 240 790 600S420 1070 0 1070S-790 960-790 600Z';
  return drawCanvas(
    shade,
    `<g transform="translate(0 1180) scale(1 -1)">${drawArch('lower')}</g>
    <path d="M-720 520Q0 790 720 520Z" fill="#2A1410" opacity="0.5" filter="url(#largeBlur)"/>
    <g transform="translate(0 40)">${drawArch('upper')}</g>
    <path d="${opening}" fill="none" stroke="#4A1420" stroke-width="50" opacity="0.6" filter="url(#largeBlur)"/>
    <path d="M-800 0H800V1200H-800Z${opening}" fill="#A84A58" fill-rule="evenodd"/>
    <path d="${opening}" fill="none" stroke="#D98590" stroke-width="14" filter="url(#largeBlur)"/>`,
  );
}
