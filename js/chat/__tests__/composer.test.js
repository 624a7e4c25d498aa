import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DAY_MS} from '../../../functions/domain/dates';
import {MAX_MESSAGE_LENGTH} from '../../../functions/domain/limits';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {updateDocument} from '../../../test/support/adminDocuments';
import {createCase} from '../../../test/support/cases';
import {openChat, readMessages, sendText} from '../../../test/support/chat';
import {createScenario} from '../../../test/support/fixtures';
import {enterText, pressButton} from '../../../test/support/interactions';
import {restartApp, terminateApp, waitForPersistedTexts} from '../../../test/support/phoneApp';
import {denyCamera, pickPhotos} from '../../../test/support/photos';

const TEXT = 'Is A2 in stock?';

let scenario;
let labCase;
let app;

beforeEach(async () => {
  scenario = await createScenario();
  labCase = await createCase(scenario);
  app = await openChat(scenario.dentist, labCase);
});

function restartInChat() {
  return restartApp(app, {path: `cases/${labCase.id}/chat`});
}

async function attachPhotos(photoCount) {
  await pressButton('Attach a photo');
  await pickPhotos(photoCount);
}

describe('a text message', () => {
  it('shows a clock while offline', async () => {
    setIsConnected(false);

    await sendText(TEXT);

    expect(await screen.findByLabelText('Waiting to send')).toBeOnTheScreen();
  });

  it('is still listed after an offline restart', async () => {
    await waitForPersistedTexts(app, [labCase.id]);
    setIsConnected(false);
    await sendText(TEXT);

    await restartInChat();

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });

  it('is delivered after reconnecting', async () => {
    setIsConnected(false);
    await sendText(TEXT);

    setIsConnected(true);
    await screen.findByLabelText('Delivered');

    expect(await readMessages(labCase)).toMatchObject([{text: TEXT}]);
  });

  it('is sent once on a double tap', async () => {
    await enterText('Message', TEXT);

    fireEvent.press(screen.getByLabelText('Send'));
    fireEvent.press(screen.getByLabelText('Send'));
    await screen.findByLabelText('Delivered');

    expect(screen.getAllByText(TEXT).length).toBe(1);
  });

  it('cannot be blank', async () => {
    await enterText('Message', ' \n ');

    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('is delivered at the length limit', async () => {
    await sendText('é'.repeat(MAX_MESSAGE_LENGTH));

    expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();
  });

  it('is held back with a message above the length limit', async () => {
    await enterText('Message', 'a'.repeat(MAX_MESSAGE_LENGTH + 1));

    expect(screen.getByText('Use at most 4000 characters.')).toBeVisible();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });
});

describe('unsent text', () => {
  it('survives a restart', async () => {
    await enterText('Message', TEXT);

    await restartInChat();

    expect(await screen.findByDisplayValue(TEXT)).toBeVisible();
  });

  it('does not return after it was sent', async () => {
    await sendText(TEXT);
    await screen.findByLabelText('Delivered');

    await restartInChat();
    await screen.findByLabelText('Delivered');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('is not shown to another account on the device', async () => {
    await enterText('Message', TEXT);
    await app.services.firebase.auth.signOut();
    await terminateApp(app);

    await openChat(scenario.labOwner, labCase, app.device);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    setIsConnected(false);
    await sendText(TEXT);
    await updateDocument(`cases/${labCase.id}`, {status: 'cancelled', closedAt: new Date(Date.now() - 31 * DAY_MS)});
    setIsConnected(true);
    await screen.findByLabelText('Not sent');
  });

  it('keeps its text beside the reason', () => {
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
    expect(screen.getByText('This chat did not accept the message.')).toBeOnTheScreen();
  });

  it('is delivered by Retry once the cause is gone', async () => {
    await updateDocument(`cases/${labCase.id}`, {closedAt: new Date()});

    await pressButton('Retry');
    await screen.findByLabelText('Delivered');

    expect(await readMessages(labCase)).toMatchObject([{text: TEXT}]);
  });

  it('is removed by Delete after a confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete message');

    await waitFor(() => expect(screen.queryByText(TEXT)).not.toBeOnTheScreen());
  });
});

describe('a photo message', () => {
  it('carries the text as the first photo’s caption', async () => {
    await attachPhotos(2);

    await sendText('A2, in daylight.');
    await waitFor(() => expect(screen.queryAllByLabelText('Delivered').length).toBe(2));

    expect((await readMessages(labCase)).sort((first, second) => first.sentAt - second.sentAt)).toMatchObject([
      {text: 'A2, in daylight.', photoWidth: 2048, photoHeight: 1536},
      {text: null, photoWidth: 2048, photoHeight: 1536},
    ]);
  });

  it('opens in the viewer with the thread’s other photos', async () => {
    await attachPhotos(2);
    await pressButton('Send');
    await waitFor(() => expect(screen.queryAllByLabelText('Photo').length).toBe(2));

    fireEvent.press(screen.getAllByLabelText('Photo')[0]);

    expect(await screen.findByText(/^\d of 2$/)).toBeOnTheScreen();
  });

  it('says that its upload failed', async () => {
    app.device.modes.media = 'failing';
    await attachPhotos(1);

    await pressButton('Send');

    expect(await screen.findByText('The photo could not be transferred.')).toBeOnTheScreen();
  });

  it('stays in the composer when the device’s storage is full', async () => {
    await attachPhotos(1);
    await screen.findByLabelText('Remove photo 1');
    await enterText('Message', TEXT);
    jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Send');
    await screen.findByText(/^This device is out of space/);

    expect(screen.getByLabelText('Remove photo 1')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
  });

  it('can still be sent after a restart', async () => {
    await attachPhotos(1);
    await screen.findByLabelText('Remove photo 1');
    await restartInChat();

    await pressButton('Send');

    await screen.findByLabelText('Delivered');
    expect(await readMessages(labCase)).toMatchObject([{photoWidth: 2048}]);
  });

  it('leaves the composer when its photo is removed', async () => {
    await attachPhotos(1);

    await pressButton('Remove photo 1');

    await waitFor(() => expect(screen.queryByLabelText('Remove photo 1')).not.toBeOnTheScreen());
  });

  it('explains a denied camera', async () => {
    denyCamera();
    await pressButton('Attach a photo');

    await pressButton('Camera');

    expect(await screen.findByText('Camera access is off')).toBeVisible();
  });
});
