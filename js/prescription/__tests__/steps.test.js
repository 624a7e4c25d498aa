import {fireEventAsync, screen} from '@testing-library/react-native';
import {addWorkingDays} from '../../../functions/domain/dates';
import {createDentist, createLabOwner} from '../../../test/support/accounts';
import {updateDocument} from '../../../test/support/adminDocuments';
import {pickDate} from '../../../test/support/datePicker';
import {createLabLink, createPatient, createScenario, getDateInDays} from '../../../test/support/fixtures';
import {enterText, pressButton, pressControl, pressTiles} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {pickPhotos} from '../../../test/support/photos';
import {
  findStep,
  pressTeeth,
  reviewAndSend,
  selectTeeth,
  startCrownPrescription,
  startPrescription,
  waitForOnlyCase,
  waitForSentCase,
} from '../../../test/support/prescriptionForm';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function connectUnusedLab() {
  const {dentist, labOwner} = scenario;
  await createLabLink(dentist, await createLabOwner({organizationName: 'Atelier Dentaire'}));
  await updateDocument(`labLinks/${dentist.orgId}_${labOwner.orgId}`, {lastSentAt: new Date()});
}

async function openNewPrescription(dentist) {
  await launchApp({account: dentist});
  await pressButton('New prescription');
}

describe('patient and lab', () => {
  it('preselects the lab that received the last case', async () => {
    await connectUnusedLab();

    await openNewPrescription(scenario.dentist);

    expect(await screen.findByRole('radio', {name: 'Northlight Lab'})).toBeChecked();
  });

  it('flags a missing patient on Next', async () => {
    await openNewPrescription(scenario.dentist);

    await pressButton('Next');

    expect(await screen.findByText('Choose a patient.')).toBeOnTheScreen();
  });

  it('continues with a patient who was found by search', async () => {
    await createPatient(scenario.dentist, {fullName: 'José Muñoz'});
    await openNewPrescription(scenario.dentist);

    await enterText('Name or reference', 'munoz');
    await pressButton('José Muñoz');

    expect(await screen.findByText('Step 2 of 6 · José Muñoz')).toBeOnTheScreen();
  });

  it('selects a first lab that is connected in the form', async () => {
    const dentist = await createDentist();
    await createPatient(dentist);
    await openNewPrescription(dentist);

    await pressButton('Connect a lab');
    await enterText('Connect code', scenario.labOwner.connectCode);
    await pressButton('Connect');

    await screen.findByRole('radio', {name: 'Northlight Lab', checked: true});
    await pressButton('Maria Santos');
    expect(await waitForOnlyCase(dentist, {labName: 'Northlight Lab'})).toMatchObject({labId: scenario.labOwner.orgId});
  });

  it('clears the items and says so when the lab changes', async () => {
    await connectUnusedLab();
    await startCrownPrescription(scenario);
    await pressButton('Review');
    await pressButton('Edit: Lab');

    await pressTiles('Atelier Dentaire');

    expect(screen.getByText(/^Each lab has its own items/)).toBeOnTheScreen();
    const {draftLines} = await waitForOnlyCase(scenario.dentist, {labName: 'Atelier Dentaire'});
    expect(draftLines).toMatchObject([{teeth: [36], serviceItemId: null, itemName: '', shade: 'A2'}]);
  });
});

describe('teeth and lines', () => {
  it.each([
    ['no tooth', [], 'Select at least one tooth.'],
    ['only one end of a bridge', [14], 'Tap the other end of the bridge first.'],
  ])('stays on the chart with %s', async (description, teeth, expectedMessage) => {
    await startPrescription(scenario);

    await selectTeeth(teeth, 'Bridge');

    expect(screen.getByRole('alert', {name: expectedMessage})).toBeOnTheScreen();
  });

  it('asks before a deselected tooth takes its item and shade with it', async () => {
    await startCrownPrescription(scenario);
    await pressButton('Back');

    await pressTeeth([37, 36]);
    await screen.findByText('Remove Tooth 36?');
    await pressButton('Remove');

    await pressButton('Next');
    expect(await screen.findByRole('radio', {name: 'Zirconia crown'})).not.toBeChecked();
    expect(screen.getByRole('radio', {name: 'A2'})).not.toBeChecked();
  });

  it('leaves none of a removed line’s details on the next line of a resumed draft', async () => {
    await startCrownPrescription(scenario);
    await pressButton('Design details');
    await pressTiles('Chamfer');
    await pressButton('Back');
    await pressTeeth([46]);
    await pressButton('Save draft');
    await pressButton(/Maria Santos/);
    await pressTiles('Zirconia crown', 'B1', 'Tooth 36');

    await pressButton('Remove this restoration');
    await pressButton('Remove');

    await pressButton('Design details');
    await reviewAndSend();
    const {lines} = await waitForSentCase(scenario.dentist);
    expect(lines).toMatchObject([{teeth: [46], shade: 'B1'}]);
    expect(lines[0].details).toEqual({});
  });

  it('visits the next unfinished line on Next', async () => {
    await startPrescription(scenario);
    await selectTeeth([16, 26, 36, 46]);
    await pressButton('Separate some teeth');
    await pressButton('One per tooth');

    await pressButton('Next');

    expect(screen.getByText('Tooth 26')).toBeOnTheScreen();
    expect(screen.getByText('FDI · 2 of 4')).toBeOnTheScreen();
  });

  it('re-renders no tile for a keystroke or its autosave', async () => {
    await startCrownPrescription(scenario);
    await waitForOnlyCase(scenario.dentist, {draftLines: [{shade: 'A2'}]});
    const getTileProps = name => screen.getByRole('radio', {name}).props;
    const [itemProps, shadeProps] = ['Zirconia crown', 'A2'].map(getTileProps);

    await enterText('Material details', 'H');
    await waitForOnlyCase(scenario.dentist, {draftLines: [{materialDetail: 'H'}]});

    expect([getTileProps('Zirconia crown') === itemProps, getTileProps('A2') === shadeProps]).toEqual([true, true]);
  });

  it('does not offer Review while a shade is missing', async () => {
    await startPrescription(scenario);
    await selectTeeth([36]);

    await pressTiles('Zirconia crown');

    expect(screen.queryByRole('button', {name: 'Review'})).not.toBeOnTheScreen();
  });
});

describe('photos, due date and notes', () => {
  beforeEach(async () => {
    await startCrownPrescription(scenario);
    await pressButton('Next');
  });

  it('does not send a photo that was removed', async () => {
    await pickPhotos(2);

    await pressButton('Remove photo 1');
    await pressButton('Remove');

    await screen.findByText('1 of 20');
    await reviewAndSend();
    expect(await waitForSentCase(scenario.dentist)).toMatchObject({photoCount: 1});
  });

  it('sends the due date that was prefilled from the turnaround', async () => {
    await reviewAndSend();

    expect(await waitForSentCase(scenario.dentist)).toMatchObject({dueDate: addWorkingDays(getDateInDays(0), 5)});
  });

  it('allows an earlier due date, with a hint', async () => {
    await pressButton('Next');

    await pickDate('Due date', getDateInDays(2));

    expect(screen.getByText(/^The lab usually needs until/)).toBeOnTheScreen();
    await pressButton('Next');
    await pressButton('Send');
    expect(await waitForSentCase(scenario.dentist)).toMatchObject({dueDate: getDateInDays(2)});
  });

  it('reviews and sends the notes and what is enclosed', async () => {
    await pressButton('Next');
    await enterText('Notes', 'Match the texture of 35.');
    await enterText('Scan reference', 'SCAN-204');
    await pressControl('checkbox', 'Impression');
    await fireEventAsync(screen.getByLabelText('Disinfected'), 'valueChange', true);

    await pressButton('Next');

    await findStep('Review');
    expect(screen.getByText('Match the texture of 35.')).toBeOnTheScreen();
    await pressButton('Send');
    expect(await waitForSentCase(scenario.dentist)).toMatchObject({
      notes: 'Match the texture of 35.',
      scanReference: 'SCAN-204',
      enclosures: ['impression'],
      disinfected: true,
    });
  });
});
