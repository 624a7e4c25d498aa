import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createEmployee} from '../../../test/support/accounts';
import {changeAppState} from '../../../test/support/appState';
import {createCase} from '../../../test/support/cases';
import {createMessage, openChat, readMessages} from '../../../test/support/chat';
import {createScenario} from '../../../test/support/fixtures';
import {failNextRequest} from '../../../test/support/requestFailures';
import {callFunction} from '../../services/callFunction';

jest.mock('../../services/callFunction', () => ({
  callFunction: jest.fn(jest.requireActual('../../services/callFunction').callFunction),
}));

let scenario;
let labCase;

beforeEach(async () => {
  await changeAppState('active');
  scenario = await createScenario();
  labCase = await createCase(scenario);
});

async function receiveMessage(sender) {
  await createMessage(labCase, sender, {text: 'It ships today.'});
  await screen.findByText('It ships today.', {includeHiddenElements: true});
}

function getCalledNames() {
  return callFunction.mock.calls.map(([, callableName]) => callableName);
}

function waitForReadMark() {
  return waitFor(async () => expect(await readMessages(labCase)).toMatchObject([{readAt: expect.any(Number)}]));
}

describe('an incoming message', () => {
  it('is marked read in a visible thread', async () => {
    await openChat(scenario.dentist, labCase);

    await receiveMessage(scenario.labOwner);

    await waitForReadMark();
  });

  it('is marked read after a failed attempt', async () => {
    await openChat(scenario.dentist, labCase);
    failNextRequest('markMessagesRead');

    await receiveMessage(scenario.labOwner);

    await waitForReadMark();
  });

  it('stays unread while the app is in the background', async () => {
    await openChat(scenario.dentist, labCase);
    await changeAppState('background');

    await receiveMessage(scenario.labOwner);

    expect(getCalledNames()).not.toContain('markMessagesRead');
  });

  it('is marked read when the app returns', async () => {
    await openChat(scenario.dentist, labCase);
    await changeAppState('background');
    await receiveMessage(scenario.labOwner);

    await changeAppState('active');

    await waitForReadMark();
  });

  it('stays unread while another screen covers the thread', async () => {
    await openChat(scenario.dentist, labCase);
    const [, openLink] = Linking.addEventListener.mock.lastCall;
    await act(async () => openLink({url: 'cuspline://notifications'}));

    await receiveMessage(scenario.labOwner);

    expect(getCalledNames()).not.toContain('markMessagesRead');
  });

  it('stays unread when the sender’s colleague sees it', async () => {
    await openChat(scenario.labOwner, labCase);

    await receiveMessage(await createEmployee(scenario.labOwner));

    expect(getCalledNames()).not.toContain('markMessagesRead');
  });
});
