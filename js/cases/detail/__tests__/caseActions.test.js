import {screen, waitFor} from '@testing-library/react-native';
import {setIsConnected} from '../../../../test/nativeModules/netInfo';
import {createEmployee, lapseSubscription} from '../../../../test/support/accounts';
import {findTimelineEntry, openCaseDetail, waitForCaseToLoad} from '../../../../test/support/caseDetail';
import {createCaseWithStatus, readCase} from '../../../../test/support/caseLifecycle';
import {createScenario, transitionCase} from '../../../../test/support/fixtures';
import {enterText, pressButton, pressControl} from '../../../../test/support/interactions';
import {launchReadOnlyApp} from '../../../../test/support/phoneApp';

const OFFLINE_BANNER = 'You are offline. Changes need a connection.';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function openCaseWithStatus(account, status) {
  const labCase = await createCaseWithStatus(scenario, status);
  await openCaseDetail(account, labCase);
  return labCase;
}

async function enterDelayReason(reason) {
  const labCase = await openCaseWithStatus(scenario.labOwner, 'accepted');
  await pressButton('Delay');
  await enterText('Reason', reason);
  return labCase;
}

describe('Delay', () => {
  it.each([
    ['ab', 'Use at least 3 characters.'],
    ['a'.repeat(301), 'Use at most 300 characters.'],
  ])('flags a reason of the wrong length (%#)', async (reason, expectedMessage) => {
    await enterDelayReason(reason);

    await pressButton('Propose new date');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('prefills a date after the one already proposed', async () => {
    const labCase = await openCaseWithStatus(scenario.labOwner, 'delayed');
    await pressButton('Delay');
    await enterText('Reason', 'The glaze cracked.');

    await pressButton('Propose new date');

    await findTimelineEntry('The glaze cracked.');
    const {proposedDueDate} = await readCase(labCase);
    expect(Date.parse(proposedDueDate)).toBeGreaterThan(Date.parse(labCase.proposedDueDate));
  });

  it('keeps the reason when its sheet is closed', async () => {
    await enterDelayReason('Furnace repair');

    await pressButton('Close');
    await pressButton('Delay');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Furnace repair');
  });

  it('asks before an unsent reason is left behind', async () => {
    await enterDelayReason('Furnace repair');
    await pressButton('Close');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sends the typed reason by Retry after an offline attempt', async () => {
    await enterDelayReason('Furnace repair');
    setIsConnected(false);
    await screen.findByText(OFFLINE_BANNER);
    await pressButton('Propose new date');
    await screen.findByText('You are offline. This needs a connection.');
    setIsConnected(true);
    await waitFor(() => expect(screen.queryAllByText(OFFLINE_BANNER).length).toBe(0));

    await pressButton('Retry');

    expect(await findTimelineEntry(/^Delayed to/)).toHaveTextContent(/Furnace repair/);
  });

  it('says so when someone else has completed the case meanwhile', async () => {
    const labCase = await enterDelayReason('Furnace repair');
    await transitionCase(scenario.labOwner, labCase, 'completed');

    await pressButton('Propose new date');

    expect(await screen.findByText('The case’s status has changed, so this is no longer possible.')).toBeOnTheScreen();
  });
});

it('shows the dentist the shipping note of Mark Completed', async () => {
  const labCase = await createCaseWithStatus(scenario, 'accepted');
  const dentistApp = await openCaseDetail(scenario.dentist, labCase);
  await openCaseDetail(scenario.labOwner, labCase);
  await pressButton('Mark Completed');
  await enterText('Shipping note', 'Courier, parcel 4471');

  await pressButton('Finished and shipped');

  expect(await findTimelineEntry('Completed', dentistApp.view)).toHaveTextContent(/Courier, parcel 4471/);
});

it('cancels a case after a confirmation that names it', async () => {
  await openCaseWithStatus(scenario.dentist, 'sent');
  await pressButton('Cancel case');
  await screen.findByText('Cancel case 1001?');

  await pressButton('Yes, cancel');

  expect(await findTimelineEntry('Cancelled')).toHaveTextContent(/Dr Ada Okafor/);
});

it('assigns a case to an employee', async () => {
  await createEmployee(scenario.labOwner);
  await openCaseWithStatus(scenario.labOwner, 'sent');
  await pressButton('Assign');

  await pressControl('radio', /Ines Duarte/);

  expect(await screen.findByText('Assigned to Ines Duarte')).toBeOnTheScreen();
});

it.each([
  ['labOwner', 'accepted', /^(Delay|Mark Completed|Assign)$/, 3],
  ['dentist', 'sent', /^(Cancel case|Correct shade or details)$/, 2],
  ['dentist', 'completed', /^Request a remake$/, 1],
])('disables the actions of a lapsed %s on a %s case', async (accountName, status, name, expectedCount) => {
  const labCase = await createCaseWithStatus(scenario, status);
  await lapseSubscription(scenario[accountName]);

  await launchReadOnlyApp(scenario[accountName], `cases/${labCase.id}`);
  await waitForCaseToLoad();

  expect(screen.getAllByRole('button', {name, disabled: true})).toHaveLength(expectedCount);
});
