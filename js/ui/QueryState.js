import {useIsOnline} from '../services/ConnectivityProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {getErrorMessage} from '../strings/messages';
import {EmptyState} from './EmptyState';
import {ListSkeleton} from './Skeleton';

/** Renders children(query.data) once the data is known, and otherwise the loading, offline or error state. */
export function QueryState({query, skeleton = <ListSkeleton />, children}) {
  const strings = useStrings();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={strings.common.offlineTitle}
        message={strings.common.offlineMessage}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={strings.common.loadFailedTitle}
        message={getErrorMessage(strings, query.error)}
        action={{label: strings.common.retry, icon: 'refresh', onPress: () => query.retry()}}
      />
    );
  }
  return skeleton;
}
