import {getLineQuantity, getTotalPrice, priceLine} from '../pricing.js';
import {getFullArchTeeth} from '../teeth.js';

describe('getLineQuantity', () => {
  it.each([
    ['a bridge with its pontic', 'tooth', 3, {teeth: [16, 15, 14], ponticTeeth: [15], quantity: 9}],
    ['a full denture', 'arch', 1, {teeth: getFullArchTeeth('upper')}],
    ['teeth of both arches', 'arch', 2, {teeth: [16, 55, 36]}],
    ['a typed quantity', 'item', 4, {teeth: [11], quantity: 4}],
    ['no typed quantity', 'item', 1, {teeth: [11, 21], quantity: null}],
  ])('bills %s per %s as %d', (description, pricingUnit, expected, line) => {
    expect(getLineQuantity(line, pricingUnit)).toBe(expected);
  });

  it('rejects an unknown pricingUnit', () => {
    expect(() => getLineQuantity({teeth: [11]}, 'hour')).toThrow(RangeError);
  });
});

describe('getTotalPrice', () => {
  it('sums quantity times unit price', () => {
    const pricedLines = [
      priceLine({teeth: [36]}, {pricingUnit: 'tooth', unitPrice: 12000}),
      priceLine({teeth: [11, 21]}, {pricingUnit: 'tooth', unitPrice: 8000}),
    ];

    expect(getTotalPrice(pricedLines)).toBe(28000);
  });

  it('is 0 without lines', () => {
    expect(getTotalPrice([])).toBe(0);
  });
});
