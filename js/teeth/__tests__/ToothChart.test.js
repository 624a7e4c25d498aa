import {fireEventAsync, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {trigger} from 'react-native-haptic-feedback';
import {Text as SvgText} from 'react-native-svg';
import {setDeviceSettings} from '../../../test/nativeModules/localize';
import {pressControl} from '../../../test/support/interactions';
import {renderComponent} from '../../../test/support/renderComponent';
import {CHART_WIDTH, TOOTH_GEOMETRY} from '../chart/chartGeometry';
import {ToothChart} from '../ToothChart';

const BRIDGE = {groupKind: 'bridge', teeth: [16, 15, 14], ponticTeeth: [15]};
const PRIMARY_CROWN = {groupKind: 'single', teeth: [55], ponticTeeth: []};

/** Passes new arrays and a new callback on every render. */
function SelectionChart() {
  const [teeth, setTeeth] = useState([]);
  return (
    <ToothChart
      lines={[{groupKind: 'single', teeth, ponticTeeth: []}]}
      onPressTooth={toothNumber => setTeeth([...teeth, toothNumber])}
    />
  );
}

function getCheckedNames() {
  return screen.getAllByRole('checkbox', {checked: true}).map(({props}) => props.accessibilityLabel);
}

/** An element's props object is replaced whenever it is re-rendered. */
function getToothProps() {
  const numbers = screen.UNSAFE_getAllByType(SvgText).filter(({props}) => /^\d+$/.test(props.children));
  return [...numbers, ...screen.getAllByRole('checkbox')].map(({props}) => props);
}

it.each([
  [null, 'US', '14, upper left first molar'],
  [null, 'GB', 'UL6, upper left first molar'],
  [null, 'DE', '26, upper left first molar'],
  ['fdi', 'US', '26, upper left first molar'],
])('reports FDI 26 when a user with preference %s in %s presses "%s"', async (preferredNotation, countryCode, name) => {
  const onPressTooth = jest.fn();
  setDeviceSettings({countryCode});
  await renderComponent(<ToothChart lines={[]} onPressTooth={onPressTooth} />, {preferredNotation});

  await pressControl('checkbox', name);

  expect(onPressTooth.mock.calls).toEqual([[26]]);
});

it.each([276, 440])('selects a tooth by its number on a chart %i pt wide', async width => {
  const {x, y} = TOOTH_GEOMETRY[32].labelCenter;
  const scale = width / CHART_WIDTH;
  await renderComponent(<SelectionChart />);
  const surface = screen.getByTestId('tooth-chart-surface');
  await fireEventAsync(surface, 'layout', {nativeEvent: {layout: {width}}});

  await fireEventAsync(surface, 'pressIn', {nativeEvent: {locationX: x * scale, locationY: y * scale}});
  await fireEventAsync(surface, 'pressOut');
  await fireEventAsync.press(surface);

  expect(getCheckedNames()).toEqual(['32, lower left lateral incisor']);
});

it('selects nothing when a touch becomes a scroll', async () => {
  await renderComponent(<SelectionChart />);
  const surface = screen.getByTestId('tooth-chart-surface');

  await fireEventAsync(surface, 'pressIn', {nativeEvent: {locationX: 40, locationY: 200}});
  await fireEventAsync(surface, 'pressOut');

  expect(screen.queryByRole('checkbox', {checked: true})).not.toBeOnTheScreen();
});

it('checks the teeth of a bridge and names its pontic', async () => {
  await renderComponent(<ToothChart lines={[BRIDGE]} onPressTooth={jest.fn()} />);

  expect(getCheckedNames()).toEqual([
    '16, upper right first molar',
    '15, upper right second premolar, pontic',
    '14, upper right first premolar',
  ]);
});

it('names anchorTooth as the start of the bridge', async () => {
  await renderComponent(<ToothChart lines={[]} anchorTooth={23} onPressTooth={jest.fn()} />);

  expect(getCheckedNames()).toEqual(['23, upper left canine, start of the bridge']);
});

it.each([
  [32, false, []],
  [52, true, []],
  [52, false, [PRIMARY_CROWN]],
])('offers %i teeth when hasPrimaryTeeth is %s and lines is %j', async (expectedCount, hasPrimaryTeeth, lines) => {
  await renderComponent(<ToothChart lines={lines} hasPrimaryTeeth={hasPrimaryTeeth} onPressTooth={jest.fn()} />);

  expect(screen.getAllByRole('checkbox')).toHaveLength(expectedCount);
});

it('gives haptic feedback on selection', async () => {
  await renderComponent(<SelectionChart />);

  await pressControl('checkbox', /^36,/);

  expect(trigger.mock.calls).toEqual([['selection']]);
});

it('re-renders only the pressed tooth', async () => {
  await renderComponent(<SelectionChart />);
  const previousProps = getToothProps();

  await pressControl('checkbox', /^36,/);

  const changedProps = getToothProps().filter(props => !previousProps.includes(props));
  expect(changedProps.map(props => props.accessibilityLabel ?? props.children)).toEqual([
    '36',
    '36, lower left first molar',
  ]);
});

it('calls the latest onPressTooth from a tooth that was not re-rendered', async () => {
  await renderComponent(<SelectionChart />);
  await pressControl('checkbox', /^36,/);

  await pressControl('checkbox', /^13,/);

  expect(getCheckedNames()).toEqual(['13, upper right canine', '36, lower left first molar']);
});

it('is an image with a text alternative without onPressTooth', async () => {
  await renderComponent(<ToothChart lines={[BRIDGE, PRIMARY_CROWN]} />);

  expect(screen.getByRole('img', {name: 'Tooth chart: FDI 14–16, 55'})).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});
