import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {useShowToast} from '../ui/toast/ToastProvider';
import {useAction} from '../ui/useAction';
import {restoreSubscription} from './subscriptionActions';

export function RestoreButton(buttonProps) {
  const texts = useStrings().subscription;
  const showToast = useShowToast();
  const restoreAction = useAction(restoreSubscription, {
    onSuccess: ({active}) => showToast(active ? texts.restored : texts.nothingToRestore),
  });
  return (
    <Button
      label={texts.restore}
      isBusy={restoreAction.isPending}
      onPress={() => restoreAction.run()}
      {...buttonProps}
    />
  );
}
