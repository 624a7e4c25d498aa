import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../account/AccountProvider';
import {CaseList} from '../cases/CaseList';
import {sortByUrgency} from '../cases/dueDates';
import {usePagedQuery} from '../services/queries/usePagedQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {QueryState} from '../ui/QueryState';
import {openTab} from '../ui/screen/openTab';
import {getAssignedClosedCasesQuery} from './employeeQueries';

/** Lists the cases of employee (from useEmployees) under header: open ones by urgency, then closed ones in pages. */
export function EmployeeCases({employee: {id, openCases}, header}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const closedQuery = usePagedQuery(getAssignedClosedCasesQuery(useAccount(), id));
  // The two listeners report a closing case separately, so it can be in both results for one render.
  const closedCases = (closedQuery.data ?? []).filter(
    closedCase => !openCases.some(openCase => openCase.id === closedCase.id),
  );
  const sections = [
    {id: 'open', title: strings.employees.openCases, count: openCases.length, cases: sortByUrgency(openCases)},
    {id: 'closed', title: strings.employees.closedCases, cases: closedCases, pagedQuery: closedQuery},
  ];
  const inboxAction = {
    label: strings.employees.openInbox,
    variant: 'tonal',
    onPress: () => openTab(navigation, 'Home'),
  };
  const emptyList = (
    <QueryState query={closedQuery}>
      {() => <EmptyState icon="inbox-arrow-down-outline" {...strings.employees.noCases} action={inboxAction} />}
    </QueryState>
  );
  return <CaseList sections={sections} header={header} ListEmptyComponent={emptyList} />;
}
