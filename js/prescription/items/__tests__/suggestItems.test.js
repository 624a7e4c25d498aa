import {suggestItems} from '../suggestItems';

const CATALOGUE = Object.entries({
  crown: ['Gold', 'Layered', 'Pressed', 'Temporary', 'Zirconia'],
  bridge: ['Maryland'],
  denture: ['Acrylic'],
  other: ['Guard'],
}).flatMap(([restorationType, names]) => names.map(name => ({id: name, name, restorationType, active: true})));

function suggestNames(line, orderedItemNames = []) {
  return suggestItems(CATALOGUE, line, orderedItemNames).map(serviceItem => serviceItem.name);
}

describe('suggestItems', () => {
  it.each([
    ['single', ['Gold', 'Layered', 'Pressed', 'Temporary']],
    ['bridge', ['Maryland']],
    ['arch', ['Acrylic', 'Guard']],
  ])('offers the types that fit groupKind %s', (groupKind, expectedNames) => {
    expect(suggestNames({groupKind})).toEqual(expectedNames);
  });

  it('puts the most ordered items first', () => {
    const names = suggestNames({groupKind: 'single'}, ['Zirconia', 'Pressed', 'Zirconia']);

    expect(names).toEqual(['Zirconia', 'Pressed', 'Gold', 'Layered']);
  });

  it('includes the selected item of any type', () => {
    expect(suggestNames({groupKind: 'bridge', serviceItemId: 'Guard'})).toEqual(['Guard', 'Maryland']);
  });
});
