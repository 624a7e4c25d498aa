import {randomUUID} from 'node:crypto';
import {readCollection, readDocument, updateDocument} from '../../../test/support/adminDocuments';
import {readPracticeCases} from '../../../test/support/cases';
import {createScenario, getDateInDays} from '../../../test/support/fixtures';
import {failNextRequest} from '../../../test/support/requestFailures';
import {launchDevice, reconnectAndDrain, waitUntilEmpty} from './support/device';
import {buildDraft, readUploadStates} from './support/documents';
import {blockNextSend, createBarrier, interceptWrite} from './support/faults';
import {createPickedPhoto, readMedia} from './support/media';

const PRICE = 12000;
let scenario;
let device;
let draft;

beforeEach(async () => {
  scenario = await createScenario();
  device = await launchDevice(scenario.dentist, {isOnline: false});
  draft = buildDraft(scenario, {notes: 'Light contacts'});
});

async function expectSentOnce() {
  expect(await readPracticeCases(scenario.dentist)).toMatchObject([
    {id: draft.id, status: 'sent', notes: 'Light contacts'},
  ]);
  expect(await readCollection(`users/${scenario.labOwner.userId}/notifications`)).toHaveLength(1);
  expect(device.store.getQueue().notices).toEqual([]);
}

// The replay stores seven steps: the patient, the draft, the photo, the attempt, the send, the upload, its uploadState.
describe.each([
  ['before', async () => {}],
  ['after', write => write()],
])('a restart %s a step is stored', (timing, completeWrite) => {
  it.each([1, 2, 3, 4, 5, 6, 7])('delivers the case and its photo once, at step %i', async stepNumber => {
    const patientId = randomUUID();
    await device.savePatient({id: patientId, fullName: 'Léa Martin'});
    await device.saveDraft({...draft, patientId});
    const photo = await device.addPhoto(draft.id, await createPickedPhoto('occlusal view'));
    await device.sendCase({...draft, patientId, draftPhotos: [photo]}, PRICE);
    const barrier = createBarrier();
    interceptWrite(device, stepNumber, write => completeWrite(write).then(barrier.block));

    device.setIsOnline(true);
    await barrier.reached;
    await device.restart();
    await waitUntilEmpty(device);

    await expectSentOnce();
    expect(await readUploadStates(draft.id)).toEqual(['uploaded']);
    expect(await readMedia(device, photo.storagePath)).toBe('occlusal view');
  });
});

it('sends once when the acknowledgement is lost', async () => {
  await device.sendCase(draft, PRICE);
  failNextRequest('/sendCase', {isDelivered: true});

  await reconnectAndDrain(device);

  await expectSentOnce();
});

it('makes one request despite repeated online events', async () => {
  await device.sendCase(draft, PRICE);
  const send = blockNextSend();
  device.setIsOnline(true);
  await send.reached;
  const laterFetch = jest.spyOn(global, 'fetch');

  [true, true, true].forEach(device.setIsOnline);
  send.release();
  await waitUntilEmpty(device);

  expect(laterFetch).not.toHaveBeenCalled();
  await expectSentOnce();
});

it('sends once despite repeated reconnections during the request', async () => {
  await device.sendCase(draft, PRICE);
  const send = blockNextSend();
  device.setIsOnline(true);
  await send.reached;

  [false, true, true, false, true].forEach(device.setIsOnline);
  send.release();
  await waitUntilEmpty(device);

  await expectSentOnce();
});

it('sends once for two simultaneous calls', async () => {
  await Promise.all([device.sendCase(draft, PRICE), device.sendCase(draft, PRICE)]);

  await reconnectAndDrain(device);

  await expectSentOnce();
});

it.each(['saveDraft', 'sendCase'])('ignores %s for a case that it has just sent', async operationName => {
  await device.sendCase(draft, PRICE);
  await reconnectAndDrain(device);

  await device[operationName](draft, PRICE);
  await waitUntilEmpty(device);

  await expectSentOnce();
});

it('returns a withdrawn send to a draft', async () => {
  await device.sendCase(draft, PRICE);

  const isWithdrawn = await device.withdrawSend(draft.id);
  await reconnectAndDrain(device);

  expect(isWithdrawn).toBe(true);
  expect(await readDocument(`cases/${draft.id}`)).toMatchObject({status: 'draft', notes: 'Light contacts'});
});

it('does not withdraw a send whose first attempt started before a restart', async () => {
  await device.sendCase(draft, PRICE);
  const send = blockNextSend();
  device.setIsOnline(true);
  await send.reached;
  device.setIsOnline(false);
  await device.restart();

  const isWithdrawn = await device.withdrawSend(draft.id);
  send.release();
  await reconnectAndDrain(device);

  expect(isWithdrawn).toBe(false);
  await expectSentOnce();
});

it('flags the line whose item was deactivated while the send was queued', async () => {
  await device.sendCase(draft, PRICE);
  await updateDocument(`serviceItems/${scenario.crown.id}`, {active: false});

  await reconnectAndDrain(device);

  expect(device.store.getQueue().notices).toMatchObject([{fieldErrors: {'lines.0.serviceItemId': 'item-unavailable'}}]);
});

describe('a send whose due date passed in the queue', () => {
  beforeEach(() => device.sendCase({...draft, dueDate: getDateInDays(0)}, PRICE));

  it('returns to a draft with its input', async () => {
    await reconnectAndDrain(device);

    expect(await readDocument(`cases/${draft.id}`)).toMatchObject({status: 'draft', draftLines: draft.draftLines});
  });

  it('keeps the field flagged across edits and restarts', async () => {
    await reconnectAndDrain(device);

    await device.saveDraft(draft);
    await device.restart();

    expect(device.store.getQueue().notices).toEqual([
      {documentId: draft.id, state: 'refused', errorCode: 'invalid-input', fieldErrors: {dueDate: 'before-tomorrow'}},
    ]);
  });

  it('does not hold back the next send', async () => {
    const nextDraft = buildDraft(scenario);
    await device.sendCase(nextDraft, PRICE);

    await reconnectAndDrain(device);

    expect(await readDocument(`cases/${nextDraft.id}`)).toMatchObject({status: 'sent'});
  });

  it('can be sent again with a later date', async () => {
    await reconnectAndDrain(device);

    await device.sendCase(draft, PRICE);
    await waitUntilEmpty(device);

    await expectSentOnce();
  });

  it('loses its refusal when it is deleted', async () => {
    await reconnectAndDrain(device);

    await device.deleteDraft(draft);

    expect(device.store.getQueue().notices).toEqual([]);
  });
});
