import {act, screen} from '@testing-library/react-native';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {createEmployee} from '../../../test/support/accounts';
import {createCase, createCases, getAssigneeFields} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {enterText, pressButton} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

const SEARCH_LABEL = /or case number$/;

let accounts;

// The old cases lie beyond the first page of both Home and a search for "alexandra".
beforeAll(async () => {
  const scenario = await createScenario();
  const employee = await createEmployee(scenario.labOwner);
  const closedFields = {status: 'completed', ...getAssigneeFields(employee)};
  const elmStreetScenario = {...scenario, dentist: {...scenario.dentist, organizationName: 'Elm Street Dental'}};
  accounts = {dentist: scenario.dentist, technician: scenario.labOwner, employee};
  await Promise.all([
    createCase(scenario, {patientName: 'Liam Novak', ...getAssigneeFields(employee)}),
    createCase(scenario, {...closedFields, patientName: 'Tess Harbour', updatedAt: new Date('2020-01-01')}),
    createCase(elmStreetScenario, {...closedFields, patientName: 'Omar Haddad', updatedAt: new Date('2020-01-01')}),
    createCases(scenario, 55, {...closedFields, patientName: 'Alexandra Reid', caseNumber: 2000}),
    createCase(scenario, {
      ...closedFields,
      patientName: 'Alexandra Muñoz',
      caseNumber: 1042,
      updatedAt: new Date('2020-01-01'),
    }),
  ]);
});

async function openHome(account) {
  await launchApp({account});
  await screen.findByText('Liam Novak');
}

it.each([
  ['dentist', 'northlight munoz'],
  ['technician', '#1042'],
  ['employee', 'Muñoz'],
])('finds an old case when the %s searches for "%s"', async (role, searchText) => {
  await openHome(accounts[role]);

  await enterText(SEARCH_LABEL, searchText);

  expect(await screen.findByText('Alexandra Muñoz')).toBeOnTheScreen();
  expect(screen.queryByText('Liam Novak')).not.toBeOnTheScreen();
});

it('finds an old case whose patient shares a name with the searching practice', async () => {
  await openHome(accounts.dentist);

  await enterText(SEARCH_LABEL, 'harbour');

  expect(await screen.findByText('Tess Harbour')).toBeOnTheScreen();
});

it('finds an old case by the other party’s name alone', async () => {
  await openHome(accounts.technician);

  await enterText(SEARCH_LABEL, 'elm');

  expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
});

it('offers to search older cases while an unread page may match', async () => {
  await openHome(accounts.dentist);
  await enterText(SEARCH_LABEL, 'alexandra munoz');

  await pressButton('Search older cases');

  expect(await screen.findByText('Alexandra Muñoz')).toBeOnTheScreen();
});

it('says "No results" once the whole history has been searched', async () => {
  await openHome(accounts.dentist);

  await enterText(SEARCH_LABEL, 'whitford');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    await openHome(accounts.dentist);
    await act(async () => setIsConnected(false));
  });

  it('searches the cached cases', async () => {
    await enterText(SEARCH_LABEL, 'novak');

    expect(await screen.findByText(/Older cases will be searched/)).toBeOnTheScreen();
    expect(screen.getByText('Liam Novak')).toBeOnTheScreen();
  });

  it('completes the search after reconnecting', async () => {
    await enterText(SEARCH_LABEL, 'munoz');
    await screen.findByText('No match on this device');

    await act(async () => setIsConnected(true));

    expect(await screen.findByText('Alexandra Muñoz')).toBeOnTheScreen();
  });
});
