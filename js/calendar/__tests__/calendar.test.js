import {screen} from '@testing-library/react-native';
import {createCase, createCases} from '../../../test/support/cases';
import {createScenario, getDateInDays} from '../../../test/support/fixtures';
import {pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function openCalendarWithCaseDueIn(dayCount) {
  await createCase(scenario, {dueDate: getDateInDays(dayCount)});
  await launchApp({account: scenario.labOwner, path: 'calendar'});
}

it('opens from Home on today, with its case count', async () => {
  await createCases(scenario, 2, {dueDate: getDateInDays(0)});
  await launchApp({account: scenario.dentist});

  await pressButton('Due dates');

  expect(await screen.findByRole('radio', {name: /^Today · .* · 2 cases$/})).toBeChecked();
});

it('lists only the selected day’s cases', async () => {
  await openCalendarWithCaseDueIn(0);
  const [emptyDay] = await screen.findAllByRole('radio', {name: /0 cases$/});

  await pressControl('radio', emptyDay.props.accessibilityLabel);

  expect(await screen.findByText('Nothing due')).toBeOnTheScreen();
});

it.each([
  ['Next week', 7],
  ['Previous week', -7],
  [/^Next due/, 24],
])('moves with %s to the case that is due in %i days', async (buttonName, dayCount) => {
  await openCalendarWithCaseDueIn(dayCount);
  await screen.findByText('Nothing due');

  await pressButton(buttonName);

  expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
});

it('returns to today', async () => {
  await openCalendarWithCaseDueIn(7);
  await pressButton('Next week');

  await pressButton('Today');

  expect(await screen.findByRole('radio', {name: /^Today/})).toBeChecked();
});
