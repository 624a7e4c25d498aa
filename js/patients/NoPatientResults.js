import {useStrings} from '../strings/LocalizationProvider';
import {NoSearchResults} from '../ui/search/NoSearchResults';

export function NoPatientResults({searchText, search}) {
  const strings = useStrings();
  return <NoSearchResults searchText={searchText} search={search} texts={strings.patients.noResults} />;
}
