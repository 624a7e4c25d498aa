import {memo} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useGetLabToday} from '../cases/useGetLabToday';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {Notice} from '../ui/Notice';
import {NoSearchResults} from '../ui/search/NoSearchResults';
import {InboxFilterHeader} from './filters/InboxFilterHeader';
import {applyFilters, hasFilters, NO_FILTERS} from './filters/inboxFilters';
import {HomeCaseList} from './HomeCaseList';
import {buildOpenSections} from './openSections';
import {useCaseSearch} from './search/useCaseSearch';

/** Lists a search's matches, or else the cases that pass filters. Both are one list, so that rows stay mounted. */
export const HomeCases = memo(function HomeCases({openCases, closedSections, searchText, filters, onChangeFilters}) {
  const strings = useStrings();
  const isOnline = useIsOnline();
  const {side} = useAccount();
  const getLabToday = useGetLabToday();
  const closedCases = closedSections.flatMap(section => section.cases);
  const search = useCaseSearch(searchText, openCases, closedCases);

  if (search) {
    const offlineNotice = (
      <Notice tone="neutral" icon="information-outline" message={strings.home.noSearchResults.offline.message} />
    );
    return (
      <HomeCaseList
        scrollResetKey={searchText}
        header={search.hasMatches && !isOnline && offlineNotice}
        sections={search.hasMatches ? search.sections : []}
        pagedQuery={{isLoadingMore: search.hasMatches && search.isPending}}
        ListEmptyComponent={
          <NoSearchResults searchText={searchText} search={search} texts={strings.home.noSearchResults} />
        }
      />
    );
  }

  const openSections = buildOpenSections(applyFilters(openCases, filters, getLabToday), side, strings);
  const showAllAction = {label: strings.home.showAll, variant: 'tonal', onPress: () => onChangeFilters(NO_FILTERS)};
  return (
    <HomeCaseList
      scrollResetKey={filters}
      header={
        side === 'lab' && <InboxFilterHeader openCases={openCases} filters={filters} onChange={onChangeFilters} />
      }
      sections={hasFilters(filters) ? openSections : [...openSections, ...closedSections]}
      ListEmptyComponent={
        <EmptyState icon="filter-check-outline" {...strings.home.noFilteredCases} action={showAllAction} />
      }
    />
  );
});
