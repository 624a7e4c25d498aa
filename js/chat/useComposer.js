import {useEffect, useState} from 'react';
import {createStore, useStore} from 'zustand';
import {buildOptionalTextSchema} from '../../functions/domain/fields';
import {MAX_MESSAGE_LENGTH} from '../../functions/domain/limits';
import {useAccount} from '../account/AccountProvider';
import {useOutbox} from '../outbox/OutboxProvider';
import {deleteProcessedPhoto} from '../photos/processPhoto';
import {usePhotoImport} from '../photos/usePhotoImport';
import {useAction} from '../ui/useAction';
import {useUnsentText} from './useUnsentText';

const textSchema = buildOptionalTextSchema(MAX_MESSAGE_LENGTH);

/** Holds the processed photos of the next message, and deletes their temporary files when they are dropped. */
function useAttachedPhotos() {
  // A store, because an import reads the count before React has rendered the previous photo.
  const [store] = useState(() => createStore(() => ({photos: []})));
  const photoImport = usePhotoImport({
    getPhotoCount: () => store.getState().photos.length,
    onProcessed: photo => store.setState(({photos}) => ({photos: [...photos, photo]})),
  });

  useEffect(() => () => store.getState().photos.forEach(deleteProcessedPhoto), [store]);

  function removePhoto(removedPhoto) {
    store.setState(({photos}) => ({photos: photos.filter(photo => photo !== removedPhoto)}));
    deleteProcessedPhoto(removedPhoto);
  }

  return {photos: useStore(store).photos, photoImport, removePhoto};
}

/** A composer's state. submitMessage queues one message per photo, with the text as the first one's caption. */
export function useComposer(caseId, onSent) {
  const {isReadOnly} = useAccount();
  const {sendMessage} = useOutbox();
  const [text, setText] = useUnsentText(caseId);
  const {photos, photoImport, removePhoto} = useAttachedPhotos();
  const {data: trimmedText, error} = textSchema.safeParse(text);
  const canSend = !isReadOnly && !error && !photoImport.isProcessing && (trimmedText !== '' || photos.length > 0);

  async function queueMessage(messageText, photo) {
    await sendMessage({caseId, text: messageText, photo});
    // Keeps whatever was typed while the message was being stored.
    setText(currentText =>
      currentText?.startsWith(messageText) ? currentText.slice(messageText.length) : currentText,
    );
    if (photo) {
      removePhoto(photo);
    }
  }

  async function queueMessages() {
    await queueMessage(text, photos[0]);
    for (const photo of photos.slice(1)) {
      await queueMessage('', photo);
    }
    photoImport.queue.getState().clearErrors();
  }

  const sendAction = useAction(queueMessages, {requiresNetwork: false, onSuccess: onSent});

  return {
    text,
    setText,
    validationCode: error?.issues[0].message,
    photos,
    photoImport,
    removePhoto,
    canSend,
    submitMessage: () => canSend && sendAction.run(),
  };
}
