import {getDefaultPricingUnit} from '../../functions/domain/serviceItem.js';

// [name, restorationType, material, price in dollars, turnaroundDays]
const PRICE_LIST = {
  zirconiaCrown: ['Zirconia crown', 'crown', 'Multilayer zirconia', 75, 5],
  emaxCrown: ['E.max crown', 'crown', 'Lithium disilicate', 85, 5],
  layeredCrown: ['Layered crown', 'crown', 'Porcelain on zirconia', 99, 6],
  temporaryCrown: ['Temporary crown', 'crown', 'Milled PMMA', 45, 5],
  zirconiaBridge: ['Zirconia bridge', 'bridge', 'High-strength zirconia', 75, 6],
  layeredBridge: ['Layered bridge', 'bridge', 'Porcelain on zirconia', 99, 8],
  veneer: ['E.max veneer', 'veneer', 'Lithium disilicate', 99, 5],
  inlay: ['E.max inlay', 'inlay_onlay', 'Lithium disilicate', 75, 5],
  onlay: ['E.max onlay', 'inlay_onlay', 'Lithium disilicate', 75, 5],
  implantCrown: ['Implant crown', 'implant_crown', 'Multilayer zirconia', 130, 5],
  customAbutment: ['Custom abutment', 'implant_crown', 'Milled titanium', 165, 7],
  printedDenture: ['Printed denture', 'denture', 'Printed resin', 160, 7],
  acrylicDenture: ['Acrylic denture', 'denture', 'High-impact acrylic', 180, 20],
  metalPartial: ['Metal partial denture', 'denture', 'Cobalt-chromium', 230, 25],
  nightGuard: ['Night guard', 'other', 'Hard-soft laminate', 85, 3],
};

/** Returns the service items of lab by price list key, with the prices scaled by priceFactor to whole dollars. */
export function buildCatalogue(lab, priceFactor = 1) {
  const buildItem = (key, [name, restorationType, material, dollars, turnaroundDays]) => ({
    id: `${lab.id}-${key}`,
    labId: lab.id,
    name,
    restorationType,
    material,
    unitPrice: Math.round(dollars * priceFactor) * 100,
    pricingUnit: getDefaultPricingUnit(restorationType),
    turnaroundDays,
    active: true,
  });
  return Object.fromEntries(Object.entries(PRICE_LIST).map(([key, row]) => [key, buildItem(key, row)]));
}
