import {useAccount} from '../account/AccountProvider';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {getReportConfigQuery} from './reportQueries';

/** Reports whether the member has a Reports page, or returns undefined while an employee's access is unknown. */
export function useCanViewReports() {
  const {role, orgId} = useAccount();
  const {data: reportConfig, error} = useLiveQuery(role === 'employee' ? getReportConfigQuery(orgId) : null);
  if (role !== 'employee' || error) {
    return role === 'technician';
  }
  return reportConfig && reportConfig.employeeVisible && reportConfig.sections.length > 0;
}
