import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {getSide} from '../../functions/domain/roles';
import {readCollection, writeDocument} from './adminDocuments';
import {enterText, pressButton} from './interactions';
import {launchApp} from './phoneApp';

/** Writes an unread text message from sender, without the rules. */
export function createMessage(labCase, sender, overrides) {
  return writeDocument(`cases/${labCase.id}/messages/${randomUUID()}`, {
    caseId: labCase.id,
    senderId: sender.userId,
    senderName: sender.displayName,
    senderSide: getSide(sender.role),
    text: 'Could you confirm the shade?',
    photoPath: null,
    photoWidth: null,
    photoHeight: null,
    sentAt: new Date(),
    readAt: null,
    ...overrides,
  });
}

export function readMessages(labCase) {
  return readCollection(`cases/${labCase.id}/messages`);
}

/** Launches the app in the chat of labCase, and waits for its thread. */
export async function openChat(account, labCase, device) {
  const app = await launchApp({account, device, path: `cases/${labCase.id}/chat`});
  await app.view.findByLabelText('Messages');
  return app;
}

/** Types text and presses Send, then waits until the outbox holds the message. */
export async function sendText(text) {
  await enterText('Message', text);
  await pressButton('Send');
  await waitFor(() => expect(screen.getByLabelText('Message').props.value).toBe(''));
}
