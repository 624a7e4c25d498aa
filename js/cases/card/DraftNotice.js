import {useAccount} from '../../account/AccountProvider';
import {useOutbox} from '../../outbox/OutboxProvider';
import {useIsOnline} from '../../services/ConnectivityProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {getErrorMessage, getValidationMessage} from '../../strings/messages';
import {Notice} from '../../ui/Notice';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {useAction} from '../../ui/useAction';

function getRefusalMessage(strings, sync) {
  const validationCodes = [...new Set(Object.values(sync.fieldErrors ?? {}))];
  return validationCodes.map(code => getValidationMessage(strings, code)).join(' ') || getErrorMessage(strings, sync);
}

function QueuedSendNotice({draft}) {
  const strings = useStrings();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const {isReadOnly} = useAccount();
  const withdrawAction = useAction(() => outbox.withdrawSend(draft.id), {
    requiresNetwork: false,
    onSuccess: isWithdrawn => !isWithdrawn && showToast(strings.cases.alreadySending),
  });
  const connectionMessage = isOnline ? strings.cases.sending : strings.cases.willSendWhenOnline;
  return (
    <Notice
      tone="neutral"
      message={isReadOnly ? strings.cases.willSendAfterRenewal : connectionMessage}
      action={draft.sync.canWithdraw && {label: strings.cases.backToDraft, onPress: () => withdrawAction.run()}}
    />
  );
}

/** Explains a draft that is waiting to be sent, was refused by the server, or was recovered from a sent case. */
export function DraftNotice({draft}) {
  const strings = useStrings();
  switch (draft.sync.state) {
    case 'refused':
      return (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={strings.cases.notSent}
          message={getRefusalMessage(strings, draft.sync)}
        />
      );
    case 'recovered':
      return <Notice tone="warning" icon="backup-restore" message={strings.outbox.recovered} />;
    default:
      return <QueuedSendNotice draft={draft} />;
  }
}
