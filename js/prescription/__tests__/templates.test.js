import {screen, waitFor} from '@testing-library/react-native';
import {readCollection, writeDocument} from '../../../test/support/adminDocuments';
import {createScenario} from '../../../test/support/fixtures';
import {enterText, pressButton, pressTiles} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {
  pressTeeth,
  reviewAndSend,
  startCrownPrescription,
  waitForSentCase,
} from '../../../test/support/prescriptionForm';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

function readTemplates() {
  return readCollection(`users/${scenario.dentist.userId}/templates`);
}

function createTemplate(overrides) {
  return writeDocument(`users/${scenario.dentist.userId}/templates/molar`, {
    name: 'My molar',
    labId: scenario.labOwner.orgId,
    serviceItemId: scenario.crown.id,
    materialDetail: 'High strength',
    details: {margin: 'chamfer'},
    createdAt: new Date(),
    ...overrides,
  });
}

async function chooseCervicalShade(shade) {
  await pressButton('Add zones or stump');
  await pressTiles(/^Cervical/, shade);
}

describe('a template', () => {
  it('stores a line’s item and details, and none of its shades', async () => {
    await startCrownPrescription(scenario);
    await chooseCervicalShade('A3');
    await pressButton('Design details');
    await pressTiles('Shoulder');

    await pressButton('Save as a template');
    await enterText('Template name', 'Anterior');
    await pressButton('Save');

    await screen.findByText('Template saved.');
    const templates = await readTemplates();
    expect(templates).toMatchObject([{name: 'Anterior', serviceItemId: scenario.crown.id}]);
    expect(templates[0].details).toEqual({margin: 'shoulder'});
  });

  it('takes a crown from Home to Sent in 8 taps', async () => {
    await createTemplate();
    await launchApp({account: scenario.dentist});

    await pressButton('New prescription');
    await pressButton('Maria Santos');
    await pressTeeth([36]);
    await pressButton('Next');
    await pressButton('Apply My molar');
    await pressTiles('A2');
    await pressButton('Review');
    await pressButton('Send');

    expect((await waitForSentCase(scenario.dentist)).lines).toMatchObject([
      {itemName: 'Zirconia crown', shade: 'A2', materialDetail: 'High strength', details: {margin: 'chamfer'}},
    ]);
  });

  it('keeps the shades of the line that it is applied to', async () => {
    await createTemplate();
    await startCrownPrescription(scenario);
    await chooseCervicalShade('A3');

    await pressButton('Apply My molar');

    expect(await screen.findByDisplayValue('High strength')).toBeOnTheScreen();
    await reviewAndSend();
    const {lines} = await waitForSentCase(scenario.dentist);
    expect(lines).toMatchObject([{shade: 'A2', details: {cervicalShade: 'A3', margin: 'chamfer'}}]);
  });

  it('cannot be applied once its item is no longer offered', async () => {
    await createTemplate({serviceItemId: 'deleted-item'});

    await startCrownPrescription(scenario);

    expect(await screen.findByRole('button', {name: 'Apply My molar'})).toBeDisabled();
  });

  it('can be renamed', async () => {
    await createTemplate();
    await startCrownPrescription(scenario);
    await pressButton('Manage');

    await pressButton('Rename My molar');
    await enterText('Template name', 'Posterior');
    await pressButton('Save');

    await screen.findByText('Template saved.');
    expect(await readTemplates()).toMatchObject([{name: 'Posterior', materialDetail: 'High strength'}]);
  });

  it('is deleted after a confirmation', async () => {
    await createTemplate();
    await startCrownPrescription(scenario);
    await pressButton('Manage');

    await pressButton('Delete My molar');
    await pressButton('Delete');

    await waitFor(async () => expect(await readTemplates()).toEqual([]));
  });

  it('leaves the list open when it was the last one', async () => {
    await createTemplate();
    await startCrownPrescription(scenario);
    await pressButton('Manage');

    await pressButton('Delete My molar');
    await pressButton('Delete');

    expect(await screen.findByText('You have no templates for this lab.')).toBeOnTheScreen();
  });
});
