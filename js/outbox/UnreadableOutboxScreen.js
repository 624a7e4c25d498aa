import {useState} from 'react';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {EmptyState} from '../ui/EmptyState';
import {Screen} from '../ui/screen/Screen';
import {useAction} from '../ui/useAction';

export function UnreadableOutboxScreen({onRetry, archiveQueue}) {
  const strings = useStrings();
  const {title, message, skip, confirm, confirmTitle, confirmMessage} = strings.outbox.unreadable;
  const [isConfirming, setIsConfirming] = useState(false);
  const archiveAction = useAction(archiveQueue, {onSuccess: onRetry, requiresNetwork: false});

  return (
    <Screen footer={<Button label={skip} variant="dangerText" onPress={() => setIsConfirming(true)} />}>
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={title}
        message={message}
        action={{label: strings.common.retry, icon: 'refresh', onPress: onRetry}}
      />
      {isConfirming && (
        <ConfirmSheet
          title={confirmTitle}
          message={confirmMessage}
          confirmLabel={confirm}
          isBusy={archiveAction.isPending}
          onConfirm={archiveAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
