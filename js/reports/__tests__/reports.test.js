import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {DAY_MS, addMonths} from '../../../functions/domain/dates';
import {createEmployee, createLabOwner} from '../../../test/support/accounts';
import {readDocument, updateDocument, writeDocument} from '../../../test/support/adminDocuments';
import {getDateInDays} from '../../../test/support/fixtures';
import {pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

const PREVIOUS_MONTH = addMonths(getDateInDays(0).slice(0, 7), -1);

let labOwner;
let configPath;

beforeEach(async () => {
  labOwner = await createLabOwner();
  configPath = `reportConfigs/${labOwner.orgId}`;
  await writeDocument(`organizations/${labOwner.orgId}/monthlyStats/${PREVIOUS_MONTH}`, {
    month: PREVIOUS_MONTH,
    revenue: 96000,
    completedCount: 8,
    onTimeCount: 6,
    remakeCount: 1,
    remakeReasons: {shade: 1},
    turnaroundMsSum: 52 * DAY_MS,
  });
});

describe('the owner’s report', () => {
  it.each([
    ['on-time rate', '75%'],
    ['average turnaround', '6.5'],
    ['remake rate', '12.5%'],
  ])('shows the %s', async (figureName, expectedText) => {
    await launchApp({account: labOwner, path: 'reports'});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['Completed: 8', 'Shade: 1'])('has the bar %s', async barLabel => {
    await launchApp({account: labOwner, path: 'reports'});

    expect(await screen.findByLabelText(barLabel)).toBeOnTheScreen();
  });

  it('shows dashes for a period without completed cases', async () => {
    await launchApp({account: labOwner, path: 'reports'});

    await pressControl('radio', 'This month');

    expect(await screen.findAllByText('–')).toHaveLength(3);
  });

  it.each([
    ['Show Reports to employees', {employeeVisible: false}],
    ['Turnaround', {sections: ['onTimeRate', 'statusCounts', 'remakeRate']}],
  ])('stores the switch %s', async (switchLabel, expectedFields) => {
    await updateDocument(configPath, {employeeVisible: true});
    await launchApp({account: labOwner, path: 'reports'});
    await pressButton('Report settings');

    await fireEventAsync(await screen.findByLabelText(switchLabel), 'valueChange', false);

    await waitFor(async () => expect(await readDocument(configPath)).toMatchObject(expectedFields));
  });
});

describe('an employee’s report', () => {
  beforeEach(async () => {
    await updateDocument(configPath, {employeeVisible: true, sections: ['onTimeRate']});
    await launchApp({account: await createEmployee(labOwner), path: 'reports'});
    await screen.findByText('75%');
  });

  it('has only the enabled sections, and no revenue', () => {
    expect(screen.queryByText(/Turnaround|Cases by status|Remake rate|Revenue|\$/)).not.toBeOnTheScreen();
  });

  it('gains a section when the owner enables it', async () => {
    await updateDocument(configPath, {sections: ['onTimeRate', 'turnaround']});

    expect(await screen.findByText('6.5')).toBeOnTheScreen();
  });

  it('closes when the owner hides the page', async () => {
    await updateDocument(configPath, {employeeVisible: false});

    await waitFor(() => expect(screen.queryByRole('tab', {name: 'Reports'})).not.toBeOnTheScreen());
  });
});
