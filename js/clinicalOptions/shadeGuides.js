/** Each guide's codes as the rows of its picker. null is an empty cell. */
export const SHADE_GUIDES = {
  classical: [
    ['A1', 'A2', 'A3', 'A3.5', 'A4'],
    ['B1', 'B2', 'B3', 'B4', null],
    ['C1', 'C2', 'C3', 'C4', null],
    ['D2', 'D3', 'D4', null, null],
  ],
  // One column per lightness group, as on the physical guide.
  master: [
    ['1M1', '2M1', '3M1', '4M1', '5M1'],
    ['1M2', '2M2', '3M2', '4M2', '5M2'],
    [null, '2M3', '3M3', '4M3', '5M3'],
    [null, '2L1.5', '3L1.5', '4L1.5', null],
    [null, '2L2.5', '3L2.5', '4L2.5', null],
    [null, '2R1.5', '3R1.5', '4R1.5', null],
    [null, '2R2.5', '3R2.5', '4R2.5', null],
  ],
  bleach: [
    ['0M1', '0M2', '0M3', null, null],
    ['BL1', 'BL2', 'BL3', 'BL4', null],
  ],
  stump: [
    ['ND1', 'ND2', 'ND3', 'ND4', 'ND5'],
    ['ND6', 'ND7', 'ND8', 'ND9', null],
  ],
};

export const TOOTH_GUIDE_NAMES = ['classical', 'master', 'bleach'];
export const STUMP_GUIDE_NAMES = ['stump', 'classical', 'master'];

/** Returns the member of guideNames whose guide lists shade, or undefined. */
export function findShadeGuide(shade, guideNames) {
  return guideNames.find(guideName => SHADE_GUIDES[guideName].flat().filter(Boolean).includes(shade));
}
