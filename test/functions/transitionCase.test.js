import {randomUUID} from 'node:crypto';
import {createEmployee} from '../support/accounts';
import {readCollection, readDocument} from '../support/adminDocuments';
import {assignCase, createCaseWithStatus, readCase, readNotifications} from '../support/caseLifecycle';
import {createScenario, createSentCase, getDateInDays, transitionCase} from '../support/fixtures';
import {buildInputRefusal, getOutcome} from './support/refusals';

const DELAY = {proposedDueDate: getDateInDays(20), reason: 'Waiting for an abutment'};

let scenario;
let dentist;
let labOwner;

beforeAll(async () => {
  scenario = await createScenario();
  ({dentist, labOwner} = scenario);
});

describe('transitionCase', () => {
  it('writes a status event under the requestId', async () => {
    const labCase = await createSentCase(scenario);
    const requestId = randomUUID();

    await transitionCase(labOwner, labCase, 'accepted', {requestId});

    expect(await readDocument(`cases/${labCase.id}/statusEvents/${requestId}`)).toEqual({
      id: requestId,
      caseId: labCase.id,
      status: 'accepted',
      byUserId: labOwner.userId,
      byUserName: 'Kenji Mori',
      newDueDate: null,
      reason: null,
      shippingNote: null,
      at: (await readCase(labCase)).acceptedAt,
    });
  });

  it.each(['accepted', 'completed'])('notifies the dentist that the case is %s', async status => {
    const labCase = await createCaseWithStatus(scenario, status);

    expect(await readNotifications(dentist, labCase, status)).toMatchObject([
      {actorName: 'Kenji Mori', organizationName: 'Northlight Lab'},
    ]);
  });

  it('notifies the lab owner and the assignee of a cancellation', async () => {
    const [labCase, employee] = await Promise.all([createSentCase(scenario), createEmployee(labOwner)]);
    await assignCase(labOwner, labCase, employee);

    await transitionCase(dentist, labCase, 'cancelled');

    expect(await readNotifications(labOwner, labCase, 'cancelled')).toHaveLength(1);
    expect(await readNotifications(employee, labCase, 'cancelled')).toHaveLength(1);
  });

  it('closes a completed case with its shipping note', async () => {
    const labCase = await createCaseWithStatus(scenario, 'accepted');

    await transitionCase(labOwner, labCase, 'completed', {shippingNote: ' Courier 4471 '});

    expect(await readCase(labCase)).toMatchObject({
      shippingNote: 'Courier 4471',
      completedAt: expect.any(Number),
      closedAt: expect.any(Number),
    });
  });

  it('closes a cancelled case without completing it', async () => {
    const labCase = await createCaseWithStatus(scenario, 'cancelled');

    expect(labCase).toMatchObject({completedAt: null, closedAt: expect.any(Number)});
  });

  it('applies only one of a concurrent acceptance and cancellation', async () => {
    const labCase = await createSentCase(scenario);

    const outcomes = await Promise.all([
      getOutcome(transitionCase(labOwner, labCase, 'accepted')),
      getOutcome(transitionCase(dentist, labCase, 'cancelled')),
    ]);

    expect(outcomes.sort()).toEqual(['invalid-transition', 'ok']);
  });

  it('has no effect when a request is retried after a later transition', async () => {
    const labCase = await createSentCase(scenario);
    const requestId = randomUUID();
    await transitionCase(labOwner, labCase, 'accepted', {requestId});
    await transitionCase(labOwner, labCase, 'completed');

    await transitionCase(labOwner, labCase, 'accepted', {requestId});

    expect(await readCase(labCase)).toMatchObject({status: 'completed'});
    expect(await readNotifications(dentist, labCase, 'accepted')).toHaveLength(1);
  });

  it('refuses a requestId that another transition used', async () => {
    const labCase = await createSentCase(scenario);
    const requestId = randomUUID();
    await transitionCase(labOwner, labCase, 'accepted', {requestId});

    const request = transitionCase(labOwner, labCase, 'completed', {requestId});

    await expect(request).rejects.toMatchObject(buildInputRefusal({requestId: 'duplicate-id'}));
  });
});

describe('a delay', () => {
  let labCase;

  beforeAll(async () => {
    labCase = await createCaseWithStatus(scenario, 'accepted');
    await transitionCase(labOwner, labCase, 'delayed', DELAY);
  });

  it("stores the proposed date beside the dentist's dueDate", async () => {
    expect(await readCase(labCase)).toMatchObject({
      dueDate: labCase.dueDate,
      proposedDueDate: DELAY.proposedDueDate,
      delayReason: DELAY.reason,
    });
  });

  it('records the date and the reason in its status event', async () => {
    const statusEvents = await readCollection(`cases/${labCase.id}/statusEvents`, ['status', '==', 'delayed']);

    expect(statusEvents).toMatchObject([{newDueDate: DELAY.proposedDueDate, reason: DELAY.reason}]);
  });

  it('notifies the dentist of the date and the reason', async () => {
    expect(await readNotifications(dentist, labCase, 'delayed')).toMatchObject([{parameters: DELAY}]);
  });

  it.each([
    ['the current proposed date', {proposedDueDate: DELAY.proposedDueDate}, {proposedDueDate: 'not-after-due-date'}],
    ['no date', {proposedDueDate: null}, {proposedDueDate: 'invalid-date'}],
    ['no reason', {reason: null}, {reason: 'required'}],
  ])('cannot be followed by one with %s', async (description, overrides, expectedErrors) => {
    const delay = {proposedDueDate: getDateInDays(30), reason: 'Furnace repair', ...overrides};

    const request = transitionCase(labOwner, labCase, 'delayed', delay);

    await expect(request).rejects.toMatchObject(buildInputRefusal(expectedErrors));
  });
});
