import {addMonths, DAY_MS, getMonthKey} from '../../functions/domain/dates';
import {createEmployee, createLabOwner, lapseSubscription} from '../support/accounts';
import {updateDocument, writeDocument} from '../support/adminDocuments';
import {createCaseWithStatus} from '../support/caseLifecycle';
import {callAs} from '../support/clients';
import {createScenario} from '../support/fixtures';
import {buildInputRefusal} from './support/refusals';

let labOwner;
let employee;

const getMonth = monthOffset => addMonths(getMonthKey(Date.now(), 'UTC'), monthOffset);
const getLabReport = (account, monthCount) => callAs(account, 'getLabReport', {monthCount});

function writeStats(monthOffset, fields) {
  const month = getMonth(monthOffset);
  return writeDocument(`organizations/${labOwner.orgId}/monthlyStats/${month}`, {month, revenue: 50000, ...fields});
}

beforeAll(async () => {
  const scenario = await createScenario();
  labOwner = scenario.labOwner;
  employee = await createEmployee(labOwner);
  for (const status of ['draft', 'sent', 'sent', 'accepted']) {
    await createCaseWithStatus(scenario, status);
  }
  const remake = {remakeCount: 1, remakeReasons: {fit: 1}};
  await writeStats(0, {completedCount: 3, onTimeCount: 2, turnaroundMsSum: 12 * DAY_MS, ...remake});
  await writeStats(-2, {completedCount: 1, cancelledCount: 2, turnaroundMsSum: 10 * DAY_MS, ...remake});
  await writeStats(-11, {completedCount: 10});
  await writeStats(-12, {completedCount: 100});
});

describe('getLabReport', () => {
  it('returns every section, and no amount, to the owner', async () => {
    expect(await getLabReport(labOwner, 3)).toEqual({
      onTimeRate: {onTimeCount: 2, completedCount: 4},
      turnaround: {
        averageDays: 5.5,
        months: [
          {month: getMonth(-2), averageDays: 10},
          {month: getMonth(-1), averageDays: null},
          {month: getMonth(0), averageDays: 4},
        ],
      },
      statusCounts: {sent: 2, accepted: 1, delayed: 0, completed: 4, cancelled: 2},
      remakeRate: {remakeCount: 2, completedCount: 4, reasons: {fit: 2}},
    });
  });

  it.each([
    [1, 3],
    [12, 14],
  ])('covers the last %d months', async (monthCount, expectedCompletedCount) => {
    const {statusCounts} = await getLabReport(labOwner, monthCount);

    expect(statusCounts).toMatchObject({sent: 2, completed: expectedCompletedCount});
  });

  it('returns only the enabled sections to an employee', async () => {
    await updateDocument(`reportConfigs/${labOwner.orgId}`, {employeeVisible: true, sections: ['onTimeRate']});

    expect(await getLabReport(employee, 1)).toEqual({onTimeRate: {onTimeCount: 2, completedCount: 3}});
  });

  it('returns nothing to an employee when the page is hidden', async () => {
    await updateDocument(`reportConfigs/${labOwner.orgId}`, {employeeVisible: false, sections: ['onTimeRate']});

    expect(await getLabReport(employee, 1)).toEqual({});
  });

  it('answers a lapsed owner', async () => {
    const lapsedOwner = await createLabOwner();
    await lapseSubscription(lapsedOwner);

    expect(await getLabReport(lapsedOwner, 1)).toMatchObject({turnaround: {averageDays: null}});
  });

  it('refuses a monthCount that the app does not offer', async () => {
    await expect(getLabReport(labOwner, 1000)).rejects.toMatchObject(buildInputRefusal({monthCount: 'required'}));
  });
});
