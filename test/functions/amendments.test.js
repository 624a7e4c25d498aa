import {randomUUID} from 'node:crypto';
import {readDocument} from '../support/adminDocuments';
import {readCase, readNotifications} from '../support/caseLifecycle';
import {callAs} from '../support/clients';
import {createScenario, createSentCase, transitionCase} from '../support/fixtures';
import {buildInputRefusal, buildRefusal} from './support/refusals';

const DETAILS = {margin: 'chamfer', stumpShade: 'ND2'};

let scenario;
let labCase;

async function amendCase(lineUpdates, overrides) {
  const request = {caseId: labCase.id, requestId: randomUUID(), lineId: 'first', lineUpdates, ...overrides};
  await callAs(scenario.dentist, 'amendCase', request);
  return request.requestId;
}

const acknowledgeAmendment = amendmentId =>
  callAs(scenario.labOwner, 'acknowledgeAmendment', {caseId: labCase.id, amendmentId});
const readAmendment = amendmentId => readDocument(`cases/${labCase.id}/amendments/${amendmentId}`);
const readLine = () => readDocument(`cases/${labCase.id}/lines/first`);

beforeAll(async () => {
  scenario = await createScenario();
});

beforeEach(async () => {
  const line = {serviceItemId: scenario.crown.id, shade: 'A2', materialDetail: 'High translucency', details: DETAILS};
  const lines = [
    {...line, id: 'first', teeth: [36]},
    {...line, id: 'second', teeth: [46]},
  ];
  labCase = await createSentCase(scenario, {lines});
});

describe('amendCase', () => {
  it('changes only the given field of the line', async () => {
    const line = await readLine();

    await amendCase({shade: 'B1', materialDetail: undefined});

    expect(await readLine()).toEqual({...line, shade: 'B1'});
  });

  it("updates only that line's summary", async () => {
    await amendCase({shade: 'B1'});

    expect((await readCase(labCase)).lineSummaries).toMatchObject([{shade: 'B1'}, {shade: 'A2'}]);
  });

  it('replaces details with those that the restoration type uses', async () => {
    await amendCase({details: {margin: 'shoulder', gumShade: 'Pink'}});

    expect((await readLine()).details).toEqual({margin: 'shoulder'});
  });

  it('records the old and the new value of each changed field', async () => {
    const details = {margin: 'chamfer', occlusalContact: 'light'};

    const amendmentId = await amendCase({shade: 'B1', materialDetail: '', details});

    expect((await readAmendment(amendmentId)).changes).toEqual([
      {field: 'shade', oldValue: 'A2', newValue: 'B1'},
      {field: 'materialDetail', oldValue: 'High translucency', newValue: null},
      {field: 'stumpShade', oldValue: 'ND2', newValue: null},
      {field: 'occlusalContact', oldValue: null, newValue: 'light'},
    ]);
  });

  it('counts and notifies once when the request is retried', async () => {
    const requestId = await amendCase({shade: 'B1'});

    await amendCase({shade: 'B1'}, {requestId});

    expect(await readCase(labCase)).toMatchObject({unacknowledgedAmendmentCount: 1});
    expect(await readNotifications(scenario.labOwner, labCase, 'amended')).toHaveLength(1);
  });

  it.each([
    [{shade: 'B1', teeth: [37]}, buildInputRefusal({lineUpdates: 'not-amendable'})],
    [{shade: ''}, buildInputRefusal({'lineUpdates.shade': 'shade-required'})],
    [{shade: 'A2', details: DETAILS}, buildRefusal('nothing-changed')],
  ])('refuses lineUpdates %j', async (lineUpdates, expectedRefusal) => {
    await expect(amendCase(lineUpdates)).rejects.toMatchObject(expectedRefusal);
  });

  it('refuses a missing line', async () => {
    await expect(amendCase({shade: 'B1'}, {lineId: 'missing'})).rejects.toMatchObject(buildRefusal('line-not-found'));
  });

  it('refuses a closed case', async () => {
    await transitionCase(scenario.dentist, labCase, 'cancelled');

    await expect(amendCase({shade: 'B1'})).rejects.toMatchObject(buildRefusal('case-closed'));
  });
});

describe('acknowledgeAmendment', () => {
  it('records who acknowledged the amendment', async () => {
    const amendmentId = await amendCase({shade: 'B1'});

    await acknowledgeAmendment(amendmentId);

    expect(await readAmendment(amendmentId)).toMatchObject({
      acknowledgedAt: expect.any(Number),
      acknowledgedByName: 'Kenji Mori',
    });
  });

  it('counts and notifies once when the request is retried', async () => {
    const amendmentId = await amendCase({shade: 'B1'});
    await acknowledgeAmendment(amendmentId);

    await acknowledgeAmendment(amendmentId);

    expect(await readCase(labCase)).toMatchObject({unacknowledgedAmendmentCount: 0});
    expect(await readNotifications(scenario.dentist, labCase, 'amendmentAcknowledged')).toHaveLength(1);
  });

  it('refuses a missing amendment', async () => {
    await expect(acknowledgeAmendment('missing')).rejects.toMatchObject(buildRefusal('amendment-not-found'));
  });
});

describe('completing an amended case', () => {
  beforeEach(async () => {
    await transitionCase(scenario.labOwner, labCase, 'accepted');
    await acknowledgeAmendment(await amendCase({shade: 'B1'}));
  });

  it('succeeds when every amendment is acknowledged', async () => {
    await transitionCase(scenario.labOwner, labCase, 'completed');

    expect(await readCase(labCase)).toMatchObject({status: 'completed'});
  });

  it('is refused while a later amendment is unacknowledged', async () => {
    await amendCase({shade: 'B2'});

    const request = transitionCase(scenario.labOwner, labCase, 'completed');

    await expect(request).rejects.toMatchObject(buildRefusal('amendment-unacknowledged'));
  });
});
