import {useMemo} from 'react';
import {buildMessageFields} from './buildMessageFields';
import {useOutboxContext, useOutboxState} from './OutboxProvider';
import {buildSync} from './overlay';
import {getAttachments} from './state/attachments';
import {hasEntry} from './state/entries';
import {findUpload, getRefusedPhotoEntries} from './state/uploads';
import {isUploadFailure, isUploadRefusal} from './uploads/uploadErrors';

/** Returns the queued entries, then those that wait for an upload. */
function getUnsentEntries(queue) {
  return [...queue.entries, ...queue.uploads.map(upload => upload.entry).filter(entry => !hasEntry(queue, entry))];
}

function getMessageRefusal({refusal, message}, uploadErrors) {
  const uploadError = uploadErrors[message.photoPath];
  return isUploadRefusal(uploadError) ? uploadError : refusal;
}

/** Returns the unconfirmed messages of caseId, oldest first. A listener may already list one of them. */
export function useQueuedMessages(caseId) {
  const {user} = useOutboxContext();
  const entries = useOutboxState(({queue}) =>
    getUnsentEntries(queue).filter(({message}) => message?.caseId === caseId),
  );
  const refusals = useOutboxState(({uploadErrors}) => entries.map(entry => getMessageRefusal(entry, uploadErrors)));
  return useMemo(
    () =>
      entries
        .map(({documentId, message, queuedAt}, index) => ({
          ...buildMessageFields(user, message, queuedAt),
          id: documentId,
          sync: refusals[index] ? buildSync('refused', refusals[index]) : buildSync('queued'),
        }))
        .sort((first, second) => first.sentAt - second.sentAt),
    [user, entries, refusals],
  );
}

export function useAttachments(caseId) {
  return useOutboxState(({queue}) => getAttachments(queue, caseId));
}

/** Returns {state: 'pending' | 'failed', errorCode} while this device holds the photo at storagePath, or null. */
export function useUpload(storagePath) {
  return useOutboxState(({queue, uploadErrors}) => {
    const refusedEntry = getRefusedPhotoEntries(queue).find(({photo}) => photo.storagePath === storagePath);
    const error = refusedEntry?.refusal ?? uploadErrors[storagePath];
    const state = isUploadFailure(error) ? 'failed' : 'pending';
    return findUpload(queue, storagePath) ? {state, errorCode: error?.errorCode ?? null} : null;
  });
}

/** Counts the patients, cases and messages with unsent work. A refused message may be in a thread that is gone. */
export function useUnsentCount() {
  return useOutboxState(({queue, uploadErrors}) => {
    const entries = getUnsentEntries(queue).filter(entry => !(entry.message && getMessageRefusal(entry, uploadErrors)));
    return new Set(entries.map(entry => entry.documentId)).size;
  });
}
