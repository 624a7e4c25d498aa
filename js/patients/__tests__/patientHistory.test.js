import {screen, waitFor} from '@testing-library/react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {lapseSubscription} from '../../../test/support/accounts';
import {readDocument, updateDocument, writeDocument} from '../../../test/support/adminDocuments';
import {createCase} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {enterText, pressButton, pressTiles} from '../../../test/support/interactions';
import {launchApp, waitForPersistedTexts} from '../../../test/support/phoneApp';
import {reviewAndSend, selectTeeth} from '../../../test/support/prescriptionForm';
import {createEmptyDraft} from '../../outbox/drafts';
import {generateId} from '../../utilities/generateId';

let scenario;
let patientPath;

beforeEach(async () => {
  scenario = await createScenario();
  patientPath = `patients/${scenario.patient.id}`;
});

async function openHistory() {
  await launchApp({account: scenario.dentist, path: patientPath});
  await screen.findByRole('heading', {name: 'Maria Santos'});
}

async function createSentPatientCase(overrides) {
  await createCase(scenario, overrides);
  await updateDocument(patientPath, {hasCases: true});
}

function createPatientDraft() {
  const {dentist, patient} = scenario;
  const {id, ...fields} = createEmptyDraft(generateId(), new Date());
  return writeDocument(`cases/${id}`, {
    ...fields,
    practiceId: dentist.orgId,
    dentistId: dentist.userId,
    patientId: patient.id,
    patientName: patient.fullName,
  });
}

async function renamePatient(fullName) {
  await pressButton('Edit patient');
  await enterText('Full name', fullName);
  await pressButton('Save patient');
}

describe('Patient History', () => {
  it('lists only that patient’s cases and drafts, newest first', async () => {
    await createCase(scenario, {status: 'cancelled', createdAt: new Date('2026-02-01')});
    await createCase(scenario, {status: 'completed', completedAt: new Date(), createdAt: new Date('2026-01-01')});
    await createCase(scenario, {status: 'sent', patientId: generateId()});
    await createPatientDraft();

    await openHistory();

    await screen.findByText('Cancelled');
    const statusPills = screen.getAllByText(/^(Draft|Sent|Completed|Cancelled)$/);
    expect(statusPills.map(pill => pill.props.children)).toEqual(['Draft', 'Cancelled', 'Completed']);
  });

  it('lists the cached open cases offline, and says that closed ones are missing', async () => {
    await createSentPatientCase({status: 'accepted'});
    const app = await launchApp({account: scenario.dentist, path: 'patients'});
    await screen.findByText('Born 1968');
    await waitForPersistedTexts(app, ['caseNumber']);
    setIsConnected(false);

    await pressButton(/Maria Santos/);

    expect(await screen.findByText(/^Completed and cancelled cases will appear/)).toBeOnTheScreen();
    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  it('lists the queued send of a prescription that it started', async () => {
    await openHistory();
    await pressButton('New prescription');
    await selectTeeth([36]);
    await pressTiles(scenario.crown.name, 'A2');
    setIsConnected(false);

    await reviewAndSend();
    await pressButton('Done');

    expect(await screen.findByRole('button', {name: /^Zirconia crown · Queued/})).toBeOnTheScreen();
  });

  it('keeps a soft-deleted patient’s cases, without any action', async () => {
    await createSentPatientCase({status: 'accepted'});
    await updateDocument(patientPath, {deletedAt: new Date()});

    await openHistory();

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /^(Edit patient|Delete patient|New prescription)$/}),
    ).not.toBeOnTheScreen();
  });

  it('disables every action once the subscription lapses', async () => {
    await openHistory();

    await lapseSubscription(scenario.dentist);

    expect(
      await screen.findAllByRole('button', {name: /^(Edit patient|Delete patient|New prescription)$/, disabled: true}),
    ).toHaveLength(3);
  });

  it('explains an unknown patientId', async () => {
    await launchApp({account: scenario.dentist, path: `patients/${generateId()}`});

    expect(await screen.findByText('This does not exist, or you do not have access to it.')).toBeOnTheScreen();
  });
});

describe('editing a patient', () => {
  it('keeps the fields that were not changed', async () => {
    await createSentPatientCase();
    const {birthYear, createdAt} = await readDocument(patientPath);
    await openHistory();

    await renamePatient('Maria Costa');

    await waitFor(async () =>
      expect(await readDocument(patientPath)).toMatchObject({
        fullName: 'Maria Costa',
        birthYear,
        createdAt,
        hasCases: true,
      }),
    );
  });

  it('stores a refused edit on Retry', async () => {
    const {id, ...fields} = scenario.patient;
    // The rules refuse a merged write to a document that has an unknown field.
    await updateDocument(patientPath, {unknownField: true});
    await openHistory();
    await renamePatient('Maria Costa');
    await screen.findByText('Not saved');
    await writeDocument(patientPath, fields);

    await pressButton('Retry');

    await waitFor(async () => expect(await readDocument(patientPath)).toMatchObject({id, fullName: 'Maria Costa'}));
  });
});

describe('deleting a patient', () => {
  it('removes the document of a patient without cases', async () => {
    await openHistory();
    await pressButton('Delete patient');
    await screen.findByText('This patient has no cases and will be deleted for good.');

    await pressButton('Delete');

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
    await waitFor(async () => expect(await readDocument(patientPath)).toBeNull());
  });

  it.each([
    ['a sent case', createSentPatientCase],
    ['only a draft', createPatientDraft],
  ])('is soft for a patient with %s', async (description, createPatientCase) => {
    await createPatientCase();
    await openHistory();
    await screen.findByText('Lab work');
    await pressButton('Delete patient');
    await screen.findByText(/Their cases and history are kept/);

    await pressButton('Delete');

    await waitFor(async () => expect(await readDocument(patientPath)).toMatchObject({deletedAt: expect.any(Number)}));
  });
});
