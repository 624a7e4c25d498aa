import {screen, waitFor} from '@testing-library/react-native';
import {createEmployee} from '../support/accounts';
import {createScenario, createSentCase, getDateInDays, transitionCase} from '../support/fixtures';
import {pressButton, pressControl} from '../support/interactions';
import {launchApp} from '../support/phoneApp';

const CURRENT_MONTH_NAME = new Date().toLocaleDateString('en-US', {month: 'long', year: 'numeric', timeZone: 'UTC'});

const EMPTY_INBOX_MESSAGE = 'Cases appear here as soon as they are assigned to you.';

let scenario;
let labCase;

beforeEach(async () => {
  scenario = await createScenario();
  labCase = await createSentCase(scenario);
});

it('acceptance check 7: a delayed case that is completed appears in the current month of Revenue History', async () => {
  const {labOwner} = scenario;
  await transitionCase(labOwner, labCase, 'accepted');
  await transitionCase(labOwner, labCase, 'delayed', {proposedDueDate: getDateInDays(15), reason: 'Furnace repair'});
  await launchApp({account: labOwner, path: `cases/${labCase.id}`});

  await pressButton('Mark Completed');
  await pressButton('Finished and shipped');
  await waitFor(() => expect(screen.queryByText('Finished and shipped')).not.toBeOnTheScreen());
  await pressButton('Back');
  await pressControl('tab', 'Reports');
  await pressButton(/Revenue History/);
  await pressButton(new RegExp(CURRENT_MONTH_NAME));

  expect(await screen.findByRole('button', {name: /Maria Santos/})).toHaveTextContent(/\$120\.00/);
});

describe('acceptance check 11: an employee with no assignments', () => {
  it('sees no cases', async () => {
    await launchApp({account: await createEmployee(scenario.labOwner)});

    await screen.findByText(EMPTY_INBOX_MESSAGE);

    expect(screen.queryByText('Maria Santos')).not.toBeOnTheScreen();
  });

  it('has only the Home and Profile tabs', async () => {
    await launchApp({account: await createEmployee(scenario.labOwner)});

    await screen.findByRole('tab', {name: 'Profile'});

    expect(screen.getAllByRole('tab')).toHaveLength(2);
  });

  it.each(['catalogue', 'revenue'])('gets Home for a link to %s', async path => {
    await launchApp({account: await createEmployee(scenario.labOwner), path});

    expect(await screen.findByText(EMPTY_INBOX_MESSAGE)).toBeOnTheScreen();
  });
});
