import {useIsOnline} from '../../services/ConnectivityProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {getErrorMessage} from '../../strings/messages';
import {Notice} from '../../ui/Notice';
import {CardSkeleton} from '../../ui/Skeleton';

/** The loading, offline or error state of the documents that a cached case lacks. */
export function IncompleteCaseState({query}) {
  const strings = useStrings();
  const isOnline = useIsOnline();
  if (query.data) {
    return null;
  }
  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title={strings.common.offlineTitle}
        message={strings.caseDetail.unavailableOffline}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title={strings.caseDetail.partlyLoaded}
        message={getErrorMessage(strings, query.error)}
        action={{label: strings.common.retry, onPress: () => query.retry()}}
      />
    );
  }
  return <CardSkeleton height={140} />;
}
