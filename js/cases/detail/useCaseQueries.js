import {useAccount} from '../../account/AccountProvider';
import {getOrganizationQuery} from '../../account/accountQueries';
import {useLiveQuery} from '../../services/queries/useLiveQuery';
import {getStatusEventsQuery} from '../caseQueries';
import {getAmendmentsQuery, getCasePriceQuery, getLinesQuery, getPhotosQuery} from './caseDetailQueries';

/** Listens to the documents that belong to a sent case, and returns the queries by name. An employee has no price. */
export function useCaseQueries({id: caseId, practiceId, labId}) {
  const canReadPrice = useAccount().role !== 'employee';
  const price = useLiveQuery(canReadPrice ? getCasePriceQuery(caseId) : null);
  return {
    lines: useLiveQuery(getLinesQuery(caseId)),
    photos: useLiveQuery(getPhotosQuery(caseId)),
    statusEvents: useLiveQuery(getStatusEventsQuery(caseId)),
    amendments: useLiveQuery(getAmendmentsQuery(caseId)),
    practice: useLiveQuery(getOrganizationQuery(practiceId)),
    lab: useLiveQuery(getOrganizationQuery(labId)),
    ...(canReadPrice && {price}),
  };
}
