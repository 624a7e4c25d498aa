import {fireEventAsync, screen} from '@testing-library/react-native';
import {getFullArchTeeth} from '../../../functions/domain/teeth';
import {createScenario, createServiceItem} from '../../../test/support/fixtures';
import {enterText, pressButton, pressTiles} from '../../../test/support/interactions';
import {reviewAndSend, selectTeeth, startPrescription, waitForSentCase} from '../../../test/support/prescriptionForm';

const CATALOGUE = [
  {name: 'Zirconia bridge', restorationType: 'bridge', unitPrice: 14000},
  {name: 'Pressed veneer', restorationType: 'veneer', unitPrice: 9900},
  {name: 'Zirconia implant crown', restorationType: 'implant_crown', unitPrice: 13000},
  {name: 'Titanium abutment', restorationType: 'other', unitPrice: 9000, pricingUnit: 'item'},
  {name: 'Acrylic denture', restorationType: 'denture', unitPrice: 18000, pricingUnit: 'arch'},
  {name: 'Metal partial', restorationType: 'denture', unitPrice: 23000, pricingUnit: 'arch'},
  {name: 'Night guard', restorationType: 'other', unitPrice: 8500, pricingUnit: 'item'},
];

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
  await Promise.all(CATALOGUE.map(fields => createServiceItem(scenario.labOwner, fields)));
  await startPrescription(scenario);
});

async function sendToLab() {
  await reviewAndSend();
  return waitForSentCase(scenario.dentist);
}

describe('the lab receives', () => {
  it('a crown on 36', async () => {
    await selectTeeth([36]);
    await pressTiles('Zirconia crown', 'A2');
    await enterText('Material details', 'High translucency');
    await pressButton('Design details');
    await pressTiles('Chamfer');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({labId: scenario.labOwner.orgId, teeth: [36], totalPrice: 12000});
    expect(labCase.lines).toMatchObject([{teeth: [36], quantity: 1, shade: 'A2', materialDetail: 'High translucency'}]);
    expect(labCase.lines[0].details).toEqual({margin: 'chamfer'});
  });

  it('a bridge on 14–16', async () => {
    await selectTeeth([14, 16], 'Bridge');
    await pressTiles('Zirconia bridge', 'A3');
    await pressButton('Design details');
    await pressTiles('Ovate');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({
      teeth: [16, 15, 14],
      totalPrice: 42000,
      lines: [{groupKind: 'bridge', ponticTeeth: [15], quantity: 3, shade: 'A3', details: {ponticDesign: 'ovate'}}],
    });
  });

  it('a bridge on 12–22, across the midline', async () => {
    await selectTeeth([12, 22], 'Bridge');
    await pressTiles('Zirconia bridge', 'B1');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({
      totalPrice: 56000,
      lines: [{teeth: [12, 11, 21, 22], ponticTeeth: [11, 21], quantity: 4, shade: 'B1'}],
    });
  });

  it('six veneers with three zones and a stump shade', async () => {
    await selectTeeth([13, 12, 11, 21, 22, 23]);
    await pressTiles('Pressed veneer', 'A1');
    await pressButton('Add zones or stump');
    await pressTiles(/^Cervical/, 'A2', /^Incisal/, 'B1', /^Stump/, 'ND2');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({teeth: [13, 12, 11, 21, 22, 23], totalPrice: 59400});
    expect(labCase.lines).toMatchObject([
      {quantity: 6, shade: 'A1', details: {cervicalShade: 'A2', incisalShade: 'B1', stumpShade: 'ND2'}},
    ]);
  });

  it('a screw-retained implant crown with its abutment', async () => {
    await selectTeeth([46]);
    await pressTiles('Zirconia implant crown', 'A3');
    await pressButton('Design details');
    await enterText('Implant system', 'Bone Level');
    await pressTiles(/^Screw/);
    await pressButton('Add an item on the same teeth');
    await pressButton('All 8 items');
    await pressTiles('Titanium abutment', 'No shade');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({teeth: [46], totalPrice: 22000});
    expect(labCase.lines).toMatchObject([
      {teeth: [46], quantity: 1, shade: 'A3', details: {implantSystem: 'Bone Level', retention: 'screw'}},
      {teeth: [46], quantity: 1, shade: 'N/A', itemName: 'Titanium abutment'},
    ]);
  });

  it('a full upper denture as one unit', async () => {
    await selectTeeth([11], 'Full arch');
    await pressTiles('Acrylic denture', 'A2');
    await pressButton('Design details');
    await enterText('Gum shade', 'Light pink');
    await pressTiles('Required');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({
      teeth: getFullArchTeeth('upper'),
      totalPrice: 18000,
      lines: [{groupKind: 'arch', quantity: 1, shade: 'A2', details: {gumShade: 'Light pink', tryIn: 'required'}}],
    });
  });

  it('a partial denture with the teeth that it replaces', async () => {
    await selectTeeth([35, 36, 46, 47]);
    await pressButton('All 8 items');
    await pressTiles('Metal partial', 'A3.5');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({totalPrice: 23000, lines: [{teeth: [47, 46, 35, 36], quantity: 1, shade: 'A3.5'}]});
  });

  it('a night guard without a shade, in the typed quantity', async () => {
    await selectTeeth([41], 'Full arch');
    await pressTiles('Night guard', 'No shade');
    await enterText('Quantity', '2');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({
      teeth: getFullArchTeeth('lower'),
      totalPrice: 17000,
      lines: [{itemName: 'Night guard', quantity: 2, shade: 'N/A'}],
    });
  });

  it('a crown on the primary tooth 55', async () => {
    await fireEventAsync(await screen.findByLabelText('Primary teeth'), 'valueChange', true);
    await selectTeeth([55]);
    await pressTiles('Zirconia crown', 'A1');

    const labCase = await sendToLab();

    expect(labCase).toMatchObject({teeth: [55], totalPrice: 12000, lines: [{teeth: [55], quantity: 1, shade: 'A1'}]});
  });
});
