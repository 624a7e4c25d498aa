// Occlusal views, as SVG point lists in a box from -50 to 50. Negative x is mesial, and negative y is buccal.
// An outline is a closed curve through its points, and each fissure an open one.

const INCISOR = {
  outline: '0,-48 30,-44 48,-28 45,0 26,34 0,50 -26,34 -45,0 -49,-29 -31,-45',
  fissures: ['-34,-19 0,-26 34,-18', '-25,-5 -20,8 -13,19', '25,-5 20,8 13,19'],
};

const CANINE = {
  outline: '-2,-51 26,-41 48,-14 43,16 22,42 0,50 -22,42 -43,16 -49,-15 -29,-40',
  fissures: ['-35,-9 -17,-15 -2,-25', '-2,-25 15,-14 34,-8', '-18,5 -14,17 -8,26', '18,5 14,17 8,26'],
};

const PREMOLAR = {
  outline: '0,-50 30,-42 48,-18 47,12 31,40 0,50 -31,40 -47,12 -48,-18 -30,-42',
  fissures: ['-19,1 0,5 19,1', '-30,-14 -19,1 -28,17', '30,-14 19,1 28,17'],
};

const UPPER_MOLAR = {
  outline: '2,-46 24,-49 43,-37 49,-6 47,26 35,45 14,46 -14,50 -39,40 -49,8 -48,-28 -38,-46 -19,-50',
  fissures: [
    '-28,-2 -8,3 8,-3 28,2',
    '-8,3 -1,-15 2,-34',
    '20,0 14,17 13,35',
    '-36,-15 -28,-2 -35,12',
    '36,-11 28,2 36,14',
  ],
};

const FIVE_CUSP_MOLAR = {
  outline: '-12,-46 6,-50 24,-43 41,-33 50,-4 45,30 27,48 1,46 -25,49 -44,34 -50,0 -45,-32 -30,-47',
  fissures: [
    '-30,1 -12,-3 1,6 17,-2 32,3',
    '-12,-3 -13,-19 -12,-34',
    '17,-2 20,-18 23,-31',
    '1,6 1,34',
    '-37,-12 -30,1 -37,14',
    '38,-7 32,3 37,14',
  ],
};

const FOUR_CUSP_MOLAR = {
  outline: '0,-46 24,-49 44,-34 50,0 44,33 24,49 0,46 -24,49 -44,34 -50,0 -45,-34 -25,-49',
  fissures: ['-29,0 -13,-2 0,2 14,-2 29,1', '0,-34 -2,-15 0,2 2,17 0,34', '-36,-13 -29,0 -36,13', '36,-12 29,1 36,14'],
};

const SHARED_SHAPES = {
  centralIncisor: INCISOR,
  lateralIncisor: INCISOR,
  canine: CANINE,
  firstPremolar: PREMOLAR,
  secondPremolar: PREMOLAR,
};

export const CROWN_SHAPES = {
  upper: {...SHARED_SHAPES, firstMolar: UPPER_MOLAR, secondMolar: UPPER_MOLAR, thirdMolar: UPPER_MOLAR},
  lower: {...SHARED_SHAPES, firstMolar: FIVE_CUSP_MOLAR, secondMolar: FOUR_CUSP_MOLAR, thirdMolar: FOUR_CUSP_MOLAR},
};
