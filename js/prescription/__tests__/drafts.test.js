import {randomUUID} from 'node:crypto';
import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {lapseSubscription} from '../../../test/support/accounts';
import {updateDocument} from '../../../test/support/adminDocuments';
import {changeAppState} from '../../../test/support/appState';
import {readPracticeCases} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {enterText, pressButton} from '../../../test/support/interactions';
import {launchApp, restartApp, terminateApp, waitForPersistedTexts} from '../../../test/support/phoneApp';
import {pickPhotos} from '../../../test/support/photos';
import {
  findStep,
  selectTeeth,
  startCrownPrescription,
  startPrescription,
  waitForOnlyCase,
  waitForSentCase,
} from '../../../test/support/prescriptionForm';
import {getOutboxStorageKey} from '../../outbox/state/outboxStore';

const CROWN_DRAFT = {status: 'draft', patientName: 'Maria Santos', draftLines: [{teeth: [36], shade: 'A2'}]};

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function saveCrownDraft() {
  const app = await startCrownPrescription(scenario);
  await pressButton('Save draft');
  return {app, draft: await waitForOnlyCase(scenario.dentist, CROWN_DRAFT)};
}

async function resumeCrownDraft() {
  const {draft} = await saveCrownDraft();
  await pressButton(/Maria Santos/);
  await findStep('Review');
  return draft;
}

function readStoredOutbox({device}) {
  return device.storage.getItem(getOutboxStorageKey(scenario.dentist.userId));
}

describe('saving', () => {
  it('stores each edit without a press on Save draft', async () => {
    await startCrownPrescription(scenario);

    await enterText('Material details', 'High translucency');

    const draft = await waitForOnlyCase(scenario.dentist, {draftLines: [{materialDetail: 'High translucency'}]});
    expect(draft).toMatchObject(CROWN_DRAFT);
  });

  it('stores the last edit as soon as the app goes to the background', async () => {
    const app = await startCrownPrescription(scenario);
    setIsConnected(false);
    await enterText('Material details', 'High translucency');

    await changeAppState('background');

    expect(await readStoredOutbox(app)).toContain('High translucency');
  });

  it('stores the draft when the form is left with Back', async () => {
    await startPrescription(scenario);

    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('Drafts')).toBeOnTheScreen();
  });

  it('leaves no draft for an untouched form', async () => {
    const app = await launchApp({
      account: scenario.dentist,
      path: `prescriptions/${randomUUID()}?patientId=${scenario.patient.id}`,
    });
    await findStep('Select teeth');

    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
    expect(await readStoredOutbox(app)).toBeNull();
  });

  it('keeps the form open and says so when the device is full', async () => {
    const {device} = await startCrownPrescription(scenario);
    await enterText('Material details', 'High translucency');
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Save draft');

    expect(await screen.findByText(/^This device is out of space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('High translucency')).toBeOnTheScreen();
  });
});

describe('going back one step keeps the input', () => {
  it('with the header', async () => {
    await startCrownPrescription(scenario);

    await pressButton('Back');

    expect(await screen.findByRole('checkbox', {name: /^36,/})).toBeChecked();
  });

  it('with the hardware button', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await startCrownPrescription(scenario);
    await pressButton('Next');

    await act(async () => addListenerSpy.mock.calls.forEach(([, listener]) => listener()));

    expect(await screen.findByRole('radio', {name: 'A2'})).toBeChecked();
  });
});

describe('a stored draft', () => {
  it('resumes at its first unfinished step', async () => {
    await startPrescription(scenario);
    await selectTeeth([36]);
    await pressButton('Save draft');

    await pressButton(/Maria Santos/);

    expect(await findStep('Restoration and shade')).toBeOnTheScreen();
    expect(screen.getByText('Tooth 36')).toBeOnTheScreen();
  });

  it('resumes by its link after an offline restart', async () => {
    const {app, draft} = await saveCrownDraft();
    await waitForPersistedTexts(app, ['"shade":"A2"']);
    setIsConnected(false);

    await restartApp(app, {path: `prescriptions/${draft.id}`});

    expect(await screen.findByText('lower left first molar')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled());
  });

  it('is sent with its photos from another device', async () => {
    const app = await startCrownPrescription(scenario);
    await pressButton('Next');
    await pickPhotos(1);
    const draft = await waitForOnlyCase(scenario.dentist, {...CROWN_DRAFT, draftPhotos: [{uploadState: 'uploaded'}]});
    await terminateApp(app);
    await launchApp({account: scenario.dentist, path: `prescriptions/${draft.id}`});

    await pressButton('Send');

    expect(await waitForSentCase(scenario.dentist)).toMatchObject({id: draft.id, teeth: [36], photoCount: 1});
  });

  it('shows another device’s save while it is open and unedited', async () => {
    const draft = await resumeCrownDraft();

    await updateDocument(`cases/${draft.id}`, {notes: 'Written on the web', updatedAt: new Date()});

    expect(await screen.findByText('Written on the web')).toBeOnTheScreen();
  });

  it('shows another device’s later shade after saving its own edits', async () => {
    await startCrownPrescription(scenario);
    const {id, draftLines} = await waitForOnlyCase(scenario.dentist, CROWN_DRAFT);

    await updateDocument(`cases/${id}`, {draftLines: [{...draftLines[0], shade: 'B1'}], updatedAt: new Date()});

    expect(await screen.findByRole('radio', {name: 'B1', checked: true})).toBeOnTheScreen();
  });

  it('is deleted after a confirmation, together with an unsaved edit', async () => {
    await resumeCrownDraft();
    await pressButton('Edit: Due date');
    await enterText('Notes', 'Not needed');

    await pressButton('Delete draft');
    await screen.findByText('Delete the draft for Maria Santos?');
    await pressButton('Delete');

    await waitFor(async () => expect(await readPracticeCases(scenario.dentist)).toEqual([]));
    expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
  });

  it('becomes read-only, with its input, when the subscription lapses', async () => {
    await startCrownPrescription(scenario);

    await lapseSubscription(scenario.dentist);

    expect(await screen.findByRole('button', {name: 'Send'})).toBeDisabled();
    expect(await screen.findByText('A2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Edit'})).not.toBeOnTheScreen();
  });
});
