import {useEffect, useEffectEvent, useState} from 'react';
import {useOutbox} from '../../outbox/OutboxProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {getErrorMessage} from '../../strings/messages';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {subscribeToAppState} from '../../utilities/appStateEvents';
import {createDraftWriter} from './draftWriter';

const AUTOSAVE_DELAY_MS = 800;

/** Saves form shortly after each edit, when the app leaves the foreground, and on unmount. Returns its draft writer. */
export function useDraftAutosave(form, draft) {
  const outbox = useOutbox();
  const strings = useStrings();
  const showToast = useShowToast();
  const [draftWriter] = useState(() => createDraftWriter(form, outbox, draft));

  const saveChanges = useEffectEvent(() => {
    draftWriter.saveChanges().catch(error => showToast(getErrorMessage(strings, error)));
  });

  useEffect(() => draftWriter.receiveDraft(draft), [draftWriter, draft]);

  useEffect(() => {
    let timeoutId = null;

    function flushChanges() {
      clearTimeout(timeoutId);
      timeoutId = null;
      saveChanges();
    }

    // A running timeout is not restarted, so continuous typing is saved too.
    function scheduleSave() {
      timeoutId ??= setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    }

    const unsubscribeFromForm = form.subscribe({formState: {values: true}, callback: scheduleSave});
    const unsubscribeFromAppState = subscribeToAppState(flushChanges);
    return () => {
      unsubscribeFromForm();
      unsubscribeFromAppState();
      flushChanges();
    };
  }, [form]);

  return draftWriter;
}
