import {useOutbox} from '../outbox/OutboxProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {useAction} from '../ui/useAction';

export function DeleteMessageSheet({messageId, onClose}) {
  const strings = useStrings();
  const {deleteMessage} = useOutbox();
  const deleteAction = useAction(() => deleteMessage(messageId), {requiresNetwork: false, onSuccess: onClose});
  return (
    <ConfirmSheet
      title={strings.chat.deleteTitle}
      message={strings.chat.deleteMessage}
      confirmLabel={strings.chat.confirmDelete}
      isBusy={deleteAction.isPending}
      onConfirm={deleteAction.run}
      onClose={onClose}
    />
  );
}
