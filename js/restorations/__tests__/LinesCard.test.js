import {screen} from '@testing-library/react-native';
import {getFullArchTeeth} from '../../../functions/domain/teeth';
import {renderComponent} from '../../../test/support/renderComponent';
import {LinesCard} from '../LinesCard';

const BRIDGE_SUMMARY = {
  id: 'bridge',
  itemName: 'Zirconia bridge',
  restorationType: 'bridge',
  groupKind: 'bridge',
  teeth: [16, 15, 14],
  ponticTeeth: [15],
  shade: 'A2',
  quantity: 3,
};
const BRIDGE = {
  ...BRIDGE_SUMMARY,
  unitPriceSnapshot: 14000,
  material: 'Multilayer zirconia',
  materialDetail: 'High translucency',
  details: {cervicalShade: 'A3', incisalShade: 'B1', stumpShade: 'ND2', ponticDesign: 'ovate'},
};
const NIGHT_GUARD = {
  id: 'guard',
  itemName: 'Night guard',
  restorationType: 'other',
  groupKind: 'arch',
  teeth: getFullArchTeeth('lower'),
  ponticTeeth: [],
  shade: 'N/A',
  quantity: 1,
  unitPriceSnapshot: 8500,
};

it.each([
  'FDI 14–16 · pontic 15 · 3 × $140.00',
  'upper right first premolar to upper right first molar',
  '$420.00',
  '$505.00',
  'Multilayer zirconia',
  'High translucency',
  'A3',
  'B1',
  'ND2',
  'Ovate',
  'No shade',
])('shows "%s" for a priced bridge and night guard', async expectedText => {
  await renderComponent(<LinesCard lines={[BRIDGE, NIGHT_GUARD]} currency="USD" />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows no amounts without currency', async () => {
  await renderComponent(<LinesCard lines={[BRIDGE]} />);

  expect(screen.queryByText(/140|420|Total/)).not.toBeOnTheScreen();
});

it('shows a price of zero', async () => {
  await renderComponent(<LinesCard lines={[{...NIGHT_GUARD, unitPriceSnapshot: 0}]} currency="USD" />);

  expect(screen.getByText('FDI 47–37 · 1 × $0.00')).toBeOnTheScreen();
});

it('shows no total while a line has no price', async () => {
  await renderComponent(<LinesCard lines={[BRIDGE_SUMMARY, NIGHT_GUARD]} currency="USD" />);

  expect(screen.queryByText('Total')).not.toBeOnTheScreen();
});

it('accepts a line summary', async () => {
  await renderComponent(<LinesCard lines={[BRIDGE_SUMMARY]} />, {preferredNotation: 'universal'});

  expect(screen.getByText('Universal 3–5 · pontic 4 · quantity 3')).toBeOnTheScreen();
});
