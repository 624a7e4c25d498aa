import {DAY_MS} from '../../../functions/domain/dates';
import {updateDocument} from '../../../test/support/adminDocuments';
import {createScenario, createSentCase} from '../../../test/support/fixtures';
import {launchDevice, reconnectAndDrain, waitForReplay, waitUntilEmpty} from './support/device';
import {readMessages} from './support/documents';
import {failWrite} from './support/faults';
import {createPickedPhoto, readMedia} from './support/media';

let scenario;
let device;
let caseId;

beforeEach(async () => {
  scenario = await createScenario();
  caseId = (await createSentCase(scenario)).id;
  device = await launchDevice(scenario.labOwner, {isOnline: false});
});

it('delivers messages in order after a restart', async () => {
  await Promise.all(['one', 'two', 'three'].map(text => device.sendMessage({caseId, text})));
  await device.restart();

  await reconnectAndDrain(device);

  expect(await readMessages(caseId)).toMatchObject([{text: 'one'}, {text: 'two'}, {text: 'three'}]);
});

it('delivers a message once when its confirmation is not recorded', async () => {
  await device.sendMessage({caseId, text: 'Margin unclear'});
  failWrite(device, 1);

  await reconnectAndDrain(device);

  expect(await readMessages(caseId)).toMatchObject([{text: 'Margin unclear', senderSide: 'lab'}]);
});

it('uses the name that the sender has on delivery', async () => {
  await device.sendMessage({caseId, text: 'Margin unclear'});
  await updateDocument(`users/${scenario.labOwner.userId}`, {displayName: 'Kenji Sato'});

  await reconnectAndDrain(device);

  expect(await readMessages(caseId)).toMatchObject([{senderName: 'Kenji Sato'}]);
});

it('delivers a photo without text', async () => {
  const attachment = await device.attachPhoto(caseId, await createPickedPhoto('die'));
  await device.sendMessage({caseId, text: ' ', attachment});

  await reconnectAndDrain(device);

  const messages = await readMessages(caseId);
  expect(messages).toMatchObject([{text: null, photoWidth: 1600, photoHeight: 1200}]);
  expect(await readMedia(device, messages[0].photoPath)).toBe('die');
});

it('delivers text while an earlier photo cannot be uploaded', async () => {
  device.services.modes.media = 'failing';
  const attachment = await device.attachPhoto(caseId, await createPickedPhoto());
  await device.sendMessage({caseId, attachment});
  await device.sendMessage({caseId, text: 'Photo follows'});

  device.setIsOnline(true);
  await waitForReplay(device);

  expect(await readMessages(caseId)).toMatchObject([{text: 'Photo follows'}]);
});

it('deletes a photo message that waits for its upload', async () => {
  const attachment = await device.attachPhoto(caseId, await createPickedPhoto());
  await device.sendMessage({caseId, attachment});

  await device.deleteMessage(device.store.getQueue().uploads[0].entry.documentId);
  await reconnectAndDrain(device);

  expect(await readMessages(caseId)).toEqual([]);
  expect(await device.localFiles.listFileNames()).toEqual([]);
});

describe('a message to a read-only chat', () => {
  let entry;

  beforeEach(async () => {
    await device.sendMessage({caseId, text: 'Too late'});
    await updateDocument(`cases/${caseId}`, {status: 'cancelled', closedAt: new Date(Date.now() - 31 * DAY_MS)});
    device.setIsOnline(true);
    await waitForReplay(device);
    [entry] = device.store.getQueue().entries;
  });

  it('is refused and keeps its text', () => {
    expect(entry).toMatchObject({message: {text: 'Too late'}, refusal: {errorCode: 'permission-denied'}});
  });

  it('is delivered by a retry once the chat is writable', async () => {
    await updateDocument(`cases/${caseId}`, {closedAt: new Date()});

    await device.retryMessage(entry.documentId);
    await waitUntilEmpty(device);

    expect(await readMessages(caseId)).toMatchObject([{text: 'Too late'}]);
  });

  it('can be deleted', async () => {
    await device.deleteMessage(entry.documentId);

    expect(device.store.getQueue().entries).toEqual([]);
  });
});
