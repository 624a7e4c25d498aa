import {screen, waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';
import {generateCode} from '../../../functions/common/generateCode';
import {formatCode} from '../../../functions/domain/codes';
import {DAY_MS} from '../../../functions/domain/dates';
import {createEmployee, lapseSubscription} from '../../../test/support/accounts';
import {readCollection, readDocument, writeDocument} from '../../../test/support/adminDocuments';
import {createCase, getAssigneeFields} from '../../../test/support/cases';
import {getClient} from '../../../test/support/clients';
import {createScenario, getDateInDays} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {fetchCount} from '../../services/queries/fetchQuery';
import {getUnusedInviteCodesQuery} from '../employeeQueries';

const TEN_MINUTES_MS = 10 * 60 * 1000;
const getSystemTime = Date.now;

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

afterEach(() => {
  Date.now = getSystemTime;
});

function openAsOwner(path) {
  return launchApp({account: scenario.labOwner, path});
}

async function createInviteCode(overrides) {
  const code = generateCode();
  await writeDocument(`inviteCodes/${code}`, {
    labId: scenario.labOwner.orgId,
    createdAt: new Date(),
    expiresAt: new Date(Date.now() + DAY_MS),
    redeemedBy: null,
    ...overrides,
  });
  return formatCode(code);
}

function readInviteCodes() {
  return readCollection('inviteCodes', ['labId', '==', scenario.labOwner.orgId]);
}

function waitForSharedText(text) {
  return waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({message: expect.stringContaining(text)})),
  );
}

describe('an invite code', () => {
  it('can be shared as soon as it is created', async () => {
    await openAsOwner('employees');
    await pressButton('Invite employee');

    await pressButton('Share');

    const [inviteCode] = await readInviteCodes();
    await waitForSharedText(`Choose “Join a lab with an invite code” and enter ${formatCode(inviteCode.id)}.`);
  });

  it('is shared from the list with its expiry date', async () => {
    const code = await createInviteCode({expiresAt: new Date(2099, 2, 14, 12)});
    await openAsOwner('employees');

    await pressButton(`Share ${code}`);

    await waitForSharedText(`${code}. The code expires on March 14, 2099.`);
  });

  it('is revoked after a confirmation', async () => {
    const code = await createInviteCode();
    await openAsOwner('employees');
    await pressButton(`Revoke ${code}`);

    await pressButton('Revoke');

    await waitFor(() => expect(screen.queryByText(code, {includeHiddenElements: true})).not.toBeOnTheScreen());
    expect(await readInviteCodes()).toEqual([]);
  });

  it('is not read once it is used or expired', async () => {
    const {labOwner} = scenario;
    await createInviteCode();
    await createInviteCode({redeemedBy: 'employeeId'});
    await createInviteCode({expiresAt: new Date(Date.now() - DAY_MS)});

    const matchCount = await fetchCount(
      await getClient(labOwner),
      getUnusedInviteCodesQuery(labOwner.orgId, Date.now()),
    );

    expect(matchCount).toBe(1);
  });

  it('leaves the list when it expires while the screen is open', async () => {
    const code = await createInviteCode({expiresAt: new Date(Date.now() + TEN_MINUTES_MS)});
    await openAsOwner('employees');
    await screen.findByText(code);

    Date.now = () => getSystemTime() + TEN_MINUTES_MS;

    await waitFor(() => expect(screen.queryByText(code)).not.toBeOnTheScreen());
  });

  it('cannot be created or revoked once the subscription lapses', async () => {
    const code = await createInviteCode();
    await openAsOwner('employees');
    await screen.findByText(code);

    await lapseSubscription(scenario.labOwner);

    expect(await screen.findByRole('button', {name: 'Invite employee', disabled: true})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: `Revoke ${code}`})).toBeDisabled();
  });
});

describe('an employee', () => {
  let employee;

  beforeEach(async () => {
    employee = await createEmployee(scenario.labOwner);
  });

  function createAssignedCase(overrides) {
    return createCase(scenario, {status: 'accepted', ...getAssigneeFields(employee), ...overrides});
  }

  it('is listed with the count of assigned open and overdue cases', async () => {
    await createAssignedCase();
    await createAssignedCase({dueDate: getDateInDays(-3)});
    await createAssignedCase({status: 'cancelled'});
    await createCase(scenario);

    await openAsOwner('employees');

    expect(await screen.findByText('2 open cases · 1 overdue')).toBeOnTheScreen();
  });

  it('opens to only the assigned cases, open and closed', async () => {
    await createAssignedCase({patientName: 'Liam Novak'});
    await createAssignedCase({patientName: 'Noor Haddad', status: 'cancelled'});
    await createCase(scenario, {patientName: 'Erik Lund'});
    await createCase(scenario, {patientName: 'Erik Lund', status: 'cancelled'});
    await openAsOwner('employees');

    await pressButton(/Ines Duarte/);

    expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
    expect(screen.getByText('Liam Novak')).toBeOnTheScreen();
    expect(screen.queryByText('Erik Lund')).not.toBeOnTheScreen();
  });

  it('is removed after a confirmation that counts the cases to be unassigned', async () => {
    const {id} = await createAssignedCase();
    await createAssignedCase();
    await openAsOwner(`employees/${employee.userId}`);
    await pressButton('Remove');
    await screen.findByText(/^Their 2 open cases will be unassigned\./);

    await pressButton('Remove employee');

    expect(await screen.findByText('No employees yet')).toBeOnTheScreen();
    expect(await readDocument(`cases/${id}`)).toMatchObject({assigneeId: null});
  });

  it('is unavailable under an unknown employeeId', async () => {
    await openAsOwner('employees/unknown');

    expect(await screen.findByText('This does not exist, or you do not have access to it.')).toBeOnTheScreen();
  });
});
