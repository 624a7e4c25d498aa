import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {lapseSubscription, renewSubscription} from '../../../test/support/accounts';
import {readDocument} from '../../../test/support/adminDocuments';
import {changeAppState} from '../../../test/support/appState';
import {createScenario, createSentCase, getDateInDays} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {createUnconnectedMediaStore} from '../../services/adapters/unconnectedMediaStore';
import {AppError} from '../../services/AppError';
import {getOutboxStorageKey} from '../state/outboxStore';
import {useMergedCase, useMergedCases, useMergedPatients} from '../useMergedDocuments';
import {useQueuedMessages, useUnsentCount, useUpload} from '../useQueuedWork';
import {createSignedInServices, waitUntilEmpty} from './support/device';
import {buildDraft} from './support/documents';
import {renderProbe, waitForValue} from './support/hookProbe';
import {createPickedPhoto} from './support/media';

const NO_ROWS = [];
let scenario;
let services;
let draft;

beforeEach(async () => {
  scenario = await createScenario();
  services = await createSignedInServices(scenario.dentist);
  draft = buildDraft(scenario);
});

async function renderLoadedProbe(useHook, props) {
  const probe = renderProbe({services, account: scenario.dentist}, useHook, props);
  await waitFor(() => expect(probe.store).toBeDefined());
  return probe;
}

describe('useMergedCases', () => {
  it('passes an unknown list through', async () => {
    const probe = await renderLoadedProbe(useMergedCases);

    expect(probe.value).toBeUndefined();
  });

  it('shows an offline send as queued and withdrawable', async () => {
    setIsConnected(false);
    const probe = await renderLoadedProbe(useMergedCases, {input: NO_ROWS});

    await probe.sendCase(draft, scenario.crown.unitPrice);

    await waitForValue(probe, [{id: draft.id, teeth: [36], sync: {state: 'queued', canWithdraw: true}}]);
  });

  it('shows exactly one row from the send until the listener reports it', async () => {
    const probe = await renderLoadedProbe(useMergedCases, {input: NO_ROWS});

    await probe.sendCase(draft, scenario.crown.unitPrice);
    await waitUntilEmpty(probe);
    probe.rerender({input: NO_ROWS});
    probe.rerender({input: [await readDocument(`cases/${draft.id}`)]});

    expect(probe.values.map(rows => rows.length).join('')).toMatch(/^0+1+$/);
    expect(probe.value).toMatchObject([{status: 'sent'}]);
  });

  it('does not restore a confirmed send after the list drops its case', async () => {
    const probe = await renderLoadedProbe(useMergedCases, {input: NO_ROWS});
    await probe.sendCase(draft, scenario.crown.unitPrice);
    await waitUntilEmpty(probe);
    probe.rerender({input: [await readDocument(`cases/${draft.id}`)]});

    probe.rerender({input: NO_ROWS});

    expect(probe.value).toEqual([]);
  });

  it('keeps the identity of rows that a save does not change', async () => {
    const probe = await renderLoadedProbe(useMergedCases, {input: [buildDraft(scenario)], isPaused: true});
    await probe.saveDraft(buildDraft(scenario));
    await waitForValue(probe, [{sync: {state: 'saving'}}, {}]);
    const [queuedRow, serverRow] = probe.value;

    await probe.saveDraft(draft);

    await waitForValue(probe, [{id: draft.id}, {}, {}]);
    expect(probe.value[1]).toBe(queuedRow);
    expect(probe.value[2]).toBe(serverRow);
  });

  it('hides a draft whose deletion is queued', async () => {
    const probe = await renderLoadedProbe(useMergedCases, {input: [draft], isPaused: true});

    await probe.deleteDraft(draft);

    await waitForValue(probe, []);
  });

  it('shows the field errors of a refused send', async () => {
    const probe = await renderLoadedProbe(useMergedCases, {input: NO_ROWS});

    await probe.sendCase({...draft, dueDate: getDateInDays(0)}, scenario.crown.unitPrice);

    await waitForValue(probe, [{status: 'draft', sync: {state: 'refused', fieldErrors: {dueDate: 'before-tomorrow'}}}]);
  });
});

describe('useMergedCase with a queued photo', () => {
  it.each([
    ['adds it to the loaded draft', {notes: 'Stored'}, {notes: 'Stored', draftPhotos: [{uploadState: 'pending'}]}],
    ['stays unknown while the draft loads', undefined, undefined],
  ])('%s', async (description, serverFields, expected) => {
    const useDraft = serverCase => useMergedCase(draft.id, serverCase);
    const probe = await renderLoadedProbe(useDraft, {isPaused: true});

    await probe.addPhoto(draft.id, await createPickedPhoto());
    probe.rerender({input: serverFields && {...draft, ...serverFields}, isPaused: true});

    await waitForValue(probe, expected);
  });
});

it('keeps a refused patient in useMergedPatients', async () => {
  const probe = await renderLoadedProbe(useMergedPatients, {input: NO_ROWS});

  await probe.savePatient({id: randomUUID(), fullName: 'Léa Martin', birthYear: 1800});

  await waitForValue(probe, [{fullName: 'Léa Martin', sync: {state: 'refused', errorCode: 'permission-denied'}}]);
});

it('lists the queued messages of one case', async () => {
  const probe = await renderLoadedProbe(useQueuedMessages, {input: 'case-1', isPaused: true});

  await probe.sendMessage({caseId: 'case-2', text: 'Other thread'});
  await probe.sendMessage({caseId: 'case-1', text: ' Hello '});

  await waitForValue(probe, [{text: 'Hello', senderSide: 'practice', sync: {state: 'queued'}}]);
});

it('counts a case with several queued changes once', async () => {
  const probe = await renderLoadedProbe(useUnsentCount, {isPaused: true});

  await probe.addPhoto(draft.id, await createPickedPhoto());
  await probe.saveDraft(draft);
  probe.rerender({isPaused: true});

  expect(probe.value).toBe(1);
});

it('does not count a message whose photo was refused', async () => {
  jest.spyOn(services.mediaStore, 'upload').mockRejectedValue(new AppError('media-refused', 'Refused'));
  const useThreadState = caseId => ({messages: useQueuedMessages(caseId), unsentCount: useUnsentCount()});
  const probe = await renderLoadedProbe(useThreadState, {input: 'case-1'});

  const attachment = await probe.attachPhoto('case-1', await createPickedPhoto());
  await probe.sendMessage({caseId: 'case-1', attachment});

  await waitForValue(probe, {messages: [{sync: {state: 'refused'}}], unsentCount: 0});
});

describe('useUpload', () => {
  async function renderUpload() {
    const probe = await renderLoadedProbe(useUpload);
    const {storagePath} = await probe.addPhoto(draft.id, await createPickedPhoto());
    probe.rerender({input: storagePath});
    return probe;
  }

  it('reports a failing MediaStore as failed', async () => {
    services.modes.media = 'failing';

    await waitForValue(await renderUpload(), {state: 'failed', errorCode: 'media-failed'});
  });

  it('reports a photo that the rules refuse as failed', async () => {
    draft.id = '_invalid-id';

    await waitForValue(await renderUpload(), {state: 'failed', errorCode: 'permission-denied'});
  });

  it('reports the release MediaStore as pending', async () => {
    services.mediaStore = createUnconnectedMediaStore();

    await waitForValue(await renderUpload(), {state: 'pending', errorCode: 'media-unavailable'});
  });

  it('turns null when a return to the foreground completes a refused upload', async () => {
    jest.spyOn(services.mediaStore, 'upload').mockRejectedValueOnce(new AppError('media-refused', 'Refused'));
    const probe = await renderUpload();
    await waitForValue(probe, {state: 'failed'});

    await changeAppState('active');

    await waitForValue(probe, null);
  });
});

it('sends on reconnecting', async () => {
  setIsConnected(false);
  const probe = await renderLoadedProbe(useUnsentCount);
  await probe.sendCase(draft, scenario.crown.unitPrice);

  setIsConnected(true);
  await waitUntilEmpty(probe);

  expect(await readDocument(`cases/${draft.id}`)).toMatchObject({status: 'sent'});
});

it('sends on renewal what was queued during a lapse', async () => {
  await lapseSubscription(scenario.dentist);
  const probe = await renderLoadedProbe(useUnsentCount, {isPaused: true});
  await probe.sendCase(draft, scenario.crown.unitPrice);

  await renewSubscription(scenario.dentist);
  probe.rerender({isPaused: false});
  await waitUntilEmpty(probe);

  expect(await readDocument(`cases/${draft.id}`)).toMatchObject({status: 'sent'});
});

it('tells the dentist when edits become a new draft', async () => {
  const [probe, sentCase] = await Promise.all([renderLoadedProbe(useUnsentCount), createSentCase(scenario)]);

  await probe.saveDraft({...draft, id: sentCase.id});

  expect(await screen.findByText(/Your changes are kept as a new draft/)).toBeOnTheScreen();
});

it('archives an unreadable queue when the user continues without it', async () => {
  await services.storage.setItem(getOutboxStorageKey(scenario.dentist.userId), '{"version":2}');
  const probe = renderProbe({services, account: scenario.dentist}, useUnsentCount);

  await pressButton('Continue without it');
  await pressButton('Continue');

  await waitForValue(probe, 0);
  const archiveKey = (await services.storage.getAllKeys()).find(key => key.includes(':archive:'));
  expect(await services.storage.getItem(archiveKey)).toBe('{"version":2}');
});
