import {randomUUID} from 'node:crypto';
import {lapseSubscription} from '../support/accounts';
import {readDocument, updateDocument, writeDocument} from '../support/adminDocuments';
import {readCase, waitForCase} from '../support/caseLifecycle';
import {callAs} from '../support/clients';
import {createScenario, createSentCase} from '../support/fixtures';
import {buildRefusal} from './support/refusals';

let scenario;
let labCase;

async function createMessage(senderSide) {
  const messagePath = `cases/${labCase.id}/messages/${randomUUID()}`;
  await writeDocument(messagePath, {caseId: labCase.id, senderSide, text: 'Hello', sentAt: new Date(), readAt: null});
  return messagePath;
}

const markMessagesRead = account => callAs(account, 'markMessagesRead', {caseId: labCase.id});

async function waitForUnreadCounts(isExpected) {
  const {unreadCounts} = await waitForCase(scenario.dentist, labCase, fields => isExpected(fields.unreadCounts));
  return unreadCounts;
}

beforeEach(async () => {
  scenario = await createScenario();
  labCase = await createSentCase(scenario);
});

describe('updateUnreadCounts', () => {
  it("counts each message for the sender's other side", async () => {
    await createMessage('practice');
    await createMessage('practice');
    await createMessage('lab');

    expect(await waitForUnreadCounts(({practice, lab}) => practice + lab >= 3)).toEqual({practice: 1, lab: 2});
  });

  it('derives the count from the messages and not from the stored count', async () => {
    await updateDocument(`cases/${labCase.id}`, {'unreadCounts.lab': 7});

    await createMessage('practice');

    expect(await waitForUnreadCounts(({lab}) => lab !== 7)).toEqual({practice: 0, lab: 1});
  });
});

describe('markMessagesRead', () => {
  it("marks only the other side's messages", async () => {
    const [receivedPath, sentPath] = [await createMessage('practice'), await createMessage('lab')];

    await markMessagesRead(scenario.labOwner);

    expect(await readDocument(receivedPath)).toMatchObject({readAt: expect.any(Number)});
    expect(await readDocument(sentPath)).toMatchObject({readAt: null});
  });

  it("resets only the reader's count", async () => {
    await createMessage('practice');
    await createMessage('lab');
    await waitForUnreadCounts(({practice, lab}) => practice + lab === 2);

    await markMessagesRead(scenario.dentist);

    expect((await readCase(labCase)).unreadCounts).toEqual({practice: 0, lab: 1});
  });

  it('keeps the first readAt when the request is retried', async () => {
    const messagePath = await createMessage('practice');
    await markMessagesRead(scenario.labOwner);
    const message = await readDocument(messagePath);

    await markMessagesRead(scenario.labOwner);

    expect(await readDocument(messagePath)).toEqual(message);
  });

  it('refuses a lapsed reader', async () => {
    await lapseSubscription(scenario.dentist);

    await expect(markMessagesRead(scenario.dentist)).rejects.toMatchObject(buildRefusal('subscription-inactive'));
  });
});
