import {getToothArch} from './teeth.js';

/** Returns the billed quantity of line: its tooth count (pontics included), its arch count, or the typed quantity. */
export function getLineQuantity(line, pricingUnit) {
  switch (pricingUnit) {
    case 'tooth':
      return line.teeth.length;
    case 'arch':
      return new Set(line.teeth.map(getToothArch)).size;
    case 'item':
      return line.quantity ?? 1;
    default:
      throw new RangeError(`pricingUnit must be tooth, arch or item, received ${pricingUnit}`);
  }
}

export function priceLine(line, serviceItem) {
  return {quantity: getLineQuantity(line, serviceItem.pricingUnit), unitPriceSnapshot: serviceItem.unitPrice};
}

export function getLineTotal({quantity, unitPriceSnapshot}) {
  return quantity * unitPriceSnapshot;
}

export function getTotalPrice(pricedLines) {
  return pricedLines.reduce((total, pricedLine) => total + getLineTotal(pricedLine), 0);
}
