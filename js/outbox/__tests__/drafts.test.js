import {DAY_MS} from '../../../functions/domain/dates';
import {readDocument} from '../../../test/support/adminDocuments';
import {readPracticeCases} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {suspendFirestore} from '../../services/firestoreNetwork';
import {expireConfirmedEntries} from '../state/confirmedEntries';
import {launchDevice, reconnectAndDrain, startSession, waitForReplay, waitUntilEmpty} from './support/device';
import {buildDraft, readUploadStates} from './support/documents';
import {blockUploads} from './support/faults';
import {createPickedPhoto, readMedia} from './support/media';

let scenario;
let device;
let draft;

beforeEach(async () => {
  scenario = await createScenario();
  device = await launchDevice(scenario.dentist, {isOnline: false});
  draft = buildDraft(scenario);
});

it('derives the teeth and search prefixes of a draft', async () => {
  await device.saveDraft(draft);

  await reconnectAndDrain(device);

  expect(await readDocument(`cases/${draft.id}`)).toMatchObject({
    teeth: [36],
    searchPrefixes: expect.arrayContaining(['san', 'northlight']),
  });
});

it('saves a draft that has extra keys and undefined values', async () => {
  const draftLines = [{...draft.draftLines[0], quantity: undefined}];
  await device.saveDraft({...draft, draftLines, notes: undefined, sync: {state: 'saving'}});

  await reconnectAndDrain(device);

  expect(await readDocument(`cases/${draft.id}`)).toMatchObject({notes: '', draftLines: draft.draftLines});
});

it('coalesces only consecutive saves of a draft', async () => {
  await device.saveDraft({...draft, notes: 'first'});
  await device.saveDraft({...draft, notes: 'second'});
  await device.saveDraft(buildDraft(scenario, {notes: 'other case'}));
  await device.saveDraft({...draft, notes: 'third'});

  expect(device.store.getQueue().entries.map(entry => entry.draft.notes)).toEqual(['second', 'other case', 'third']);
});

it('does not send a queued case that is then deleted', async () => {
  await device.sendCase(draft, scenario.crown.unitPrice);

  await device.deleteDraft(draft);
  await reconnectAndDrain(device);

  expect(await readPracticeCases(scenario.dentist)).toEqual([]);
});

it.each([
  ['releases', 'are up to date', () => {}, 0],
  ['retains', 'are disconnected', suspendFirestore, 1],
])('%s a confirmed save while the listeners %s', async (outcome, condition, prepareFirestore, expectedCount) => {
  await device.saveDraft(draft);
  await reconnectAndDrain(device);
  prepareFirestore(device.services.firebase);

  await expireConfirmedEntries({store: device.store, session: startSession(device.services, scenario.dentist)});

  expect(device.store.getState().confirmedEntries).toHaveLength(expectedCount);
});

it('keeps another device’s later save when an earlier one arrives after it', async () => {
  await device.saveDraft({...draft, notes: 'Started offline'});
  const otherDevice = await launchDevice(scenario.dentist);
  await otherDevice.saveDraft({...draft, notes: 'Finished on the web'});
  await waitUntilEmpty(otherDevice);

  await reconnectAndDrain(device);

  expect(await readDocument(`cases/${draft.id}`)).toMatchObject({notes: 'Finished on the web'});
});

it('saves an edit of a draft that was stored by a device with a faster clock', async () => {
  await device.saveDraft({...draft, updatedAt: Date.now() + DAY_MS});
  await reconnectAndDrain(device);

  await device.saveDraft({...(await readDocument(`cases/${draft.id}`)), notes: 'Edited'});
  await waitUntilEmpty(device);

  expect(await readDocument(`cases/${draft.id}`)).toMatchObject({notes: 'Edited'});
});

it('does not recreate a draft that another device deletes during an upload', async () => {
  const uploads = blockUploads(device);
  device.setIsOnline(true);
  await device.addPhoto(draft.id, await createPickedPhoto());
  await uploads.reached;
  const otherDevice = await launchDevice(scenario.dentist);
  await otherDevice.deleteDraft(draft);
  await waitUntilEmpty(otherDevice);

  uploads.release();
  await waitUntilEmpty(device);

  expect(await readPracticeCases(scenario.dentist)).toEqual([]);
});

describe('when another device sends the case', () => {
  async function sendFromOtherDevice(draftPhotos = []) {
    const otherDevice = await launchDevice(scenario.dentist);
    await otherDevice.sendCase({...draft, draftPhotos, notes: 'As sent'}, scenario.crown.unitPrice);
    await waitUntilEmpty(otherDevice);
  }

  async function readDrafts() {
    return (await readPracticeCases(scenario.dentist)).filter(({status}) => status === 'draft');
  }

  async function uploadPhotoThenDisconnect() {
    const photo = await device.addPhoto(draft.id, await createPickedPhoto('shade tab'));
    await reconnectAndDrain(device);
    device.setIsOnline(false);
    return photo;
  }

  it.each(['saveDraft', 'sendCase'])('keeps the input of a queued %s as a new draft', async operationName => {
    await device[operationName]({...draft, notes: 'Unsynced'}, scenario.crown.unitPrice);
    await sendFromOtherDevice();

    await reconnectAndDrain(device);

    const drafts = await readDrafts();
    expect(drafts).toMatchObject([{notes: 'Unsynced', draftLines: draft.draftLines}]);
    expect(device.store.getQueue().notices).toMatchObject([{documentId: drafts[0].id, state: 'recovered'}]);
    expect(await readDocument(`cases/${draft.id}`)).toMatchObject({status: 'sent', notes: 'As sent'});
  });

  it('saves later edits of the open form to the same new draft', async () => {
    await sendFromOtherDevice();
    await device.saveDraft({...draft, notes: 'first'});
    await reconnectAndDrain(device);

    await device.saveDraft({...draft, notes: 'second'});
    await waitUntilEmpty(device);

    expect(await readDrafts()).toMatchObject([{notes: 'second'}]);
  });

  it('gives the new draft its own copy of synced and unsynced photos', async () => {
    const syncedPhoto = await uploadPhotoThenDisconnect();
    const unsyncedPhoto = await device.addPhoto(draft.id, await createPickedPhoto('preparation'));
    await device.saveDraft({...draft, draftPhotos: [syncedPhoto, unsyncedPhoto]});
    await sendFromOtherDevice([syncedPhoto]);

    await reconnectAndDrain(device);

    const [{draftPhotos}] = await readDrafts();
    const contents = await Promise.all(draftPhotos.map(photo => readMedia(device, photo.storagePath)));
    expect(contents).toEqual(['shade tab', 'preparation']);
  });

  it('keeps an unsynced photo in a new draft for the same patient', async () => {
    await device.addPhoto(draft.id, await createPickedPhoto());
    await sendFromOtherDevice();

    await reconnectAndDrain(device);

    expect(await readDrafts()).toMatchObject([{patientName: 'Maria Santos', draftPhotos: [{uploadState: 'uploaded'}]}]);
  });

  it('finishes the upload of a photo that the sent case includes', async () => {
    const uploads = blockUploads(device);
    device.setIsOnline(true);
    const photo = await device.addPhoto(draft.id, await createPickedPhoto());
    await waitForReplay(device);
    await sendFromOtherDevice([photo]);

    uploads.release();
    await waitUntilEmpty(device);

    expect(await readUploadStates(draft.id)).toEqual(['uploaded']);
    expect(await readDrafts()).toEqual([]);
  });

  it.each([
    ['removePhoto', photo => photo],
    ['deleteDraft', photo => ({...draft, draftPhotos: [photo]})],
  ])('leaves the sent case its photo despite a queued %s', async (operationName, buildInput) => {
    const photo = await uploadPhotoThenDisconnect();
    await device[operationName](buildInput(photo));
    await sendFromOtherDevice([photo]);

    await reconnectAndDrain(device);

    expect(await readMedia(device, photo.storagePath)).toBe('shade tab');
  });
});
