import {screen, waitFor} from '@testing-library/react-native';
import {createEmployee, createLabOwner, createLogin, generateCredentials} from '../../../test/support/accounts';
import {readCollection, readDocument, updateDocument} from '../../../test/support/adminDocuments';
import {createCase, getAssigneeFields} from '../../../test/support/cases';
import {callAs} from '../../../test/support/clients';
import {createScenario} from '../../../test/support/fixtures';
import {enterText, pressButton} from '../../../test/support/interactions';
import {launchApp, waitForPersistedTexts} from '../../../test/support/phoneApp';
import {enterCredentials, findSelectedTab} from '../../../test/support/session';
import {getOutboxStorageKey} from '../../outbox/state/outboxStore';

async function createInvite() {
  const labOwner = await createLabOwner();
  const {code} = await callAs(labOwner, 'createInviteCode', {});
  return {code, labId: labOwner.orgId};
}

async function submitCode(code) {
  await enterText('Invite code', code);
  await pressButton('Join lab');
}

async function waitForUser({email}) {
  await findSelectedTab('Home');
  const [user] = await readCollection('users', ['email', '==', email]);
  return user;
}

describe('joining a lab', () => {
  async function fillJoinForm(credentials) {
    await launchApp();
    await pressButton('Join a lab with an invite code');
    await enterText('Your name', 'Sam Reid');
    await enterCredentials(credentials);
  }

  it('creates an employee from a code typed in lower case with separators', async () => {
    const {code, labId} = await createInvite();
    const credentials = generateCredentials();
    await fillJoinForm(credentials);

    await submitCode(` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());

    expect(await waitForUser(credentials)).toMatchObject({role: 'employee', displayName: 'Sam Reid', orgId: labId});
  });

  it('accepts a corrected code without the other fields being typed again', async () => {
    const {code, labId} = await createInvite();
    const credentials = generateCredentials();
    await fillJoinForm(credentials);
    await submitCode('2222-2222');
    await screen.findByText('No lab has this code. Check it and try again.');

    await submitCode(code);

    expect(await waitForUser(credentials)).toMatchObject({orgId: labId});
  });

  it('flags an expired code', async () => {
    const {code} = await createInvite();
    await updateDocument(`inviteCodes/${code}`, {expiresAt: new Date(0)});
    await fillJoinForm(generateCredentials());

    await submitCode(code);

    expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen();
  });

  it('is open to a login whose registration was interrupted', async () => {
    const {code, labId} = await createInvite();
    const login = await createLogin();
    await launchApp({account: login});
    await pressButton('Join a lab with an invite code');
    await enterText('Your name', 'Sam Reid');

    await submitCode(code);

    expect(await waitForUser(login)).toMatchObject({id: login.userId, orgId: labId});
  });
});

describe('an employee who is removed while the app is open', () => {
  async function launchAndRemoveEmployee() {
    const scenario = await createScenario();
    const employee = await createEmployee(scenario.labOwner);
    await createCase(scenario, getAssigneeFields(employee));
    const {device} = await launchApp({account: employee});
    await screen.findByText('Maria Santos');
    await waitForPersistedTexts({device}, ['Maria Santos']);
    await device.storage.setItem(`${getOutboxStorageKey(employee.userId)}:unsent-text:case-1`, 'The margin is unclear');
    await callAs(scenario.labOwner, 'removeEmployee', {employeeId: employee.userId});
    await waitFor(async () => expect(await device.storage.getItem('session')).toContain('"orgId":null'));
    return {employee, device};
  }

  it('sees the explanation in place of the cases', async () => {
    await launchAndRemoveEmployee();

    expect(await screen.findByText('You are no longer in this lab')).toBeOnTheScreen();
    expect(screen.queryByText('Maria Santos', {includeHiddenElements: true})).not.toBeOnTheScreen();
  });

  it('has the cached cases cleared from the device', async () => {
    const {device} = await launchAndRemoveEmployee();

    await waitFor(async () => expect(String(await device.storage.getItem('query-cache'))).not.toContain('Santos'));
  });

  it('has the unsent work cleared from the device', async () => {
    const {device} = await launchAndRemoveEmployee();

    await waitFor(async () => expect(String(await device.storage.getAllKeys())).not.toContain('outbox'));
  });

  it('can delete the account', async () => {
    const {employee} = await launchAndRemoveEmployee();
    await pressButton('Delete account');
    await enterText('Password', employee.password);

    await pressButton('Delete for good');

    await screen.findByRole('button', {name: 'Sign in'});
    expect(await readDocument(`users/${employee.userId}`)).toBeNull();
  });

  it('joins another lab with a new code', async () => {
    const {code, labId} = await createInvite();
    const {employee} = await launchAndRemoveEmployee();
    await pressButton('Enter a new invite code');

    await submitCode(code);

    expect(await waitForUser(employee)).toMatchObject({displayName: 'Ines Duarte', orgId: labId});
  });

  it('can sign out', async () => {
    await launchAndRemoveEmployee();
    await screen.findByText('You are no longer in this lab');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });
});
