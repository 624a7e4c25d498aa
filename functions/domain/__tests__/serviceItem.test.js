import {getFieldErrors} from '../fields.js';
import {buildServiceItemSchema, getDefaultPricingUnit} from '../serviceItem.js';

const FORM_VALUES = {
  name: ' Zirconia crown ',
  restorationType: 'crown',
  material: '',
  unitPrice: '120,50',
  pricingUnit: 'tooth',
  turnaroundDays: ' 5 ',
};
const schema = buildServiceItemSchema('EUR', 'fr-FR');

describe('buildServiceItemSchema', () => {
  it.each([
    [{}, {name: 'Zirconia crown', unitPrice: 12050, turnaroundDays: 5}],
    [{unitPrice: '0'}, {unitPrice: 0}],
    [{turnaroundDays: ''}, {turnaroundDays: null}],
    [{turnaroundDays: '１２'}, {turnaroundDays: 12}],
    [{turnaroundDays: '٧'}, {turnaroundDays: 7}],
  ])('parses %j as %j', (overrides, expected) => {
    expect(schema.parse({...FORM_VALUES, ...overrides})).toMatchObject(expected);
  });

  it.each([
    ['name', 'required', ' '],
    ['name', 'too-long:120', 'x'.repeat(121)],
    ['restorationType', 'required', null],
    ['unitPrice', 'required', ''],
    ['unitPrice', 'invalid-price:2', '1,005'],
    ['unitPrice', 'price-too-high', '100000000'],
    ['turnaroundDays', 'out-of-range:1:120', '0'],
    ['turnaroundDays', 'out-of-range:1:120', '121'],
    ['turnaroundDays', 'out-of-range:1:120', '2.5'],
  ])('flags %s as %s for %j', (fieldName, code, value) => {
    expect(getFieldErrors(schema.safeParse({...FORM_VALUES, [fieldName]: value}))).toEqual({[fieldName]: code});
  });
});

describe('getDefaultPricingUnit', () => {
  it.each([
    ['crown', 'tooth'],
    ['bridge', 'tooth'],
    ['denture', 'arch'],
    ['other', 'item'],
  ])('prices %s per %s', (restorationType, expected) => {
    expect(getDefaultPricingUnit(restorationType)).toBe(expected);
  });
});
