import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {createDentist, createEmployee, lapseSubscription} from '../../../test/support/accounts';
import {readDocument} from '../../../test/support/adminDocuments';
import {callAs} from '../../../test/support/clients';
import {createScenario, createSentCase} from '../../../test/support/fixtures';
import {signIn} from '../../account/authentication';
import {replayEntry} from '../replay/replayEntry';
import {createServices, launchDevice, startSession, waitForUploadError, waitUntilEmpty} from './support/device';
import {buildDraft} from './support/documents';
import {blockUploads} from './support/faults';
import {createPickedPhoto, readMedia} from './support/media';

let scenario;
let device;
let patient;

beforeEach(async () => {
  scenario = await createScenario();
  device = await launchDevice(scenario.dentist, {isOnline: false});
  patient = {id: randomUUID(), fullName: 'Léa Martin'};
});

function replayFirstEntry({services, store}, account) {
  return replayEntry(startSession(services, account), store.getQueue().entries[0], store.getQueue());
}

describe('a lapse that the client has not seen', () => {
  it.each([
    ['a patient', () => device.savePatient(patient)],
    ['a draft', () => device.saveDraft(buildDraft(scenario))],
    ['a send', () => device.sendCase(buildDraft(scenario), scenario.crown.unitPrice)],
    ['a message', async () => device.sendMessage({caseId: (await createSentCase(scenario)).id, text: 'Hello'})],
  ])('does not refuse %s', async (description, enqueueWork) => {
    await enqueueWork();
    await lapseSubscription(scenario.dentist);

    const replay = replayFirstEntry(device, scenario.dentist);

    await expect(replay).rejects.toMatchObject({errorCode: 'subscription-inactive'});
  });

  it('does not refuse the message of the lapsed owner’s employee', async () => {
    const [employee, {id: caseId}] = await Promise.all([createEmployee(scenario.labOwner), createSentCase(scenario)]);
    await callAs(scenario.labOwner, 'assignCase', {caseId, assigneeId: employee.userId});
    const employeeDevice = await launchDevice(employee, {isOnline: false});
    await employeeDevice.sendMessage({caseId, text: 'Hello'});
    await lapseSubscription(scenario.labOwner);

    const replay = replayFirstEntry(employeeDevice, employee);

    await expect(replay).rejects.toMatchObject({errorCode: 'subscription-inactive'});
  });
});

describe('while another account is signed in', () => {
  let otherDentist;

  beforeEach(async () => {
    await device.savePatient(patient);
    otherDentist = await createDentist();
    await signIn(device.services, otherDentist);
  });

  it('gives that account an empty outbox', async () => {
    const otherSession = await launchDevice(otherDentist, {services: device.services, isOnline: false});

    expect(otherSession.store.getQueue().entries).toEqual([]);
  });

  it('makes no request for the queued work', async () => {
    const replay = replayFirstEntry(device, scenario.dentist);

    await expect(replay).rejects.toMatchObject({errorCode: 'sign-in-required'});
  });

  it('waits, and resumes when the owner signs in', async () => {
    device.setIsOnline(true);

    await signIn(device.services, scenario.dentist);
    await waitUntilEmpty(device);

    expect(await readDocument(`patients/${patient.id}`)).toMatchObject({practiceId: scenario.dentist.orgId});
  });
});

it('resumes an upload that was in flight when the account changed', async () => {
  const uploads = blockUploads(device);
  const photo = await device.addPhoto(randomUUID(), await createPickedPhoto('shade tab'));
  device.setIsOnline(true);
  await uploads.reached;
  await signIn(device.services, await createDentist());
  uploads.release();
  await waitForUploadError(device, photo.storagePath);

  await signIn(device.services, scenario.dentist);
  await waitUntilEmpty(device);

  expect(await readMedia(device, photo.storagePath)).toBe('shade tab');
});

it('replays after a cold start once Firebase Auth has restored the user', async () => {
  await device.savePatient(patient);
  const appName = device.services.firebase.app.name;
  device.terminate();
  await deleteApp(device.services.firebase.app);

  const restartedDevice = await launchDevice(scenario.dentist, {services: createServices(appName)});
  const userAtStart = restartedDevice.services.firebase.auth.currentUser;
  await waitUntilEmpty(restartedDevice);

  expect(userAtStart).toBeNull();
  expect(await readDocument(`patients/${patient.id}`)).toMatchObject(patient);
});
