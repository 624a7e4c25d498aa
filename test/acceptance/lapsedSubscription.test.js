import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {normalizeDraft} from '../../js/outbox/drafts';
import {createEmployee, lapseSubscription, renewSubscription} from '../support/accounts';
import {writeDocument} from '../support/adminDocuments';
import {findTimelineEntry, openCaseDetail, waitForCaseToLoad} from '../support/caseDetail';
import {assignCase} from '../support/caseLifecycle';
import {createScenario, createSentCase, getDateInDays} from '../support/fixtures';
import {pressButton} from '../support/interactions';
import {launchReadOnlyApp} from '../support/phoneApp';

const OWNER_PROMPT = 'Your plan has ended: view only.';
const EMPLOYEE_PROMPT = 'Your lab’s plan has ended: view only. Ask the owner to renew it.';

let scenario;
let labCase;

beforeEach(async () => {
  scenario = await createScenario();
  labCase = await createSentCase(scenario, {notes: 'Match the texture of 37.'});
});

async function openAsLapsedOwner(owner) {
  await lapseSubscription(owner);
  await launchReadOnlyApp(owner, `cases/${labCase.id}`);
  await waitForCaseToLoad();
}

const openAsDentist = () => openAsLapsedOwner(scenario.dentist);
const openAsLabOwner = () => openAsLapsedOwner(scenario.labOwner);

async function openAsEmployee() {
  const employee = await createEmployee(scenario.labOwner);
  await assignCase(scenario.labOwner, labCase, employee);
  await lapseSubscription(scenario.labOwner);
  await openCaseDetail(employee, labCase);
}

async function createCompleteDraft({dentist, labOwner, patient, crown}) {
  const line = {id: 'line', groupKind: 'single', teeth: [36], ponticTeeth: [], shade: 'A2', quantity: null};
  const {id, ...draft} = normalizeDraft({
    id: randomUUID(),
    labId: labOwner.orgId,
    labName: labOwner.organizationName,
    patientId: patient.id,
    patientName: patient.fullName,
    dueDate: getDateInDays(10),
    draftLines: [{...line, serviceItemId: crown.id, itemName: crown.name, materialDetail: '', details: {}}],
  });
  const timestamps = {createdAt: new Date(), updatedAt: new Date()};
  await writeDocument(`cases/${id}`, {...draft, ...timestamps, practiceId: dentist.orgId, dentistId: dentist.userId});
  return id;
}

describe.each([
  ['a dentist', openAsDentist, OWNER_PROMPT],
  ['a lab owner', openAsLabOwner, OWNER_PROMPT],
  ['an employee', openAsEmployee, EMPLOYEE_PROMPT],
])('acceptance check 12: with an expired subscription, %s', (description, openCase, renewalPrompt) => {
  it('sees the details of a case, with a prompt to renew', async () => {
    await openCase();

    expect(screen.getByText('Zirconia crown')).toBeOnTheScreen();
    expect(screen.getByText('Match the texture of 37.')).toBeOnTheScreen();
    expect(screen.getByText(renewalPrompt)).toBeOnTheScreen();
  });

  it('cannot write in Chat', async () => {
    await openCase();

    await pressButton('Chat');

    expect(await screen.findByPlaceholderText('Chat needs an active plan')).toBeDisabled();
  });
});

it.each([
  ['a lab owner', openAsLabOwner],
  ['an employee', openAsEmployee],
])('acceptance check 12: Accept is disabled for %s', async (description, openCase) => {
  await openCase();

  expect(screen.getByRole('button', {name: 'Accept'})).toBeDisabled();
});

it('acceptance check 12: Send is disabled for a dentist', async () => {
  const draftId = await createCompleteDraft(scenario);
  await lapseSubscription(scenario.dentist);

  await launchReadOnlyApp(scenario.dentist, `prescriptions/${draftId}`);

  await screen.findByText('Estimated total');
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

describe('acceptance check 12: without signing in again, a renewal', () => {
  it('lets the lab owner accept', async () => {
    await openAsLabOwner();

    await pressButton('Renew');
    await pressButton('Renew plan');
    await pressButton('Accept');

    expect(await findTimelineEntry('Accepted')).toHaveTextContent(/Kenji Mori/);
  });

  it('lets an employee accept', async () => {
    await openAsEmployee();

    await renewSubscription(scenario.labOwner);
    await pressButton('Accept');

    expect(await findTimelineEntry('Accepted')).toHaveTextContent(/Ines Duarte/);
  });

  it('lets the dentist send', async () => {
    const draftId = await createCompleteDraft(scenario);
    await lapseSubscription(scenario.dentist);
    await launchReadOnlyApp(scenario.dentist, `prescriptions/${draftId}`);

    await pressButton('Renew');
    await pressButton('Renew plan');
    await pressButton('Send');

    expect(await findTimelineEntry('Sent')).toHaveTextContent(/Dr Ada Okafor/);
  });

  it('enables Chat', async () => {
    await openAsDentist();
    await pressButton('Chat');

    await renewSubscription(scenario.dentist);

    expect(await screen.findByPlaceholderText('Message')).toBeEnabled();
  });
});
