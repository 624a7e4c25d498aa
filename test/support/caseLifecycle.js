import {randomUUID} from 'node:crypto';
import {doc, onSnapshot} from 'firebase/firestore';
import {readCollection, readDocument, writeDocument} from './adminDocuments';
import {callAs, getClient} from './clients';
import {createSentCase, getDateInDays, transitionCase} from './fixtures';

const TRANSITIONS_BY_STATUS = {
  sent: [],
  accepted: ['accepted'],
  delayed: ['accepted', 'delayed'],
  completed: ['accepted', 'completed'],
  cancelled: ['cancelled'],
};

export function readCase({id}) {
  return readDocument(`cases/${id}`);
}

/** Writes the fields of a draft that the server reads. */
export async function createDraft({dentist, labOwner}, overrides) {
  const id = randomUUID();
  await writeDocument(`cases/${id}`, {
    status: 'draft',
    practiceId: dentist.orgId,
    dentistId: dentist.userId,
    labId: labOwner.orgId,
    draftLines: [],
    draftPhotos: [],
    createdAt: new Date(),
    ...overrides,
  });
  return readCase({id});
}

/** Takes a new case to status through the callables. It is due in 10 days, and a delay proposes 15. */
export async function createCaseWithStatus(scenario, status, prescriptionOverrides) {
  if (status === 'draft') {
    return createDraft(scenario);
  }
  const labCase = await createSentCase(scenario, prescriptionOverrides);
  for (const toStatus of TRANSITIONS_BY_STATUS[status]) {
    const account = toStatus === 'cancelled' ? scenario.dentist : scenario.labOwner;
    await transitionCase(account, labCase, toStatus, {proposedDueDate: getDateInDays(15), reason: 'Furnace repair'});
  }
  return readCase(labCase);
}

export function assignCase(labOwner, labCase, assignee) {
  return callAs(labOwner, 'assignCase', {caseId: labCase.id, assigneeId: assignee?.userId ?? null});
}

export function readNotifications(account, labCase, type) {
  return readCollection(`users/${account.userId}/notifications`, ['caseId', '==', labCase.id], ['type', '==', type]);
}

/** Resolves to the first state of labCase, as account reads it, that satisfies isExpected. */
export async function waitForCase(account, labCase, isExpected) {
  const {firestore} = await getClient(account);
  return new Promise((resolve, reject) => {
    const unsubscribe = onSnapshot(
      doc(firestore, `cases/${labCase.id}`),
      snapshot => {
        if (isExpected(snapshot.data())) {
          unsubscribe();
          resolve(snapshot.data());
        }
      },
      reject,
    );
  });
}
