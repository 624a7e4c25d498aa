import {useMemo} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useGetLabToday} from '../cases/useGetLabToday';
import {useOpenCases} from '../cases/useOpenCases';
import {formatWorkload} from '../cases/workload';
import {combineQueries} from '../services/queries/combineQueries';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {compareText} from '../utilities/compareText';
import {getEmployeesQuery} from './employeeQueries';

/** Listens to the lab's employees, sorted by name. Each has its assigned openCases, and their summary as workload. */
export function useEmployees() {
  const strings = useStrings();
  const getLabToday = useGetLabToday();
  const {orgId} = useAccount();
  const query = combineQueries({users: useLiveQuery(getEmployeesQuery(orgId)), labCases: useOpenCases()});
  const {users, labCases} = query.data ?? {};
  const employees = useMemo(
    () =>
      users
        ?.map(user => {
          const openCases = labCases.filter(labCase => labCase.assigneeId === user.id);
          return {...user, openCases, workload: formatWorkload(openCases, getLabToday, strings)};
        })
        .sort((first, second) => compareText(first.displayName, second.displayName)),
    [users, labCases, getLabToday, strings],
  );
  return {...query, data: employees};
}
