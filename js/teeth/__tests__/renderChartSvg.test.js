import {createLocalization} from '../../strings/localization';
import {lightToothColors} from '../../theme/toothColors';
import {TOOTH_GEOMETRY} from '../chart/chartGeometry';
import {renderChartSvg} from '../renderChartSvg';

const BRIDGE = {groupKind: 'bridge', teeth: [16, 15, 14], ponticTeeth: [15]};

function renderLine(line, notation) {
  return renderChartSvg({lines: [line], notation, strings: createLocalization('en').strings});
}

function getCaptures(markup, pattern) {
  return [...markup.matchAll(pattern)].map(match => match[1]);
}

it.each([
  ['fdi', BRIDGE, ['16', '15', '14']],
  ['universal', BRIDGE, ['3', '4', '5']],
  ['palmer', {groupKind: 'single', teeth: [55], ponticTeeth: []}, ['URE']],
])('prints the %s numbers of the selected teeth in bold', (notation, line, expectedNumbers) => {
  const markup = renderLine(line, notation);

  expect(getCaptures(markup, /font-weight="700">(\w+)</g)).toEqual(expectedNumbers);
});

it('fills the retainers of a bridge, and not its pontic', () => {
  const markup = renderLine(BRIDGE, 'fdi');

  const filledPaths = getCaptures(markup, new RegExp(`d="([^"]+)" fill="${lightToothColors.selectedEnamel}"`, 'g'));
  expect(filledPaths).toEqual([TOOTH_GEOMETRY[16].outlinePath, TOOTH_GEOMETRY[14].outlinePath]);
});
