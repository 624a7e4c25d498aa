import {NO_SHADE} from '../../../functions/domain/designDetails.js';
import {ARCHES, getFullArchTeeth, getToothPosition, getToothSpan} from '../../../functions/domain/teeth.js';

const WEIGHTS_BY_TYPE = {crown: 10, bridge: 5, veneer: 4, inlay_onlay: 4, implant_crown: 3, denture: 2, other: 2};
const WEIGHTS_BY_SHADE = {A1: 4, A2: 9, A3: 7, 'A3.5': 3, B1: 3, B2: 2, C2: 1, D3: 1, '2M2': 1, '3M2': 1};

function generateToothGroup({helpers, number}, restorationType) {
  const archTeeth = getFullArchTeeth(helpers.arrayElement(ARCHES));
  switch (restorationType) {
    case 'bridge': {
      const ponticIndex = number.int({min: 1, max: archTeeth.length - 2});
      return {teeth: archTeeth.slice(ponticIndex - 1, ponticIndex + 2), ponticTeeth: [archTeeth[ponticIndex]]};
    }
    case 'veneer': {
      const lastPosition = number.int({min: 1, max: 3});
      return {teeth: getToothSpan(10 + lastPosition, 20 + lastPosition)};
    }
    case 'denture':
      return {groupKind: 'arch', teeth: archTeeth};
    case 'other':
      return {groupKind: 'arch', teeth: archTeeth, shade: NO_SHADE};
    default: {
      const posteriorTeeth = archTeeth.filter(toothNumber => getToothPosition(toothNumber) > 3);
      return {teeth: helpers.arrayElements(posteriorTeeth, helpers.arrayElement([1, 1, 1, 2]))};
    }
  }
}

/** Generates a line for one of serviceItems, on teeth that suit its restoration type. */
export function generateLine(faker, serviceItems) {
  const {weightedArrayElement} = faker.helpers;
  const item = weightedArrayElement(
    serviceItems.map(value => ({value, weight: WEIGHTS_BY_TYPE[value.restorationType]})),
  );
  const shade = weightedArrayElement(Object.entries(WEIGHTS_BY_SHADE).map(([value, weight]) => ({value, weight})));
  return {item, shade, ...generateToothGroup(faker, item.restorationType)};
}
