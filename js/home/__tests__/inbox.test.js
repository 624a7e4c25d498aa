import {screen, waitFor} from '@testing-library/react-native';
import {createEmployee, createLabOwner, lapseSubscription} from '../../../test/support/accounts';
import {createCase, getAssigneeFields} from '../../../test/support/cases';
import {createScenario, createSentCase, getDateInDays} from '../../../test/support/fixtures';
import {pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

function getPatientNames() {
  return screen
    .getAllByText(/ Patient$/)
    .map(text => text.props.children)
    .sort();
}

describe('a lab without cases', () => {
  it('is led to its first item', async () => {
    await launchApp({account: await createLabOwner()});

    await pressButton('Add your first item');

    expect(await screen.findByLabelText('Price (USD)')).toBeOnTheScreen();
  });

  it('is asked to share its connect code once it has an item', async () => {
    await launchApp({account: scenario.labOwner});

    expect(await screen.findByText(/Your catalogue is ready/)).toBeOnTheScreen();
    expect(screen.getByText('Your connect code')).toBeOnTheScreen();
  });
});

describe('a Sent card', () => {
  it('accepts the case', async () => {
    await createSentCase(scenario);
    await launchApp({account: scenario.labOwner});

    await pressButton('Accept · #1001');

    expect(await screen.findByText('Case 1001 is now in production.')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', {name: 'In production'})).toBeOnTheScreen();
  });

  it('assigns the case', async () => {
    await Promise.all([createCase(scenario), createEmployee(scenario.labOwner)]);
    await launchApp({account: scenario.labOwner});
    await pressButton(/^Assign/);

    await pressControl('radio', /Ines Duarte/);

    await waitFor(() => expect(screen.queryByRole('radio')).not.toBeOnTheScreen());
    expect(await screen.findByRole('button', {name: /Sent · Ines Duarte/})).toBeOnTheScreen();
  });

  it('unassigns the case', async () => {
    await createCase(scenario, getAssigneeFields(await createEmployee(scenario.labOwner)));
    await launchApp({account: scenario.labOwner});
    await pressButton(/^Reassign/);

    await pressButton('Unassign');

    await waitFor(() => expect(screen.queryByText('Unassign')).not.toBeOnTheScreen());
    expect(await screen.findByRole('button', {name: /^Assign/})).toBeOnTheScreen();
  });

  it('shows each employee’s workload when assigning', async () => {
    const assigneeFields = getAssigneeFields(await createEmployee(scenario.labOwner));
    await createCase(scenario, assigneeFields);
    await createCase(scenario, {...assigneeFields, status: 'accepted', dueDate: getDateInDays(-1)});
    await launchApp({account: scenario.labOwner});

    await pressButton(/^Reassign/);

    expect(await screen.findByText('2 open cases · 1 overdue')).toBeOnTheScreen();
  });

  it('leads an owner without employees to the Employees tab', async () => {
    await createCase(scenario);
    await launchApp({account: scenario.labOwner});
    await pressButton(/^Assign/);

    await pressButton('Invite an employee');

    expect(await screen.findByRole('tab', {name: 'Employees', selected: true})).toBeOnTheScreen();
  });

  it('disables its actions when the subscription lapses', async () => {
    await createCase(scenario);
    await launchApp({account: scenario.labOwner});
    await screen.findByText('Maria Santos');

    await lapseSubscription(scenario.labOwner);

    expect(await screen.findAllByRole('button', {name: /^(Accept|Assign)/, disabled: true})).toHaveLength(2);
  });
});

describe('an inbox with assigned and unassigned cases', () => {
  let employee;

  beforeEach(async () => {
    employee = await createEmployee(scenario.labOwner);
    const assigneeFields = getAssigneeFields(employee);
    await Promise.all([
      createCase(scenario, {patientName: 'New Patient', ...assigneeFields}),
      createCase(scenario, {patientName: 'Urgent Patient', status: 'accepted', dueDate: getDateInDays(2)}),
      createCase(scenario, {
        patientName: 'Overdue Patient',
        status: 'accepted',
        dueDate: getDateInDays(-1),
        ...assigneeFields,
      }),
      createCase(scenario, {patientName: 'Closed Patient', status: 'completed', dueDate: getDateInDays(-1)}),
    ]);
  });

  it.each([
    ['New · 1', 'New Patient'],
    ['Due in 2 days · 1', 'Urgent Patient'],
    ['Overdue · 1', 'Overdue Patient'],
  ])('is filtered by the counter "%s"', async (counterLabel, expectedName) => {
    await launchApp({account: scenario.labOwner});

    await pressControl('checkbox', counterLabel);

    await waitFor(() => expect(getPatientNames()).toEqual([expectedName]));
  });

  it.each([
    ['Ines Duarte', ['New Patient', 'Overdue Patient']],
    ['Unassigned', ['Urgent Patient']],
  ])('is filtered by the assignee "%s"', async (assigneeName, expectedNames) => {
    await launchApp({account: scenario.labOwner});
    await pressButton('Filter by assignee');

    await pressControl('radio', assigneeName);

    await waitFor(() => expect(getPatientNames()).toEqual(expectedNames));
  });

  it('offers to clear filters that match no case', async () => {
    await launchApp({account: employee});
    await pressControl('checkbox', 'Due in 2 days · 0');

    await pressButton('Show all cases');

    expect(await screen.findByText('New Patient')).toBeOnTheScreen();
  });

  it('shows an employee only the assigned cases', async () => {
    await launchApp({account: employee});

    await waitFor(() => expect(getPatientNames()).toEqual(['New Patient', 'Overdue Patient']));
  });

  it('lets an employee accept but not assign', async () => {
    await launchApp({account: employee});

    expect(await screen.findByRole('button', {name: /^Accept ·/})).toBeEnabled();
    expect(screen.queryByRole('button', {name: /assign/i})).not.toBeOnTheScreen();
  });
});
