import {createEmployee, createLabOwner} from '../support/accounts';
import {readCollection} from '../support/adminDocuments';
import {assignCase, createCaseWithStatus, readCase} from '../support/caseLifecycle';
import {callAs, getClient} from '../support/clients';
import {createScenario, createSentCase, transitionCase} from '../support/fixtures';
import {buildRefusal, getOutcome} from './support/refusals';

let scenario;

const removeEmployee = ({userId}) => callAs(scenario.labOwner, 'removeEmployee', {employeeId: userId});

beforeAll(async () => {
  scenario = await createScenario();
});

describe('removing an employee with cases', () => {
  let employee;
  let openCase;
  let completedCase;

  beforeAll(async () => {
    employee = await createEmployee(scenario.labOwner);
    openCase = await createSentCase(scenario);
    completedCase = await createCaseWithStatus(scenario, 'accepted');
    await assignCase(scenario.labOwner, openCase, employee);
    await assignCase(scenario.labOwner, completedCase, employee);
    await transitionCase(employee, completedCase, 'completed');

    await removeEmployee(employee);
  });

  it('refuses the ID token that was issued before the removal', async () => {
    const request = transitionCase(employee, openCase, 'accepted');

    await expect(request).rejects.toMatchObject(buildRefusal('employee-removed'));
  });

  it('unassigns the open cases', async () => {
    expect(await readCase(openCase)).toMatchObject({assigneeId: null, assigneeName: null});
  });

  it('keeps the name on closed cases', async () => {
    expect(await readCase(completedCase)).toMatchObject({assigneeName: 'Ines Duarte'});
  });

  it('deletes the notifications, which name patients', async () => {
    expect(await readCollection(`users/${employee.userId}/notifications`)).toEqual([]);
  });

  it('succeeds when the request is retried', async () => {
    expect(await getOutcome(removeEmployee(employee))).toBe('ok');
  });
});

describe('removeEmployee', () => {
  it('clears the orgId claim', async () => {
    const employee = await createEmployee(scenario.labOwner);

    await removeEmployee(employee);

    const {auth} = await getClient(employee);
    expect((await auth.currentUser.getIdTokenResult()).claims).toMatchObject({role: 'employee', orgId: null});
  });

  it.each([
    ["another lab's employee", async () => createEmployee(await createLabOwner())],
    ['the lab owner', () => scenario.labOwner],
  ])('refuses to remove %s', async (description, getAccount) => {
    await expect(removeEmployee(await getAccount())).rejects.toMatchObject(buildRefusal('employee-not-found'));
  });
});
