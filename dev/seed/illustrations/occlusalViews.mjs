import {drawCanvas, drawQuadrants} from './canvas.mjs';

// Shapes are centred in a 100 by 100 box, with the cheek side at the top.
const INCISOR = {outline: 'M-50-18C-44-52 44-52 50-18C46 14 22 50 0 50S-46 14-50-18Z', grooves: 'M-36-14Q0-26 36-14'};
const CANINE = {
  outline: 'M-50-8C-42-60 42-60 50-8C46 24 22 50 0 50S-46 24-50-8Z',
  grooves: 'M-32-6L0-18L32-6M0-18V20',
};
const PREMOLAR = {
  outline: 'M0-50C32-50 52-30 50-2C48 30 28 50 0 50S-48 30-50-2C-52-30-32-50 0-50Z',
  grooves: 'M-32-12L-20 2Q0 7 20 2L32-12M-20 2L-30 16M20 2L30 16',
};
const MOLAR = {
  outline: 'M0-46C30-56 52-42 50-4C52 38 34 54 4 47C-30 56-52 38-50 0C-52-40-32-56 0-46Z',
  grooves: 'M-36-10L-24 0L-4-3L12 5L26 0L37-10M-4-3L0-36M12 5L6 36M-24 0L-34 13M26 0L35 14',
};

// [shape, x, y, width, depth, rotation], from the midline backwards.
const TEETH = [
  [INCISOR, 72, 190, 144, 108, 8],
  [INCISOR, 196, 232, 118, 100, 32],
  [CANINE, 288, 314, 128, 124, 54],
  [PREMOLAR, 346, 422, 118, 150, 68],
  [PREMOLAR, 386, 532, 116, 154, 73],
  [MOLAR, 424, 674, 176, 184, 78],
  [MOLAR, 454, 842, 164, 176, 83],
];
const RIDGE = 'M-466 950C-440 560-370 186 0 186S440 560 466 950';
const RUGAE = 'M14 330Q70 300 130 340M16 392Q100 356 190 410M18 458Q120 428 220 486M22 526Q110 506 200 552';

function drawCrown({outline, grooves}, fill, grooveColor) {
  return `<path d="${outline}" fill="#2A1410" opacity="0.4" transform="scale(1.07)" filter="url(#smallBlur)"/>
    <path d="${outline}" fill="${fill}"/>
    <g fill="none" stroke="${grooveColor}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${grooves}" stroke-width="5" opacity="0.35" filter="url(#smallBlur)"/>
      <path d="${grooves}" stroke-width="1.2" opacity="0.8"/>
    </g>
    <ellipse cx="-17" cy="-27" rx="18" ry="12" fill="url(#highlight)"/>
    <ellipse cx="-12" cy="24" rx="16" ry="12" fill="url(#highlight)" opacity="0.6"/>`;
}

function drawEnamelCrown(shape) {
  return drawCrown(shape, 'url(#occlusalEnamel)', '#9A7440');
}

function drawPreparation({outline}) {
  return `<path d="${outline}" transform="scale(0.88)" fill="#E6CC9C" stroke="#A83C50" stroke-width="3"/>
    <path d="${outline}" transform="scale(0.68)" fill="url(#dentin)" stroke="#A67B3C" stroke-width="2"/>
    <ellipse cx="-8" cy="-10" rx="16" ry="12" fill="url(#highlight)"/>`;
}

function drawArch(arch, {baseFill, ridgeColor, reliefColor}, drawTooth) {
  const drawQuadrant = quadrantDigit =>
    TEETH.map(([shape, x, y, width, depth, rotation], index) => {
      const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${width / 100} ${depth / 100})`;
      return `<g transform="${transform}">${drawTooth(shape, quadrantDigit * 10 + index + 1)}</g>`;
    }).join('');
  const relief = arch === 'upper' ? `M0 290V900${RUGAE}` : 'M0 480V940M0 350C200 350 280 640 296 980';
  return `<g transform="${arch === 'upper' ? 'translate(0 30)' : 'translate(0 1170) scale(1 -1)'}">
    <path d="${RIDGE}Q0 1130-466 950Z" fill="${baseFill}"/>
    <g fill="none" stroke-linecap="round">
      <path d="${RIDGE}" stroke="${reliefColor}" stroke-width="270" filter="url(#largeBlur)"/>
      <path d="${RIDGE}" stroke="${ridgeColor}" stroke-width="226" filter="url(#largeBlur)"/>
      <g stroke="${reliefColor}" stroke-width="12" filter="url(#largeBlur)">
        ${drawQuadrants(arch, () => `<path d="${relief}"/>`)}
      </g>
    </g>
    ${drawQuadrants(arch, drawQuadrant)}
  </g>`;
}

/** The biting surfaces of one arch in the mouth. */
export function drawOcclusalView({shade, arch, preparedTeeth = [], missingTeeth = []}) {
  const colors = {baseFill: 'url(#palate)', ridgeColor: '#E58E96', reliefColor: '#C55C6D'};
  const drawTooth = (shape, toothNumber) => {
    if (missingTeeth.includes(toothNumber)) {
      return '<ellipse rx="46" ry="30" fill="url(#highlight)" opacity="0.35"/>';
    }
    return preparedTeeth.includes(toothNumber) ? drawPreparation(shape) : drawEnamelCrown(shape);
  };
  return drawCanvas(shade, drawArch(arch, colors, drawTooth));
}

/** The lab's stone model, with the finished work seated on restoredTeeth. */
export function drawModelView({shade, arch, restoredTeeth}) {
  const colors = {baseFill: 'url(#stone)', ridgeColor: '#9DB6C2', reliefColor: '#75919F'};
  const drawTooth = (shape, toothNumber) =>
    restoredTeeth.includes(toothNumber) ? drawEnamelCrown(shape) : drawCrown(shape, 'url(#stone)', '#55707E');
  return drawCanvas(shade, drawArch(arch, colors, drawTooth));
}
