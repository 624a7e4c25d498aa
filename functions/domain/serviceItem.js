import * as z from 'zod';
import {buildIntegerTextSchema, buildOptionalTextSchema, nameSchema} from './fields.js';
import {MAX_NAME_LENGTH, MAX_TURNAROUND_DAYS, MAX_UNIT_PRICE} from './limits.js';
import {getMinorUnitDigits, parsePrice} from './money.js';

export const RESTORATION_TYPES = ['crown', 'bridge', 'veneer', 'inlay_onlay', 'implant_crown', 'denture', 'other'];
export const PRICING_UNITS = ['tooth', 'arch', 'item'];

export function getDefaultPricingUnit(restorationType) {
  return {denture: 'arch', other: 'item'}[restorationType] ?? 'tooth';
}

/** Builds the catalogue form's schema, which parses unitPrice and turnaroundDays from typed text. */
export function buildServiceItemSchema(currency, locale) {
  return z.object({
    name: nameSchema,
    restorationType: z.enum(RESTORATION_TYPES, 'required'),
    material: buildOptionalTextSchema(MAX_NAME_LENGTH),
    unitPrice: z
      .string()
      .trim()
      .min(1, 'required')
      .transform(text => parsePrice(text, currency, locale))
      .pipe(z.number(`invalid-price:${getMinorUnitDigits(currency)}`).max(MAX_UNIT_PRICE, 'price-too-high')),
    pricingUnit: z.enum(PRICING_UNITS, 'required'),
    turnaroundDays: buildIntegerTextSchema(1, MAX_TURNAROUND_DAYS),
  });
}

/** In the app, serviceItems is undefined until the catalogue has loaded. */
export function findServiceItem(serviceItems, {serviceItemId}) {
  return serviceItems?.find(serviceItem => serviceItem.id === serviceItemId);
}
