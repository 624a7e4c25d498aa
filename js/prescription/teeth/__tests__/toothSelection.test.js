import {getFullArchTeeth, PRIMARY_TEETH} from '../../../../functions/domain/teeth';
import {createLine} from '../../lines/lineEdits';
import {pressTooth} from '../toothSelection';

const CROWN = {...createLine({groupKind: 'single', teeth: [36]}), serviceItemId: 'crown', shade: 'A2'};
const BRIDGE = createLine({groupKind: 'bridge', teeth: [16, 15, 14], ponticTeeth: [15]});

function pressTeeth(groupKind, teeth, lines = []) {
  return teeth.reduce((selection, toothNumber) => pressTooth({...selection, groupKind}, toothNumber), {lines});
}

describe('single teeth', () => {
  it('share one line in chart order, primary teeth included', () => {
    expect(pressTeeth('single', [21, 55, 11]).lines).toMatchObject([{groupKind: 'single', teeth: [11, 21, 55]}]);
  });

  it('are deselected by a second press', () => {
    expect(pressTeeth('single', [11, 21, 11]).lines).toMatchObject([{teeth: [21]}]);
  });

  it.each([{serviceItemId: 'crown'}, {shade: 'A2'}, {materialDetail: 'Layered'}, {details: {stumpShade: 'ND2'}}])(
    'do not join a line that has %o',
    fields => {
      const line = {...createLine({groupKind: 'single', teeth: [36]}), ...fields};

      const {lines} = pressTeeth('single', [46], [line]);

      expect(lines).toEqual([line, {...createLine({groupKind: 'single', teeth: [46]}), id: expect.any(String)}]);
    },
  );

  it('do not join a blank second line on another tooth', () => {
    const {lines} = pressTeeth('single', [46], [CROWN, createLine(CROWN)]);

    expect(lines.map(line => line.teeth)).toEqual([[36], [36], [46]]);
  });

  it('leave every line that shares them', () => {
    expect(pressTeeth('single', [36], [CROWN, createLine(CROWN)]).lines).toEqual([]);
  });

  it('cannot be a pontic', () => {
    expect(pressTeeth('single', [15], [BRIDGE])).toMatchObject({lines: [BRIDGE], errorName: 'ponticTooth'});
  });
});

describe('a bridge', () => {
  it.each([
    {ends: [14, 16], teeth: [16, 15, 14], ponticTeeth: [15]},
    {ends: [22, 12], teeth: [12, 11, 21, 22], ponticTeeth: [11, 21]},
    {ends: [36, 37], teeth: [36, 37], ponticTeeth: []},
  ])('between $ends spans $teeth', ({ends, teeth, ponticTeeth}) => {
    expect(pressTeeth('bridge', ends)).toMatchObject({anchorTooth: null, lines: [{teeth, ponticTeeth}]});
  });

  it.each([
    {teeth: [14], anchorTooth: 14},
    {teeth: [14, 14], anchorTooth: null},
    {teeth: [14, 46], anchorTooth: 46},
    {teeth: [14, 55], anchorTooth: 55},
  ])('has the first end $anchorTooth after $teeth', ({teeth, anchorTooth}) => {
    expect(pressTeeth('bridge', teeth)).toMatchObject({anchorTooth, lines: []});
  });

  it('switches a pressed tooth between pontic and retainer', () => {
    expect(pressTeeth('bridge', [15, 14], [BRIDGE]).lines).toMatchObject([{ponticTeeth: [14]}]);
  });

  it('keeps its last retainer', () => {
    const selection = pressTeeth('bridge', [14, 16], [BRIDGE]);

    expect(selection).toMatchObject({lines: [{ponticTeeth: [15, 14]}], errorName: 'lastRetainer'});
  });

  it('has the same pontics as a second line on its teeth', () => {
    const {lines} = pressTeeth('bridge', [14], [BRIDGE, createLine(BRIDGE)]);

    expect(lines).toMatchObject([{ponticTeeth: [15, 14]}, {ponticTeeth: [15, 14]}]);
  });

  it('cannot cross another bridge', () => {
    expect(pressTeeth('bridge', [13, 17], [BRIDGE])).toMatchObject({lines: [BRIDGE], errorName: 'overlappingBridge'});
  });

  it('absorbs blank single teeth in its span', () => {
    const {lines} = pressTeeth('bridge', [14, 16], pressTeeth('single', [14, 36]).lines);

    expect(lines.map(line => line.teeth)).toEqual([[36], [16, 15, 14]]);
  });

  it('takes nothing from a crown in its span', () => {
    expect(pressTeeth('bridge', [34, 36], [CROWN]).lines).toMatchObject([CROWN, {serviceItemId: null, shade: ''}]);
  });
});

describe('a full arch', () => {
  it.each([
    [18, getFullArchTeeth('upper')],
    [31, getFullArchTeeth('lower')],
    [55, PRIMARY_TEETH.upper],
  ])('is selected by tooth %i', (toothNumber, teeth) => {
    expect(pressTeeth('arch', [toothNumber]).lines).toMatchObject([{groupKind: 'arch', teeth}]);
  });

  it('is deselected by any of its teeth, without the other lines', () => {
    const {lines} = pressTeeth('arch', [31, 11, 47], [CROWN]);

    expect(lines.map(line => line.teeth)).toEqual([[36], getFullArchTeeth('upper')]);
  });
});
