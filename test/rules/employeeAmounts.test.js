import {collection, doc, getAggregateFromServer, getDocFromServer, getDocsFromServer, sum} from 'firebase/firestore';
import {REPORT_SECTIONS} from '../../functions/domain/reports';
import {readDocument, updateDocument} from '../support/adminDocuments';
import {callAs, getClient} from '../support/clients';
import {createSentCase, transitionCase} from '../support/fixtures';
import {createAssignedCase, createScenarioWithEmployee} from './support/callableScenario';
import {buildQuery, getOutcome} from './support/requests';

const UNIT_PRICE = 8765432109;

let scenario;
let caseId;
let completedMonth;
let employeeFirestore;

beforeAll(async () => {
  scenario = await createScenarioWithEmployee();
  const {labOwner, employee, crown} = scenario;
  await updateDocument(`serviceItems/${crown.id}`, {unitPrice: UNIT_PRICE});
  await updateDocument(`reportConfigs/${labOwner.orgId}`, {employeeVisible: true});
  const labCase = await createSentCase(scenario);
  caseId = labCase.id;
  await callAs(labOwner, 'assignCase', {caseId, assigneeId: employee.userId});
  await transitionCase(employee, labCase, 'accepted');
  await transitionCase(employee, labCase, 'completed');
  completedMonth = (await readDocument(`casePrices/${caseId}`)).completedMonth;
  employeeFirestore = (await getClient(employee)).firestore;
});

function getLabFilter() {
  return ['labId', '==', scenario.labOwner.orgId];
}

describe.each([
  ['unitPrice', () => ({path: 'serviceItems', id: scenario.crown.id, filters: [getLabFilter()]})],
  ['totalPrice', () => ({path: 'casePrices', id: caseId, filters: [getLabFilter()]})],
  ['revenue', () => ({path: `organizations/${scenario.labOwner.orgId}/monthlyStats`, id: completedMonth})],
])('%s', (field, getSource) => {
  function sumField(firestore) {
    const {path, filters} = getSource();
    return getAggregateFromServer(buildQuery(firestore, path, filters), {total: sum(field)});
  }

  it('can be summed by the lab owner', async () => {
    const {firestore} = await getClient(scenario.labOwner);

    expect((await sumField(firestore)).data()).toEqual({total: UNIT_PRICE});
  });

  it('cannot be summed by the assignee', async () => {
    expect(await getOutcome(sumField(employeeFirestore))).toBe('denied');
  });

  it('cannot be read by the assignee with a get', async () => {
    const {path, id} = getSource();

    expect(await getOutcome(getDocFromServer(doc(employeeFirestore, path, id)))).toBe('denied');
  });

  it('cannot be read by the assignee with a query', async () => {
    const {path, filters} = getSource();

    expect(await getOutcome(getDocsFromServer(buildQuery(employeeFirestore, path, filters)))).toBe('denied');
  });
});

describe('what the assignee may read', () => {
  it('has no amount in the case', async () => {
    const labCase = (await getDocFromServer(doc(employeeFirestore, 'cases', caseId))).data();

    expect(labCase.status).toBe('completed');
    expect(JSON.stringify(labCase)).not.toContain(String(UNIT_PRICE));
  });

  it.each([
    ['lines', () => `cases/${caseId}`],
    ['statusEvents', () => `cases/${caseId}`],
    ['notifications', () => `users/${scenario.employee.userId}`],
  ])('has no amount in %s', async (collectionId, getParentPath) => {
    const {docs} = await getDocsFromServer(collection(employeeFirestore, getParentPath(), collectionId));

    expect(docs).not.toHaveLength(0);
    expect(JSON.stringify(docs.map(snapshot => snapshot.data()))).not.toContain(String(UNIT_PRICE));
  });

  it('has no amount in a report with every section', async () => {
    const report = await callAs(scenario.employee, 'getLabReport', {monthCount: 12});

    expect(Object.keys(report).sort()).toEqual([...REPORT_SECTIONS].sort());
    expect(JSON.stringify(report)).not.toContain(String(UNIT_PRICE));
  });

  it('has no amount in the response to a completion', async () => {
    const labCase = await createAssignedCase(scenario);
    await transitionCase(scenario.employee, labCase, 'accepted');

    const response = await transitionCase(scenario.employee, labCase, 'completed');

    expect(response).toBeNull();
  });
});
