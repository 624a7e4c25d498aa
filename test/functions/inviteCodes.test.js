import {DAY_MS} from '../../functions/domain/dates';
import {createDentist, createEmployee, createLabOwner, createLogin} from '../support/accounts';
import {readDocument, updateDocument} from '../support/adminDocuments';
import {callAs, getClient} from '../support/clients';
import {buildRefusal, getOutcome} from './support/refusals';

let labOwner;
let login;
let code;

const redeemCode = (account, typedCode = code) =>
  callAs(account, 'redeemInviteCode', {code: typedCode, displayName: 'Tom Berg'});

beforeAll(async () => {
  labOwner = await createLabOwner();
});

beforeEach(async () => {
  [login, {code}] = await Promise.all([createLogin(), callAs(labOwner, 'createInviteCode')]);
});

describe('createInviteCode', () => {
  it('creates a code for the lab that is valid for 7 days', async () => {
    const invite = await readDocument(`inviteCodes/${code}`);

    expect(invite).toMatchObject({labId: labOwner.orgId, expiresAt: invite.createdAt + 7 * DAY_MS, redeemedBy: null});
  });

  it('returns the same code for a repeated requestId', async () => {
    const firstResponse = await callAs(labOwner, 'createInviteCode', {requestId: 'request-1'});

    const secondResponse = await callAs(labOwner, 'createInviteCode', {requestId: 'request-1'});

    expect(secondResponse).toEqual(firstResponse);
  });
});

describe('redeemInviteCode', () => {
  it('creates an employee of the lab', async () => {
    await redeemCode(login);

    expect(await readDocument(`users/${login.userId}`)).toMatchObject({
      email: login.email,
      role: 'employee',
      displayName: 'Tom Berg',
      orgId: labOwner.orgId,
    });
  });

  it('sets the role and orgId claims', async () => {
    const {auth} = await getClient(login);

    await redeemCode(login);

    const {claims} = await auth.currentUser.getIdTokenResult(true);
    expect(claims).toMatchObject({role: 'employee', orgId: labOwner.orgId});
  });

  it('returns the orgId when the request is retried', async () => {
    await redeemCode(login);

    expect(await redeemCode(login)).toEqual({orgId: labOwner.orgId});
  });

  it('admits only one of two users who enter the code at once', async () => {
    const logins = [login, await createLogin()];

    const outcomes = await Promise.all(logins.map(account => getOutcome(redeemCode(account))));

    expect(outcomes.sort()).toEqual(['code-expired', 'ok']);
  });

  it('refuses an expired code', async () => {
    await updateDocument(`inviteCodes/${code}`, {expiresAt: new Date(Date.now() - 1)});

    await expect(redeemCode(login)).rejects.toMatchObject(buildRefusal('code-expired'));
  });

  it.each([
    ['a dentist', () => createDentist()],
    ["another lab's employee", async () => createEmployee(await createLabOwner())],
  ])('refuses %s', async (description, createAccount) => {
    await expect(redeemCode(await createAccount())).rejects.toMatchObject(buildRefusal('already-registered'));
  });

  it('refuses a correct code after 10 failed entries', async () => {
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      await getOutcome(redeemCode(login, '00000000'));
    }

    await expect(redeemCode(login)).rejects.toMatchObject(buildRefusal('too-many-attempts'));
  });

  it('admits an employee whom another lab removed, with their preferences', async () => {
    const previousOwner = await createLabOwner();
    const employee = await createEmployee(previousOwner, {toothNotation: 'palmer'});
    await callAs(previousOwner, 'removeEmployee', {employeeId: employee.userId});

    await redeemCode(employee);

    const user = await readDocument(`users/${employee.userId}`);
    expect(user).toMatchObject({orgId: labOwner.orgId, toothNotation: 'palmer'});
  });

  it('refuses a removed employee who enters their original code', async () => {
    await redeemCode(login);
    await callAs(labOwner, 'removeEmployee', {employeeId: login.userId});

    await expect(redeemCode(login)).rejects.toMatchObject(buildRefusal('code-expired'));
  });
});

describe('revokeInviteCode', () => {
  it('makes the code unusable', async () => {
    await callAs(labOwner, 'revokeInviteCode', {code});

    await expect(redeemCode(login)).rejects.toMatchObject(buildRefusal('code-not-found'));
  });

  it('succeeds when the request is retried', async () => {
    await callAs(labOwner, 'revokeInviteCode', {code});

    expect(await getOutcome(callAs(labOwner, 'revokeInviteCode', {code}))).toBe('ok');
  });

  it("has no effect on another lab's code", async () => {
    await callAs(await createLabOwner(), 'revokeInviteCode', {code});

    expect(await redeemCode(login)).toEqual({orgId: labOwner.orgId});
  });
});
