import {createLabOwner} from '../support/accounts';
import {readCollection} from '../support/adminDocuments';
import {createCaseWithStatus, readCase} from '../support/caseLifecycle';
import {createLabLink, createScenario, createSentCase, createServiceItem} from '../support/fixtures';
import {buildInputRefusal} from './support/refusals';

const REMAKE_REFUSAL = buildInputRefusal({'remakeOf.caseId': 'remake-unavailable'});

let scenario;
let originalCase;
let remakeOf;

async function linkSecondLab() {
  const labOwner = await createLabOwner();
  await createLabLink(scenario.dentist, labOwner);
  return {...scenario, labOwner, crown: await createServiceItem(labOwner)};
}

function readStatsWithRemakes({labOwner}) {
  return readCollection(`organizations/${labOwner.orgId}/monthlyStats`, ['remakeCount', '>', 0]);
}

beforeEach(async () => {
  scenario = await createScenario();
  originalCase = await createCaseWithStatus(scenario, 'completed');
  remakeOf = {caseId: originalCase.id, reason: 'shade'};
});

describe('a remake', () => {
  it('is linked to the original both ways', async () => {
    const remake = await createSentCase(scenario, {remakeOf});

    expect(remake.remakeOf).toEqual({caseId: originalCase.id, caseNumber: 1001, reason: 'shade'});
    expect((await readCase(originalCase)).remakes).toEqual([{caseId: remake.id, caseNumber: 1002}]);
  });

  it('counts with its reason once it is completed', async () => {
    await createCaseWithStatus(scenario, 'completed', {remakeOf});

    expect(await readStatsWithRemakes(scenario)).toMatchObject([{remakeCount: 1, remakeReasons: {shade: 1}}]);
  });

  it('does not count when it is cancelled', async () => {
    await createCaseWithStatus(scenario, 'cancelled', {remakeOf});

    expect(await readStatsWithRemakes(scenario)).toEqual([]);
  });

  it('is refused for an original that is not completed', async () => {
    const openCase = await createSentCase(scenario);

    const request = createSentCase(scenario, {remakeOf: {caseId: openCase.id, reason: 'fit'}});

    await expect(request).rejects.toMatchObject(REMAKE_REFUSAL);
  });

  it("is refused for another practice's original", async () => {
    const otherScenario = await createScenario();

    await expect(createSentCase(otherScenario, {remakeOf})).rejects.toMatchObject(REMAKE_REFUSAL);
  });
});

describe('a remake at another lab', () => {
  it("discloses neither lab's case to the other", async () => {
    const secondLabScenario = await linkSecondLab();

    const remake = await createSentCase(secondLabScenario, {remakeOf});

    expect(remake.remakeOf).toBeNull();
    expect(await readCase(originalCase)).toEqual(originalCase);
  });

  it('does not count against that lab', async () => {
    const secondLabScenario = await linkSecondLab();

    await createCaseWithStatus(secondLabScenario, 'completed', {remakeOf});

    expect(await readStatsWithRemakes(secondLabScenario)).toEqual([]);
  });
});
