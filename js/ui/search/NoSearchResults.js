import {useIsOnline} from '../../services/ConnectivityProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {EmptyState} from '../EmptyState';
import {QueryState} from '../QueryState';
import {ListSkeleton} from '../Skeleton';

/**
 * The state of a search (from usePrefixSearch) without a match. It says "No results" only once every page has been
 * searched. texts is {offline: {title, message}, incomplete: {title, message}, searchMore}.
 */
export function NoSearchResults({searchText, search: {isPending, pagedQuery}, texts}) {
  const strings = useStrings();
  const isOnline = useIsOnline();
  const {error, retry, hasMore, isLoadingMore, loadMore} = pagedQuery;

  if (!isOnline) {
    return <EmptyState icon="cloud-off-outline" tone="neutral" {...texts.offline} />;
  }
  if (isPending) {
    return <ListSkeleton rowCount={2} />;
  }
  if (error) {
    return <QueryState query={{error, retry}} />;
  }
  if (hasMore || isLoadingMore) {
    const action = {label: texts.searchMore, isBusy: isLoadingMore, onPress: () => loadMore()};
    return <EmptyState icon="history" tone="neutral" {...texts.incomplete} action={action} />;
  }
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={strings.common.noResultsTitle}
      message={strings.common.noResultsMessage(searchText.trim())}
    />
  );
}
