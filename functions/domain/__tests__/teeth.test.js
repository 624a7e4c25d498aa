import {
  ALL_TEETH,
  formatTooth,
  getFullArchTeeth,
  getLinesTeeth,
  getToothArch,
  getToothQuadrant,
  getToothSpan,
  splitIntoSpans,
} from '../teeth.js';

describe.each([
  ['upperRight', 'upper', '11 12 13 14 15 16 17 18', '8 7 6 5 4 3 2 1', 'UR1 UR2 UR3 UR4 UR5 UR6 UR7 UR8'],
  ['upperLeft', 'upper', '21 22 23 24 25 26 27 28', '9 10 11 12 13 14 15 16', 'UL1 UL2 UL3 UL4 UL5 UL6 UL7 UL8'],
  ['lowerLeft', 'lower', '31 32 33 34 35 36 37 38', '24 23 22 21 20 19 18 17', 'LL1 LL2 LL3 LL4 LL5 LL6 LL7 LL8'],
  ['lowerRight', 'lower', '41 42 43 44 45 46 47 48', '25 26 27 28 29 30 31 32', 'LR1 LR2 LR3 LR4 LR5 LR6 LR7 LR8'],
  ['upperRight', 'upper', '51 52 53 54 55', 'E D C B A', 'URA URB URC URD URE'],
  ['upperLeft', 'upper', '61 62 63 64 65', 'F G H I J', 'ULA ULB ULC ULD ULE'],
  ['lowerLeft', 'lower', '71 72 73 74 75', 'O N M L K', 'LLA LLB LLC LLD LLE'],
  ['lowerRight', 'lower', '81 82 83 84 85', 'P Q R S T', 'LRA LRB LRC LRD LRE'],
])('quadrant %s of the %s arch, teeth %s', (quadrant, arch, fdi, universal, palmer) => {
  const teeth = fdi.split(' ').map(Number);

  it.each(Object.entries({fdi, universal, palmer}))('is written in %s as %s', (notation, expected) => {
    expect(teeth.map(toothNumber => formatTooth(toothNumber, notation)).join(' ')).toBe(expected);
  });

  it('is the quadrant of each tooth', () => {
    expect(new Set(teeth.map(getToothQuadrant))).toEqual(new Set([quadrant]));
  });

  it('is in the arch of each tooth', () => {
    expect(new Set(teeth.map(getToothArch))).toEqual(new Set([arch]));
  });
});

describe('ALL_TEETH', () => {
  it('has 32 permanent and 20 primary teeth', () => {
    expect(new Set(ALL_TEETH).size).toBe(52);
  });
});

describe('formatTooth', () => {
  it.each([
    [19, 'fdi'],
    [56, 'universal'],
    ['11', 'fdi'],
    [11, 'iso'],
  ])('rejects %j in %s', (toothNumber, notation) => {
    expect(() => formatTooth(toothNumber, notation)).toThrow(RangeError);
  });
});

describe('getToothSpan', () => {
  it.each([
    [14, 16, [16, 15, 14]],
    [12, 22, [12, 11, 21, 22]],
    [22, 12, [12, 11, 21, 22]],
    [32, 42, [42, 41, 31, 32]],
    [52, 61, [52, 51, 61]],
    [36, 36, [36]],
  ])('spans %d to %d in chart order', (firstTooth, lastTooth, expected) => {
    expect(getToothSpan(firstTooth, lastTooth)).toEqual(expected);
  });

  it.each([
    [16, 46],
    [16, 55],
    [16, 19],
  ])('rejects %d to %d', (firstTooth, lastTooth) => {
    expect(() => getToothSpan(firstTooth, lastTooth)).toThrow(RangeError);
  });
});

describe('splitIntoSpans', () => {
  it.each([
    [[], []],
    [[21, 11], [[11, 21]]],
    [
      [36, 14, 16, 15],
      [[16, 15, 14], [36]],
    ],
    [
      [14, 16],
      [[16], [14]],
    ],
    [
      [28, 55, 48],
      [[28], [55], [48]],
    ],
  ])('splits %j into %j', (teeth, expected) => {
    expect(splitIntoSpans(teeth)).toEqual(expected);
  });
});

describe('getFullArchTeeth', () => {
  it.each([
    ['upper', [17, 16, 15, 14, 13, 12, 11, 21, 22, 23, 24, 25, 26, 27]],
    ['lower', [47, 46, 45, 44, 43, 42, 41, 31, 32, 33, 34, 35, 36, 37]],
  ])('omits the third molars of the %s arch', (arch, expected) => {
    expect(getFullArchTeeth(arch)).toEqual(expected);
  });
});

describe('getLinesTeeth', () => {
  it('returns the union in chart order', () => {
    expect(getLinesTeeth([{teeth: [36, 21]}, {teeth: [36, 46, 11]}])).toEqual([11, 21, 46, 36]);
  });
});
