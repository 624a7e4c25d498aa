import {screen} from '@testing-library/react-native';
import {findTimelineEntry, openCaseDetail} from '../support/caseDetail';
import {createCaseWithStatus, readCase} from '../support/caseLifecycle';
import {pickDate} from '../support/datePicker';
import {createScenario, createSentCase} from '../support/fixtures';
import {enterText, pressButton} from '../support/interactions';

const NEXT_YEAR = new Date().getFullYear() + 1;

let scenario;

beforeAll(async () => {
  scenario = await createScenario();
});

function createAcceptedCase() {
  return createCaseWithStatus(scenario, 'accepted', {dueDate: `${NEXT_YEAR}-03-10`});
}

async function submitDelay(proposedDueDate) {
  await pressButton('Delay');
  await pickDate('New date', proposedDueDate);
  await enterText('Reason', 'The A2 disc arrives late.');
  await pressButton('Propose new date');
}

it('acceptance check 5: after Accept, the dentist sees Accepted with a timestamp on the timeline', async () => {
  const labCase = await createSentCase(scenario);
  const dentistApp = await openCaseDetail(scenario.dentist, labCase);
  await openCaseDetail(scenario.labOwner, labCase);

  await pressButton('Accept');

  const entry = await findTimelineEntry('Accepted', dentistApp.view);
  expect(entry).toHaveTextContent(/Today, \d+:\d\d\s[AP]M · Kenji Mori/);
});

it('acceptance check 6: a delay to a date before the due date is refused', async () => {
  const labCase = await createAcceptedCase();
  await openCaseDetail(scenario.labOwner, labCase);

  await submitDelay(`${NEXT_YEAR}-03-09`);

  expect(await screen.findByText('Choose a date after the current due date.')).toBeOnTheScreen();
  expect(await readCase(labCase)).toMatchObject({status: 'accepted', proposedDueDate: null});
});

it('acceptance check 6: a later date and a reason delay the case, and the dentist sees both dates', async () => {
  const labCase = await createAcceptedCase();
  const {view: dentistView} = await openCaseDetail(scenario.dentist, labCase);
  await openCaseDetail(scenario.labOwner, labCase);

  await submitDelay(`${NEXT_YEAR}-03-15`);

  expect(await dentistView.findByText('Delayed')).toBeTruthy();
  expect(dentistView.getByText(`Mar 10, ${NEXT_YEAR}`)).toBeTruthy();
  expect(dentistView.getByText(`Mar 15, ${NEXT_YEAR}`)).toBeTruthy();
});
