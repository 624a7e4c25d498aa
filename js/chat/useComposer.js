import {buildOptionalTextSchema} from '../../functions/domain/fields';
import {MAX_MESSAGE_LENGTH} from '../../functions/domain/limits';
import {useAccount} from '../account/AccountProvider';
import {useOutbox} from '../outbox/OutboxProvider';
import {useAttachments} from '../outbox/useQueuedWork';
import {usePhotoImport} from '../photos/usePhotoImport';
import {useAction} from '../ui/useAction';
import {useUnsentText} from './useUnsentText';

const textSchema = buildOptionalTextSchema(MAX_MESSAGE_LENGTH);

/** A composer's state. submitMessage queues one message per photo, with the text as the first one's caption. */
export function useComposer(caseId, onSent) {
  const {isReadOnly} = useAccount();
  const {attachPhoto, countAttachments, detachPhoto, sendMessage} = useOutbox();
  const [text, setText] = useUnsentText(caseId);
  const attachments = useAttachments(caseId);
  const photoImport = usePhotoImport({
    getPhotoCount: () => countAttachments(caseId),
    onProcessed: photo => attachPhoto(caseId, photo),
  });
  const detachAction = useAction((services, attachment) => detachPhoto(attachment), {requiresNetwork: false});
  const {data: trimmedText, error} = textSchema.safeParse(text);
  const canSend = !isReadOnly && !error && !photoImport.isProcessing && (trimmedText !== '' || attachments.length > 0);

  async function queueMessage(messageText, attachment) {
    await sendMessage({caseId, text: messageText, attachment});
    // Keeps whatever was typed while the message was being stored.
    setText(currentText =>
      currentText?.startsWith(messageText) ? currentText.slice(messageText.length) : currentText,
    );
  }

  async function queueMessages() {
    await queueMessage(text, attachments[0]);
    for (const attachment of attachments.slice(1)) {
      await queueMessage('', attachment);
    }
    photoImport.queue.getState().clearErrors();
  }

  const sendAction = useAction(queueMessages, {requiresNetwork: false, onSuccess: onSent});

  return {
    text,
    setText,
    validationCode: error?.issues[0].message,
    attachments,
    photoImport,
    removeAttachment: detachAction.run,
    canSend,
    submitMessage: () => canSend && sendAction.run(),
  };
}
