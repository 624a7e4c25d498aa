import {randomUUID} from 'node:crypto';
import {setIsDiskFull} from '../../../test/nativeModules/fileSystem';
import {readDocument} from '../../../test/support/adminDocuments';
import {readPracticeCases} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {deleteOutbox} from '../deleteOutbox';
import {getOutboxStorageKey} from '../state/outboxStore';
import {launchDevice, reconnectAndDrain} from './support/device';
import {buildDraft, readMessages, readUploadStates} from './support/documents';
import {failWrite} from './support/faults';
import {createPickedPhoto} from './support/media';
import storedQueueVersion1 from './support/storedQueueVersion1.json';

let scenario;
let device;
let draft;
let storage;
let storageKey;

beforeEach(async () => {
  scenario = await createScenario();
  device = await launchDevice(scenario.dentist, {isOnline: false});
  draft = buildDraft(scenario, {notes: 'Stored'});
  storage = device.services.storage;
  storageKey = getOutboxStorageKey(scenario.dentist.userId);
});

describe('with full storage', () => {
  it('rejects a save and keeps the previous one', async () => {
    await device.saveDraft(draft);
    failWrite(device, 1);

    const save = device.saveDraft({...draft, notes: 'Not stored'});

    await expect(save).rejects.toMatchObject({errorCode: 'storage-full'});
    await reconnectAndDrain(device);
    expect(await readDocument(`cases/${draft.id}`)).toMatchObject({notes: 'Stored'});
  });

  it.each([
    ['files', () => setIsDiskFull(true)],
    ['queue', () => failWrite(device, 1)],
  ])('rejects a photo and leaves nothing behind when the %s cannot be written', async (description, fillStorage) => {
    const pickedPhoto = await createPickedPhoto();
    fillStorage();

    const addition = device.addPhoto(draft.id, pickedPhoto);

    await expect(addition).rejects.toMatchObject({errorCode: 'storage-full'});
    expect(device.store.getQueue()).toMatchObject({entries: [], uploads: []});
    expect(await device.localFiles.listFileNames()).toEqual([]);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"entries":[{"id"'],
  ['a newer version', JSON.stringify({...storedQueueVersion1, version: 2})],
  ['an unknown entry type', JSON.stringify(storedQueueVersion1).replace('savePatient', 'mergePatients')],
])('stored text with %s', (description, storedText) => {
  beforeEach(() => storage.setItem(storageKey, storedText));

  it('fails to load and is kept', async () => {
    await expect(device.restart()).rejects.toThrow();

    expect(await storage.getItem(storageKey)).toBe(storedText);
  });

  it('is not overwritten by an outbox that is already open', async () => {
    await expect(device.saveDraft(draft)).rejects.toThrow();

    expect(await storage.getItem(storageKey)).toBe(storedText);
  });
});

// Devices hold this format. Add a migration rather than editing the fixture.
it('replays a queue stored in format version 1', async () => {
  const ids = {
    $PREFIX: randomUUID(),
    $PRACTICE_ID: scenario.dentist.orgId,
    $LAB_ID: scenario.labOwner.orgId,
    $ITEM_ID: scenario.crown.id,
  };
  const caseId = `${ids.$PREFIX}-case`;
  const storedText = JSON.stringify(storedQueueVersion1).replace(/\$[A-Z_]+/g, placeholder => ids[placeholder]);
  const {uri, thumbnailUri} = await createPickedPhoto();
  await storage.setItem(storageKey, storedText);
  await device.localFiles.copyFile(uri, 'file-1.jpg');
  await device.localFiles.copyFile(thumbnailUri, 'file-1.thumbnail.jpg');

  await device.restart();
  await reconnectAndDrain(device);

  expect(await readDocument(`cases/${caseId}`)).toMatchObject({status: 'sent', notes: 'Stored by version 1'});
  expect(await readUploadStates(caseId)).toEqual(['uploaded']);
  expect(await readMessages(caseId)).toMatchObject([{text: 'Please call'}]);
});

it('keeps a save that the previous tab makes after a takeover', async () => {
  const nextTab = await launchDevice(scenario.dentist, {services: device.services, isOnline: false});
  await device.saveDraft(draft);

  await nextTab.saveDraft(buildDraft(scenario));
  await reconnectAndDrain(nextTab);

  expect(await readPracticeCases(scenario.dentist)).toHaveLength(2);
});

it('deletes a file without an upload at the next start', async () => {
  await device.localFiles.copyFile((await createPickedPhoto()).uri, 'orphan.jpg');

  await device.restart();

  expect(await device.localFiles.listFileNames()).toEqual([]);
});

it('clears the queue, its archives and its files', async () => {
  await device.saveDraft(draft);
  await device.store.archiveQueue();
  await device.addPhoto(draft.id, await createPickedPhoto());

  await deleteOutbox(storage, scenario.dentist.userId, device.localFiles);

  expect((await storage.getAllKeys()).filter(key => key.startsWith('outbox'))).toEqual([]);
  expect(await device.localFiles.listFileNames()).toEqual([]);
});
