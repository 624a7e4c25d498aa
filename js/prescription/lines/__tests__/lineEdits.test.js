import {addLineOnSameTeeth, createLine, splitLine} from '../lineEdits';

const LINE = {...createLine({groupKind: 'single', teeth: [11, 21]}), serviceItemId: 'post', shade: 'A1', quantity: '2'};

describe('splitLine', () => {
  it('keeps the item and the shade of each tooth', () => {
    expect(splitLine([LINE], LINE.id, [[11], [21]])).toMatchObject([
      {teeth: [11], serviceItemId: 'post', shade: 'A1'},
      {teeth: [21], serviceItemId: 'post', shade: 'A1'},
    ]);
  });

  it('does not repeat a typed quantity', () => {
    expect(splitLine([LINE], LINE.id, [[11], [21]])).toMatchObject([{quantity: '1'}, {quantity: '1'}]);
  });
});

describe('addLineOnSameTeeth', () => {
  it('copies only the teeth', () => {
    const lines = addLineOnSameTeeth([LINE], LINE.id);

    expect(lines).toMatchObject([LINE, {teeth: [11, 21], serviceItemId: null, shade: ''}]);
  });
});
