import {screen, waitFor} from '@testing-library/react-native';
import {readCollection} from '../../../../test/support/adminDocuments';
import {findTimelineEntry, openCaseDetail} from '../../../../test/support/caseDetail';
import {createCaseWithStatus, readCase} from '../../../../test/support/caseLifecycle';
import {callAs} from '../../../../test/support/clients';
import {createScenario, createSentCase, transitionCase} from '../../../../test/support/fixtures';
import {enterText, pressButton, pressControl} from '../../../../test/support/interactions';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

function readDrafts() {
  return readCollection('cases', ['practiceId', '==', scenario.dentist.orgId], ['status', '==', 'draft']);
}

it('shows the dentist the reason for a decline, on a case that stays Sent', async () => {
  const labCase = await createSentCase(scenario);
  const dentistApp = await openCaseDetail(scenario.dentist, labCase);
  await openCaseDetail(scenario.labOwner, labCase);
  await pressButton('Decline');
  await enterText('Reason', 'Our mill is down.');

  await pressButton('Decline case');

  expect(await findTimelineEntry('Declined', dentistApp.view)).toHaveTextContent(/Our mill is down\./);
  expect(await readCase(labCase)).toMatchObject({status: 'sent'});
});

describe('Try another lab', () => {
  const EXPECTED_DRAFT = {labId: null, patientName: 'Maria Santos', draftLines: [{teeth: [36], shade: 'A2'}]};

  async function openConfirmation() {
    const labCase = await createSentCase(scenario);
    await callAs(scenario.labOwner, 'declineCase', {caseId: labCase.id, reason: 'Our mill is down.'});
    const {device} = await openCaseDetail(scenario.dentist, labCase);
    await pressButton('Try another lab');
    return {labCase, device};
  }

  it('cancels the case and opens a copy without a lab', async () => {
    const {labCase} = await openConfirmation();

    await pressButton('Cancel and copy');

    await screen.findByRole('heading', {name: 'Patient and lab'});
    expect(await readCase(labCase)).toMatchObject({status: 'cancelled'});
    await waitFor(async () => expect(await readDrafts()).toMatchObject([EXPECTED_DRAFT]));
  });

  it('makes no copy when the lab has accepted the case meanwhile', async () => {
    const {labCase} = await openConfirmation();
    await transitionCase(scenario.labOwner, labCase, 'accepted');

    await pressButton('Cancel and copy');

    await screen.findByText('The case’s status has changed, so this is no longer possible.');
    expect(await readDrafts()).toEqual([]);
  });

  it('still offers the copy when storing it failed after the cancellation', async () => {
    const {device} = await openConfirmation();
    const setItemSpy = jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
    await pressButton('Cancel and copy');
    await screen.findByText('This device is out of space. Free some up and try again.');
    await pressButton('Close');
    setItemSpy.mockRestore();

    await pressButton('Copy to a new draft');

    await waitFor(async () => expect(await readDrafts()).toMatchObject([EXPECTED_DRAFT]));
  });
});

describe('a remake', () => {
  let originalCase;

  beforeEach(async () => {
    originalCase = await createCaseWithStatus(scenario, 'completed');
  });

  it('needs a reason', async () => {
    await openCaseDetail(scenario.dentist, originalCase);
    await pressButton('Request a remake');

    await pressButton('Create draft');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('reaches the lab with its reason, linked from the original', async () => {
    await openCaseDetail(scenario.dentist, originalCase);
    await pressButton('Request a remake');
    await pressControl('radio', 'Fracture');
    await pressButton('Create draft');
    await pressButton('Send');
    await screen.findByText('Case 1002');

    await openCaseDetail(scenario.labOwner, originalCase);
    await pressButton('Remade as case 1002');

    expect(await screen.findByText('Reason: Fracture')).toBeOnTheScreen();
  });

  it('links back to the original', async () => {
    const remake = await createSentCase(scenario, {remakeOf: {caseId: originalCase.id, reason: 'fit'}});
    await openCaseDetail(scenario.dentist, remake);

    await pressButton('Remake of case 1001');

    expect(await screen.findByText('Case 1001')).toBeOnTheScreen();
  });
});
