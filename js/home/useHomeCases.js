import {useOpenCases} from '../cases/useOpenCases';
import {combineQueries} from '../services/queries/combineQueries';
import {useClosedSection} from './useClosedSection';

/** Returns a query result whose data is {openCases, closedSections, hasCases}. */
export function useHomeCases() {
  const openCasesQuery = useOpenCases();
  const completedSection = useClosedSection('completed');
  const cancelledSection = useClosedSection('cancelled');
  const {data, error, retry} = combineQueries({
    open: openCasesQuery,
    completed: completedSection.pagedQuery,
    cancelled: cancelledSection.pagedQuery,
  });

  const closedSections = [completedSection, cancelledSection];
  const closedCaseIds = new Set(closedSections.flatMap(section => section.cases.map(({id}) => id)));
  // After a restart, the stored open cases can include one that a faster listener already reports as closed.
  const openCases = openCasesQuery.data?.filter(({id}) => !closedCaseIds.has(id));
  const hasCases = openCases?.length > 0 || closedCaseIds.size > 0;
  // Cases show without waiting for the closed ones, but "No cases yet" needs every result.
  const isKnown = hasCases ? openCases !== undefined : data !== undefined;
  return {data: isKnown ? {openCases, closedSections, hasCases} : undefined, error, retry};
}
