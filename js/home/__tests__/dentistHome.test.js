import {act, screen, within} from '@testing-library/react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {createDentist} from '../../../test/support/accounts';
import {updateDocument} from '../../../test/support/adminDocuments';
import {createCase, createCases} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {scrollToRow} from '../../../test/support/lists';
import {launchApp, restartApp, waitForPersistedTexts} from '../../../test/support/phoneApp';

const LONG_AGO = new Date('2020-01-01');

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

describe('a dentist without cases', () => {
  it('is led to connect a lab', async () => {
    await launchApp({account: await createDentist()});

    await pressButton(/Connect your lab/);

    expect(await screen.findByLabelText('Connect code')).toBeOnTheScreen();
  });

  it('is led to a first prescription', async () => {
    await launchApp({account: scenario.dentist});
    await screen.findByText('No cases yet');

    await pressButton('New prescription');

    expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
  });
});

describe('a case card', () => {
  it('summarizes the case', async () => {
    await createCase(scenario, {caseNumber: 1042});

    await launchApp({account: scenario.dentist});

    const name = /^Maria Santos · Sent · Zirconia crown · FDI 36 · A2 · #1042 · Northlight Lab · Due /;
    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  });

  it('follows a status change', async () => {
    const labCase = await createCase(scenario);
    await launchApp({account: scenario.dentist});
    await screen.findByRole('heading', {name: 'Sent'});

    await updateDocument(`cases/${labCase.id}`, {status: 'accepted'});

    expect(await screen.findByRole('heading', {name: 'Accepted'})).toBeOnTheScreen();
  });

  it('opens its case while offline', async () => {
    await createCase(scenario, {notes: 'Light contacts'});
    await launchApp({account: scenario.dentist});
    await screen.findByText('Maria Santos');
    await act(async () => setIsConnected(false));

    await pressButton(/^Maria Santos/);

    expect(await screen.findByText('Light contacts')).toBeOnTheScreen();
  });

  it('is shown after a restart without a network', async () => {
    await createCase(scenario, {patientName: 'Liam Novak'});
    const app = await launchApp({account: scenario.dentist});
    await waitForPersistedTexts(app, ['Liam Novak']);
    await act(async () => setIsConnected(false));

    await restartApp(app);

    expect(await screen.findByText('Liam Novak')).toBeOnTheScreen();
  });
});

describe('closed cases', () => {
  beforeEach(() => createCases(scenario, 12, {status: 'completed'}));

  it('are counted beyond the loaded page', async () => {
    await createCases(scenario, 2, {status: 'completed'});

    await launchApp({account: scenario.dentist});

    expect(await screen.findByText('14')).toBeOnTheScreen();
  });

  it('load their next page on request', async () => {
    await createCase(scenario, {status: 'completed', patientName: 'Liam Novak', updatedAt: LONG_AGO});
    await launchApp({account: scenario.dentist});
    await screen.findByRole('heading', {name: 'Completed'});
    await scrollToRow(6);

    await pressButton('Show more · Completed');

    expect(await screen.findByText('Liam Novak')).toBeOnTheScreen();
  });

  it('include an old case that has unread messages', async () => {
    await createCase(scenario, {status: 'completed', updatedAt: LONG_AGO, unreadCounts: {practice: 2, lab: 0}});

    await launchApp({account: scenario.dentist});

    expect(await screen.findByRole('button', {name: /2 unread messages/})).toBeOnTheScreen();
  });
});

it('sums the unread messages of open and closed cases on the Home tab', async () => {
  await createCase(scenario, {unreadCounts: {practice: 2, lab: 7}});
  await createCase(scenario, {status: 'cancelled', unreadCounts: {practice: 3, lab: 0}});

  await launchApp({account: scenario.dentist});

  expect(await within(await screen.findByRole('tab', {name: /Home/})).findByText('5')).toBeOnTheScreen();
});
