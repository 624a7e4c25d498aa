import {useIsOnline} from '../services/ConnectivityProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {getErrorMessage} from '../strings/messages';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';
import {joinDetails} from '../utilities/joinDetails';

/** Loads a section's next page on request. Loading on scroll would make the sections below it unreachable. */
export function ShowMoreButton({sectionTitle, pagedQuery}) {
  const strings = useStrings();
  const isOnline = useIsOnline();
  if (pagedQuery.error) {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        message={getErrorMessage(strings, pagedQuery.error)}
        action={{label: strings.common.retry, onPress: () => pagedQuery.retry()}}
      />
    );
  }
  return (
    <Button
      label={strings.cases.showMore}
      aria-label={joinDetails(strings.cases.showMore, sectionTitle)}
      icon="chevron-down"
      variant="text"
      disabled={!isOnline}
      isBusy={isOnline && pagedQuery.isLoadingMore}
      onPress={() => pagedQuery.loadMore()}
    />
  );
}
