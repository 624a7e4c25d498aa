import {randomUUID} from 'node:crypto';
import {getLocalDate, getMonthKey} from '../../functions/domain/dates';
import {createDentist} from '../support/accounts';
import {readCollection, updateDocument} from '../support/adminDocuments';
import {createCaseWithStatus} from '../support/caseLifecycle';
import {createLabLink, createPatient, createScenario, getDateInDays, transitionCase} from '../support/fixtures';

const LAB_TIME_ZONE = 'Pacific/Auckland';

const sumValues = (entries, getValue) => entries.reduce((total, entry) => total + (getValue(entry) ?? 0), 0);

async function linkSecondPractice(scenario) {
  const dentist = await createDentist({organizationName: 'Elm Street Dental'});
  await createLabLink(dentist, scenario.labOwner);
  return {...scenario, dentist, patient: await createPatient(dentist)};
}

function createAcceptedCase(scenario, teeth) {
  return createCaseWithStatus(scenario, 'accepted', {lines: [{serviceItemId: scenario.crown.id, teeth, shade: 'A2'}]});
}

describe('monthlyStats after concurrent and retried completions', () => {
  let practiceIds;
  let monthlyStats;
  let completedCases;
  let completedPrices;

  beforeAll(async () => {
    const scenario = await createScenario({labOwner: {timeZone: LAB_TIME_ZONE}});
    const secondScenario = await linkSecondPractice(scenario);
    const labFilter = ['labId', '==', scenario.labOwner.orgId];
    const firstCase = await createAcceptedCase(scenario, [36]);
    const secondCase = await createAcceptedCase(scenario, [11, 21]);
    const lateCase = await createAcceptedCase(secondScenario, [14, 15, 16, 17]);
    await updateDocument(`cases/${lateCase.id}`, {dueDate: getDateInDays(-2)});
    await createCaseWithStatus(scenario, 'cancelled');
    await createAcceptedCase(scenario, [46]);
    const requestId = randomUUID();
    const completeCase = labCase => transitionCase(scenario.labOwner, labCase, 'completed', {requestId});

    await Promise.all([firstCase, secondCase].map(completeCase));
    await Promise.all([lateCase, lateCase].map(completeCase));
    await completeCase(firstCase);

    practiceIds = [scenario.dentist.orgId, secondScenario.dentist.orgId];
    monthlyStats = await readCollection(`organizations/${scenario.labOwner.orgId}/monthlyStats`);
    completedCases = await readCollection('cases', labFilter, ['status', '==', 'completed']);
    completedPrices = (await readCollection('casePrices', labFilter)).filter(casePrice => casePrice.completedMonth);
  });

  it("has the sum of the completed cases' totals as revenue", () => {
    expect(sumValues(completedPrices, casePrice => casePrice.totalPrice)).toBe(84000);
    expect(sumValues(monthlyStats, stats => stats.revenue)).toBe(84000);
  });

  it('splits the revenue by practice', () => {
    const revenues = practiceIds.map(id => sumValues(monthlyStats, stats => stats.practices?.[id]?.revenue));

    expect(revenues).toEqual([36000, 48000]);
  });

  it.each([
    ['completedCount', 3],
    ['onTimeCount', 2],
    ['cancelledCount', 1],
  ])('has %s %d', (fieldName, expectedCount) => {
    expect(sumValues(monthlyStats, stats => stats[fieldName])).toBe(expectedCount);
  });

  it("has the sum of the completed cases' turnaround", () => {
    const expectedSum = sumValues(completedCases, labCase => labCase.completedAt - labCase.sentAt);

    expect(sumValues(monthlyStats, stats => stats.turnaroundMsSum)).toBe(expectedSum);
  });

  it("fixes each casePrices document's month in the lab's time zone", () => {
    const expectedPrices = completedCases.map(({id, completedAt}) => ({
      id,
      completedAt,
      completedMonth: getMonthKey(completedAt, LAB_TIME_ZONE),
    }));

    expect(completedPrices).toMatchObject(expectedPrices);
  });
});

it('measures on-time in the time zone that the lab has at completion', async () => {
  // Kiritimati is 25 hours ahead of Pago Pago, so its date is always later.
  const scenario = await createScenario({labOwner: {timeZone: 'Pacific/Pago_Pago'}});
  const labPath = `organizations/${scenario.labOwner.orgId}`;
  const labCase = await createAcceptedCase(scenario, [36]);
  await updateDocument(`cases/${labCase.id}`, {dueDate: getLocalDate(Date.now(), 'Pacific/Pago_Pago')});
  await updateDocument(labPath, {timeZone: 'Pacific/Kiritimati'});

  await transitionCase(scenario.labOwner, labCase, 'completed');

  const [{completedCount, onTimeCount = 0}] = await readCollection(`${labPath}/monthlyStats`);
  expect({completedCount, onTimeCount}).toEqual({completedCount: 1, onTimeCount: 0});
});
