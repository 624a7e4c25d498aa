import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {getThumbnailPath} from '../../../functions/domain/photoPaths';
import {readCollection, readDocument, writeDocument} from '../../../test/support/adminDocuments';
import {createScenario, createSentCase} from '../../../test/support/fixtures';
import {createSignedInServices, launchDevice, reconnectAndDrain} from './support/device';
import {readMessages} from './support/documents';
import {restoreNetwork, restoreStorage} from './support/faults';
import {createMemoryMediaStore} from './support/memoryMediaStore';
import {SYSTEM_STEPS, USER_STEPS} from './support/scheduleSteps';

const {OUTBOX_SCHEDULE_COUNT = 12, OUTBOX_SEED = 1} = process.env;
const SCHEDULE_TIMEOUT_MS = 30000;
const STEPS = {...USER_STEPS, ...SYSTEM_STEPS};

const stepNameArbitrary = fc.oneof(
  {weight: 4, arbitrary: fc.constantFrom(...Object.keys(USER_STEPS))},
  {weight: 3, arbitrary: fc.constantFrom(...Object.keys(SYSTEM_STEPS))},
  {weight: 3, arbitrary: fc.constantFrom('addPhoto', 'sendCase', 'reconnect')},
);
const scheduleArbitrary = fc.array(fc.tuple(stepNameArbitrary, fc.nat(3)), {minLength: 8, maxLength: 24});

async function runStep(context, [stepName, choice], index) {
  try {
    await STEPS[stepName](context, {choice, label: `step ${index}`});
  } catch (error) {
    if (error.errorCode !== 'storage-full') {
      throw error;
    }
  }
}

async function readCaseSummary({draft: {id}}) {
  const storedCase = await readDocument(`cases/${id}`);
  if (!storedCase) {
    return {status: 'deleted'};
  }
  const {status, notes, patientName, draftPhotos} = storedCase;
  const photos =
    draftPhotos ?? (await readCollection(`cases/${id}/photos`)).sort((first, second) => first.index - second.index);
  return {
    status,
    notes,
    patientName: status === 'sent' ? patientName : undefined,
    photos: photos.map(({storagePath, uploadState}) => [storagePath, uploadState]),
  };
}

function buildExpectedSummary({status, patientName, draft}) {
  const photos = draft.draftPhotos.map(({storagePath}) => [storagePath, 'uploaded']);
  return status === 'deleted' ? {status} : {status, notes: draft.notes, patientName, photos};
}

function buildExpectedMedia(model, photoMessages) {
  const casePhotos = model.cases.filter(({status}) => status !== 'deleted').flatMap(({draft}) => draft.draftPhotos);
  const photos = [
    ...casePhotos.map(({storagePath}) => [storagePath, model.labelsByPath[storagePath]]),
    ...photoMessages.map(({photoPath, text}) => [photoPath, text]),
  ];
  const thumbnails = photos.map(([path, label]) => [getThumbnailPath(path), `${label} thumbnail`]);
  return Object.fromEntries([...photos, ...thumbnails]);
}

async function expectServerToMatchModel({device, model}) {
  const messages = await readMessages(model.chatCaseId);
  const photoMessages = messages.filter(message => message.photoPath);
  const sentCases = await Promise.all(model.sentCaseIds.map(caseId => readDocument(`cases/${caseId}`)));

  expect(await readDocument(`patients/${model.patient.id}`)).toMatchObject(model.patient);
  expect(await Promise.all(model.cases.map(readCaseSummary))).toEqual(model.cases.map(buildExpectedSummary));
  expect([...sentCases].sort((first, second) => first.caseNumber - second.caseNumber)).toEqual(sentCases);
  expect(messages.filter(message => !message.photoPath).map(message => message.text)).toEqual(model.textMessages);
  expect(photoMessages.map(message => message.text)).toEqual(model.photoMessages);
  expect(device.services.mediaStore.contentsByPath).toEqual(buildExpectedMedia(model, photoMessages));
  // A send that was repeated under another requestId would leave a recovered draft.
  expect(device.store.getQueue().notices).toEqual([]);
  expect(await device.localFiles.listFileNames()).toEqual([]);
}

async function checkSchedule({scenario, services, sentCase}, schedule) {
  const model = {
    patient: {id: randomUUID(), fullName: 'Léa Martin'},
    chatCaseId: randomUUID(),
    cases: [],
    sentCaseIds: [],
    labelsByPath: {},
    textMessages: [],
    photoMessages: [],
  };
  await writeDocument(`cases/${model.chatCaseId}`, sentCase);
  const device = await launchDevice(scenario.dentist, {services: {...services, mediaStore: createMemoryMediaStore()}});
  try {
    await device.savePatient(model.patient);
    for (const [index, step] of schedule.entries()) {
      await runStep({scenario, device, model}, step, index);
    }
    restoreNetwork();
    restoreStorage(device);
    device.services.mediaStore.isFailing = false;
    await reconnectAndDrain(device);

    await expectServerToMatchModel({device, model});
  } finally {
    device.terminate();
  }
}

it(
  `loses, duplicates and reorders nothing in ${OUTBOX_SCHEDULE_COUNT} schedules`,
  async () => {
    const scenario = await createScenario();
    const [services, sentCase] = await Promise.all([
      createSignedInServices(scenario.dentist),
      createSentCase(scenario),
    ]);
    const property = fc.asyncProperty(scheduleArbitrary, schedule =>
      checkSchedule({scenario, services, sentCase}, schedule),
    );

    // The seed fixes the steps but not the emulators' timing, so shrinking would not be reliable.
    await fc.assert(property, {
      numRuns: Number(OUTBOX_SCHEDULE_COUNT),
      seed: Number(OUTBOX_SEED),
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  OUTBOX_SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
