import {httpsCallable} from 'firebase/functions';
import {createDentist, createEmployee, createLabOwner, createLogin, lapseSubscription} from '../../support/accounts';
import {deleteDocument, updateDocument} from '../../support/adminDocuments';
import {createSignedOutClient, getClient} from '../../support/clients';
import {createScenario, createSentCase} from '../../support/fixtures';
import {getOutcome} from './requests';

export async function createScenarioWithEmployee() {
  const scenario = await createScenario();
  return {...scenario, employee: await createEmployee(scenario.labOwner)};
}

export async function createAssignedCase(scenario) {
  const labCase = await createSentCase(scenario);
  const {userId, displayName} = scenario.employee;
  await updateDocument(`cases/${labCase.id}`, {assigneeId: userId, assigneeName: displayName});
  return labCase;
}

async function getUnsubscribedClient(owner) {
  await deleteDocument(`subscriptions/${owner.userId}`);
  return getClient(owner);
}

async function getLapsedClient(member, owner = member) {
  await lapseSubscription(owner);
  return getClient(member);
}

/** The token keeps its claims and the case keeps its assigneeId, so only the users document shows the removal. */
async function getRemovedClient(employee) {
  await updateDocument(`users/${employee.userId}`, {orgId: null});
  return getClient(employee);
}

const CLIENT_FACTORIES = {
  signedOut: createSignedOutClient,
  noClaims: async () => getClient(await createLogin()),
  dentist: ({dentist}) => getClient(dentist),
  unsubscribedDentist: ({dentist}) => getUnsubscribedClient(dentist),
  lapsedDentist: ({dentist}) => getLapsedClient(dentist),
  otherDentist: async () => getClient(await createDentist()),
  labOwner: ({labOwner}) => getClient(labOwner),
  unsubscribedLabOwner: ({labOwner}) => getUnsubscribedClient(labOwner),
  lapsedLabOwner: ({labOwner}) => getLapsedClient(labOwner),
  otherLabOwner: async () => getClient(await createLabOwner()),
  assignedEmployee: ({employee}) => getClient(employee),
  lapsedEmployee: ({employee, labOwner}) => getLapsedClient(employee, labOwner),
  unassignedEmployee: async ({labOwner}) => getClient(await createEmployee(labOwner)),
  removedEmployee: ({employee}) => getRemovedClient(employee),
};

/** Puts scenario in the state of callerName and calls as that caller. Resolves to 'allowed' or the errorCode. */
export async function getCallOutcome(callerName, scenario, callableName, input) {
  const {functions} = await CLIENT_FACTORIES[callerName](scenario);
  return getOutcome(httpsCallable(functions, callableName)(input));
}
