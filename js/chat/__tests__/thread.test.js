import {screen, waitFor} from '@testing-library/react-native';
import {DAY_MS} from '../../../functions/domain/dates';
import {createEmployee, lapseSubscription} from '../../../test/support/accounts';
import {createDraft} from '../../../test/support/caseLifecycle';
import {createCase} from '../../../test/support/cases';
import {createMessage, openChat, sendText} from '../../../test/support/chat';
import {createScenario, createSentCase, transitionCase} from '../../../test/support/fixtures';
import {enterText} from '../../../test/support/interactions';
import {scrollToRow} from '../../../test/support/lists';
import {launchApp} from '../../../test/support/phoneApp';
import {createEmptyDraft} from '../../outbox/drafts';
import {MESSAGE_PAGE_SIZE} from '../chatQueries';
import {MessageBubble} from '../MessageBubble';

jest.mock('../MessageBubble', () => ({MessageBubble: jest.fn(jest.requireActual('../MessageBubble').MessageBubble)}));

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function createCaseWithMessages(messageCount) {
  const labCase = await createCase(scenario);
  const startTime = Date.now() - DAY_MS;
  for (let number = 1; number <= messageCount; number++) {
    const sentAt = new Date(startTime + number);
    await createMessage(labCase, scenario.labOwner, {text: `Message ${number}`, sentAt, readAt: sentAt});
  }
  return labCase;
}

describe('a thread', () => {
  it('names the sender of an incoming message', async () => {
    await openChat(scenario.dentist, await createCaseWithMessages(1));

    expect(await screen.findByText('Kenji Mori')).toBeVisible();
  });

  it('separates the days', async () => {
    const labCase = await createCase(scenario);
    await createMessage(labCase, scenario.labOwner, {sentAt: new Date(2020, 2, 10, 12)});
    await createMessage(labCase, scenario.labOwner, {sentAt: new Date(2020, 2, 11, 12)});

    await openChat(scenario.dentist, labCase);

    expect(await screen.findByText('Mar 10, 2020')).toBeVisible();
    expect(await screen.findByText('Mar 11, 2020')).toBeVisible();
  });

  it('shows a status change inline as it happens', async () => {
    const labCase = await createSentCase(scenario);
    await openChat(scenario.dentist, labCase);

    await transitionCase(scenario.labOwner, labCase, 'accepted');

    expect(await screen.findByText(/^Accepted · \d/)).toBeVisible();
  });

  it('re-renders no message on a keystroke', async () => {
    await openChat(scenario.dentist, await createCaseWithMessages(2));
    await screen.findByText('Message 1');
    MessageBubble.mockClear();

    await enterText('Message', 'A');

    expect(MessageBubble).toHaveBeenCalledTimes(0);
  });

  it('renders only the new message when one arrives', async () => {
    const labCase = await createCaseWithMessages(2);
    await openChat(scenario.dentist, labCase);
    await screen.findByText('Message 1');
    MessageBubble.mockClear();

    await createMessage(labCase, scenario.labOwner, {text: 'Message 3'});
    await screen.findByText('Message 3');

    expect(new Set(MessageBubble.mock.calls.map(([{message}]) => message.text))).toEqual(new Set(['Message 3']));
  });
});

describe('a thread longer than a page', () => {
  const MESSAGE_COUNT = MESSAGE_PAGE_SIZE + 1;
  let dentist;
  let labCase;

  beforeAll(async () => {
    scenario = await createScenario();
    dentist = scenario.dentist;
    labCase = await createCaseWithMessages(MESSAGE_COUNT);
  });

  it('opens at the newest message', async () => {
    await openChat(dentist, labCase);

    expect(await screen.findByText(`Message ${MESSAGE_COUNT}`)).toBeOnTheScreen();
    expect(screen.queryByText('Message 2')).not.toBeOnTheScreen();
  });

  it('loads the earlier page at the top', async () => {
    await openChat(dentist, labCase);

    await waitFor(async () => {
      await scrollToRow(0);
      expect(screen.getByText('Message 1')).toBeOnTheScreen();
    });
  });
});

describe('access to a chat', () => {
  it('is closed for a draft', async () => {
    const draft = await createDraft(scenario, createEmptyDraft('draft'));

    await launchApp({account: scenario.dentist, path: `cases/${draft.id}/chat`});

    expect(await screen.findByText('Chat is not open yet')).toBeVisible();
  });

  it('stays open 29 days after completion', async () => {
    const labCase = await createCase(scenario, {status: 'completed', updatedAt: new Date(Date.now() - 29 * DAY_MS)});
    await openChat(scenario.dentist, labCase);

    await sendText('It fits well.');

    expect(await screen.findByLabelText('Delivered')).toBeVisible();
  });

  it.each(['completed', 'cancelled'])('is read-only 31 days after the case was %s', async status => {
    const labCase = await createCase(scenario, {status, updatedAt: new Date(Date.now() - 31 * DAY_MS)});

    await openChat(scenario.dentist, labCase);

    expect(screen.getByText(/^This chat is read-only/)).toBeVisible();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it('cannot send typed text once the subscription lapses', async () => {
    await openChat(scenario.dentist, await createCase(scenario));
    await enterText('Message', 'Is A2 in stock?');

    await lapseSubscription(scenario.dentist);

    expect(await screen.findByPlaceholderText('Chat needs an active plan')).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('is refused to an employee who is not the assignee', async () => {
    const labCase = await createCaseWithMessages(1);

    await launchApp({account: await createEmployee(scenario.labOwner), path: `cases/${labCase.id}/chat`});

    expect(await screen.findByText('This does not exist, or you do not have access to it.')).toBeVisible();
  });
});
