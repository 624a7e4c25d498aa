import {randomUUID} from 'node:crypto';
import {readDocument} from '../../../test/support/adminDocuments';
import {createScenario, createSentCase} from '../../../test/support/fixtures';
import {launchDevice, reconnectAndDrain, waitForReplay, waitUntilEmpty} from './support/device';
import {buildDraft} from './support/documents';

let scenario;
let device;
let patientPath;

beforeEach(async () => {
  scenario = await createScenario();
  device = await launchDevice(scenario.dentist, {isOnline: false});
  patientPath = `patients/${scenario.patient.id}`;
});

it('creates a patient who is searchable by name and reference', async () => {
  const patient = {id: randomUUID(), fullName: 'José Muñoz', birthYear: 1980, reference: 'P-77'};
  await device.savePatient(patient);

  await reconnectAndDrain(device);

  expect(await readDocument(`patients/${patient.id}`)).toMatchObject({
    ...patient,
    searchPrefixes: expect.arrayContaining(['munoz', 'p77']),
  });
});

it('edits a patient who gained a case while the edit was queued', async () => {
  await device.savePatient({...(await readDocument(patientPath)), fullName: 'Maria Costa'});
  await createSentCase(scenario);

  await reconnectAndDrain(device);

  expect(await readDocument(patientPath)).toMatchObject({fullName: 'Maria Costa', hasCases: true});
});

it('hard-deletes a patient without cases', async () => {
  await device.deletePatient(scenario.patient);

  await reconnectAndDrain(device);

  expect(await readDocument(patientPath)).toBeNull();
});

it.each([
  ['a case sent while the delete was queued', () => createSentCase(scenario)],
  ['a draft queued after the delete', () => device.saveDraft(buildDraft(scenario))],
])('soft-deletes a patient with %s', async (description, createReference) => {
  await device.deletePatient(scenario.patient);
  await createReference();

  await reconnectAndDrain(device);

  expect(await readDocument(patientPath)).toMatchObject({deletedAt: expect.any(Number)});
});

it.each(['saveDraft', 'sendCase'])('soft-deletes a patient after a queued %s', async operationName => {
  await device[operationName](buildDraft(scenario), scenario.crown.unitPrice);
  await device.deletePatient(scenario.patient);

  await reconnectAndDrain(device);

  expect(await readDocument(patientPath)).toMatchObject({deletedAt: expect.any(Number)});
});

it.each([
  ['savePatient', expect.objectContaining({birthYear: 1980})],
  ['deletePatient', null],
])('replaces a refused save with %s', async (operationName, expectedDocument) => {
  const patient = {id: randomUUID(), fullName: 'José Muñoz', birthYear: 1980};
  device.setIsOnline(true);
  await device.savePatient({...patient, birthYear: 1800});
  await waitForReplay(device);

  await device[operationName](patient);
  await waitUntilEmpty(device);

  expect(await readDocument(`patients/${patient.id}`)).toEqual(expectedDocument);
});
