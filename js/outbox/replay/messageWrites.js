import {fetchDocument, SERVER_TIMESTAMP, setDocument} from '../../services/documents';
import {buildMessageFields} from '../buildMessageFields';

export async function sendMessage(session, {documentId, message}) {
  const path = `cases/${message.caseId}/messages/${documentId}`;
  const writeAs = user => setDocument(session.getFirebase(), path, buildMessageFields(user, message, SERVER_TIMESTAMP));
  try {
    await writeAs(session.getUser());
  } catch (error) {
    if (error.errorCode !== 'permission-denied') {
      throw error;
    }
    // The rules deny the replay of a delivered message, and a senderName that has changed on another device.
    if (!(await fetchDocument(session.getFirebase(), path))) {
      await writeAs(await fetchDocument(session.getFirebase(), `users/${session.getUser().id}`));
    }
  }
  return {};
}
