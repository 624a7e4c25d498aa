import {addDays, getLocalDate} from '../../functions/domain/dates';
import {readDocument} from '../support/adminDocuments';
import {createDraft, readCase} from '../support/caseLifecycle';
import {callAs} from '../support/clients';
import {buildSendRequest, createPatient, createScenario, createServiceItem, getDateInDays} from '../support/fixtures';
import {buildInputRefusal, buildRefusal, getOutcome} from './support/refusals';

const HOUR_MS = 60 * 60 * 1000;

let scenario;
let otherScenario;

const sendCase = (overrides, sender = scenario) =>
  callAs(sender.dentist, 'sendCase', buildSendRequest(sender, overrides));
const buildLine = serviceItem => ({serviceItemId: serviceItem.id, teeth: [36], shade: 'A2'});

beforeAll(async () => {
  [scenario, otherScenario] = await Promise.all([createScenario(), createScenario()]);
});

describe('sendCase refusals', () => {
  it('keys a schema error by its path inside the prescription', async () => {
    const request = sendCase({lines: [{...buildLine(scenario.crown), shade: ' '}]});

    await expect(request).rejects.toMatchObject(buildInputRefusal({'lines.0.shade': 'shade-required'}));
  });

  it.each([
    ['a deactivated item', () => createServiceItem(scenario.labOwner, {active: false})],
    ["another lab's item", () => otherScenario.crown],
    ['a deleted item', () => ({id: 'deleted'})],
  ])('flags the line with %s', async (description, getServiceItem) => {
    const lines = [buildLine(scenario.crown), buildLine(await getServiceItem())];

    const request = sendCase({lines});

    await expect(request).rejects.toMatchObject(buildInputRefusal({'lines.1.serviceItemId': 'item-unavailable'}));
  });

  it.each([
    ['a soft-deleted patient', () => createPatient(scenario.dentist, {deletedAt: new Date()})],
    ["another practice's patient", () => otherScenario.patient],
    ['a missing patient', () => ({id: 'missing'})],
  ])('flags %s', async (description, getPatient) => {
    const patient = await getPatient();

    const request = sendCase({patientId: patient.id});

    await expect(request).rejects.toMatchObject(buildInputRefusal({patientId: 'patient-unavailable'}));
  });

  it('flags a lab that the practice is not linked to', async () => {
    const request = sendCase({labId: otherScenario.labOwner.orgId, lines: [buildLine(otherScenario.crown)]});

    await expect(request).rejects.toMatchObject(buildInputRefusal({labId: 'lab-unavailable'}));
  });

  it("flags a photo under another case's path", async () => {
    const photo = {id: 'a', storagePath: 'cases/other/a.jpg', width: 8, height: 8, takenAt: new Date().toISOString()};

    const request = sendCase({photos: [photo]});

    await expect(request).rejects.toMatchObject(buildInputRefusal({'photos.0.storagePath': 'invalid-photo-path'}));
  });

  it('flags every invalid field at once', async () => {
    const request = sendCase({patientId: 'missing', dueDate: getDateInDays(0)});

    await expect(request).rejects.toMatchObject(
      buildInputRefusal({patientId: 'patient-unavailable', dueDate: 'before-tomorrow'}),
    );
  });

  it("refuses to overwrite another practice's draft", async () => {
    const draft = await createDraft(otherScenario);

    const request = callAs(scenario.dentist, 'sendCase', {...buildSendRequest(scenario), caseId: draft.id});

    await expect(request).rejects.toMatchObject(buildRefusal('case-not-found'));
  });

  it('leaves the draft and the case counter unchanged', async () => {
    const draft = await createDraft(scenario);
    const request = {...buildSendRequest(scenario, {dueDate: getDateInDays(-1)}), caseId: draft.id};

    await getOutcome(callAs(scenario.dentist, 'sendCase', request));

    expect(await readCase(draft)).toEqual(draft);
    expect(await readDocument(`caseCounters/${scenario.labOwner.orgId}`)).toBeNull();
  });
});

// Kiritimati is 25 hours ahead of Pago Pago, so the two zones never share a date.
describe('sendCase across time zones', () => {
  const [AHEAD, BEHIND] = [{timeZone: 'Pacific/Kiritimati'}, {timeZone: 'Pacific/Pago_Pago'}];

  it("refuses the practice's today although it is a future date for the lab", async () => {
    const sender = await createScenario({dentist: AHEAD, labOwner: BEHIND});

    const request = sendCase({dueDate: getLocalDate(Date.now(), AHEAD.timeZone)}, sender);

    await expect(request).rejects.toMatchObject(buildInputRefusal({dueDate: 'before-tomorrow'}));
  });

  it("accepts the practice's tomorrow although the lab has reached that date", async () => {
    const sender = await createScenario({dentist: BEHIND, labOwner: AHEAD});
    // The hour keeps the date valid when the practice's midnight passes during the test.
    const dueDate = addDays(getLocalDate(Date.now() + HOUR_MS, BEHIND.timeZone), 1);

    expect(await sendCase({dueDate}, sender)).toMatchObject({caseNumber: 1001});
  });
});
