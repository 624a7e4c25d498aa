import {createEmployee, createLabOwner} from '../support/accounts';
import {assignCase, readCase, readNotifications} from '../support/caseLifecycle';
import {createScenario, createSentCase, transitionCase} from '../support/fixtures';
import {buildRefusal} from './support/refusals';

let scenario;
let employee;
let labCase;

beforeAll(async () => {
  scenario = await createScenario();
  employee = await createEmployee(scenario.labOwner);
});

beforeEach(async () => {
  labCase = await createSentCase(scenario);
});

describe('assignCase', () => {
  it("stores the assignee's id and name", async () => {
    await assignCase(scenario.labOwner, labCase, employee);

    expect(await readCase(labCase)).toMatchObject({assigneeId: employee.userId, assigneeName: 'Ines Duarte'});
  });

  it('notifies the assignee once when the request is retried', async () => {
    await assignCase(scenario.labOwner, labCase, employee);

    await assignCase(scenario.labOwner, labCase, employee);

    expect(await readNotifications(employee, labCase, 'assigned')).toHaveLength(1);
  });

  it('unassigns for a null assigneeId', async () => {
    await assignCase(scenario.labOwner, labCase, employee);

    await assignCase(scenario.labOwner, labCase, null);

    expect(await readCase(labCase)).toMatchObject({assigneeId: null, assigneeName: null});
  });

  it("ends the previous assignee's access", async () => {
    await assignCase(scenario.labOwner, labCase, employee);

    await assignCase(scenario.labOwner, labCase, await createEmployee(scenario.labOwner));

    await expect(transitionCase(employee, labCase, 'accepted')).rejects.toMatchObject(buildRefusal('case-not-found'));
  });

  it.each([
    ["another lab's employee", async () => createEmployee(await createLabOwner())],
    ['the lab owner', () => scenario.labOwner],
    ['a missing user', () => ({userId: 'missing'})],
  ])('refuses %s as the assignee', async (description, getAssignee) => {
    const request = assignCase(scenario.labOwner, labCase, await getAssignee());

    await expect(request).rejects.toMatchObject(buildRefusal('employee-not-found'));
  });

  it('refuses a closed case', async () => {
    await transitionCase(scenario.dentist, labCase, 'cancelled');

    const request = assignCase(scenario.labOwner, labCase, employee);

    await expect(request).rejects.toMatchObject(buildRefusal('case-closed'));
  });
});
