import {readCase, readNotifications} from '../support/caseLifecycle';
import {callAs} from '../support/clients';
import {createScenario, createSentCase, transitionCase} from '../support/fixtures';
import {buildInputRefusal, buildRefusal} from './support/refusals';

const REASON = 'Fully booked this month';

let scenario;
let labCase;

const declineCase = reason => callAs(scenario.labOwner, 'declineCase', {caseId: labCase.id, reason});

beforeAll(async () => {
  scenario = await createScenario();
});

beforeEach(async () => {
  labCase = await createSentCase(scenario);
});

describe('declineCase', () => {
  it('stores the reason on a case that stays sent', async () => {
    await declineCase(REASON);

    expect(await readCase(labCase)).toEqual({...labCase, declineReason: REASON, declinedAt: expect.any(Number)});
  });

  it('notifies the dentist once when the request is retried', async () => {
    await declineCase(REASON);

    await declineCase(REASON);

    const notifications = await readNotifications(scenario.dentist, labCase, 'declined');
    expect(notifications).toMatchObject([{parameters: {reason: REASON}}]);
  });

  it('is cleared when the lab accepts the case afterwards', async () => {
    await declineCase(REASON);

    await transitionCase(scenario.labOwner, labCase, 'accepted');

    expect(await readCase(labCase)).toMatchObject({declineReason: null, declinedAt: null});
  });

  it('refuses an accepted case', async () => {
    await transitionCase(scenario.labOwner, labCase, 'accepted');

    await expect(declineCase(REASON)).rejects.toMatchObject(buildRefusal('invalid-transition'));
  });

  it('refuses a blank reason', async () => {
    await expect(declineCase('   ')).rejects.toMatchObject(buildInputRefusal({reason: 'required'}));
  });
});
