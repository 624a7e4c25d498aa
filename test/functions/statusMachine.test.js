import {createCaseWithStatus, readCase} from '../support/caseLifecycle';
import {createScenario, getDateInDays, transitionCase} from '../support/fixtures';
import {buildRefusal} from './support/refusals';

const STATUSES = ['draft', 'sent', 'accepted', 'delayed', 'completed', 'cancelled'];
// draft → sent goes through sendCase only.
const ALLOWED_TRANSITIONS = [
  ['dentist', 'sent', 'cancelled'],
  ['labOwner', 'sent', 'accepted'],
  ['labOwner', 'accepted', 'delayed'],
  ['labOwner', 'accepted', 'completed'],
  ['labOwner', 'delayed', 'delayed'],
  ['labOwner', 'delayed', 'completed'],
];
const VALID_DELAY = {proposedDueDate: getDateInDays(20), reason: 'Waiting for an abutment'};

function listRefusedStatuses(accountName, fromStatus) {
  const allowedKeys = ALLOWED_TRANSITIONS.map(String);
  return STATUSES.filter(toStatus => !allowedKeys.includes(String([accountName, fromStatus, toStatus])));
}

let scenario;

beforeAll(async () => {
  scenario = await createScenario();
});

describe('transitionCase', () => {
  it.each(ALLOWED_TRANSITIONS)('lets the %s change %s to %s', async (accountName, fromStatus, toStatus) => {
    const labCase = await createCaseWithStatus(scenario, fromStatus);

    await transitionCase(scenario[accountName], labCase, toStatus, VALID_DELAY);

    const {status, updatedAt} = await readCase(labCase);
    expect(status).toBe(toStatus);
    expect(updatedAt).toBeGreaterThan(labCase.updatedAt);
  });
});

describe.each([
  ['draft', 'case-not-found'],
  ['sent', 'invalid-transition'],
  ['accepted', 'invalid-transition'],
  ['delayed', 'invalid-transition'],
  ['completed', 'invalid-transition'],
  ['cancelled', 'invalid-transition'],
])('transitionCase from %s', (fromStatus, labErrorCode) => {
  let labCase;

  beforeAll(async () => {
    labCase = await createCaseWithStatus(scenario, fromStatus);
  });

  it.each(listRefusedStatuses('dentist', fromStatus))('refuses %s by the dentist', async toStatus => {
    const request = transitionCase(scenario.dentist, labCase, toStatus, VALID_DELAY);

    await expect(request).rejects.toMatchObject(buildRefusal('invalid-transition'));
  });

  it.each(listRefusedStatuses('labOwner', fromStatus))('refuses %s by the lab owner', async toStatus => {
    const request = transitionCase(scenario.labOwner, labCase, toStatus, VALID_DELAY);

    await expect(request).rejects.toMatchObject(buildRefusal(labErrorCode));
  });
});
