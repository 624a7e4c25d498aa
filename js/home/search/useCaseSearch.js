import {useAccount} from '../../account/AccountProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {usePrefixSearch} from '../../ui/search/usePrefixSearch';
import {removeDuplicateDocuments} from '../../utilities/removeDuplicateDocuments';
import {getClosedCaseSearchQuery} from '../homeQueries';
import {buildOpenSections} from '../openSections';
import {filterBySearch, selectSearchPrefix} from './caseSearch';

/**
 * Searches the loaded cases at once, and the rest of the history on the server. Returns null when searchText has no
 * word, and otherwise {sections, hasMatches, isPending, pagedQuery}.
 */
export function useCaseSearch(searchText, openCases, closedCases) {
  const account = useAccount();
  const strings = useStrings();
  const prefix = selectSearchPrefix(searchText, [...openCases, ...closedCases]);
  const {candidates, isPending, pagedQuery} = usePrefixSearch(prefix, queriedPrefix =>
    getClosedCaseSearchQuery(account, queriedPrefix),
  );
  if (prefix === null) {
    return null;
  }

  const openMatches = filterBySearch(openCases, searchText, account.side);
  const closedMatches = filterBySearch(
    removeDuplicateDocuments([...closedCases, ...candidates]),
    searchText,
    account.side,
  );
  const closedSection = {
    id: 'closed',
    title: strings.home.sections.closed,
    cases: closedMatches.sort((first, second) => second.updatedAt - first.updatedAt),
    pagedQuery: isPending ? null : pagedQuery,
  };
  return {
    sections: [...buildOpenSections(openMatches, account.side, strings), closedSection],
    hasMatches: openMatches.length + closedMatches.length > 0,
    isPending,
    pagedQuery,
  };
}
