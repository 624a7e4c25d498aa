import {useAccount} from '../account/AccountProvider';
import {getActiveServiceItemsQuery} from '../catalogue/catalogueQueries';
import {useConnectedLabs} from '../labs/useConnectedLabs';
import {getRecentPatientsQuery} from '../patients/patientQueries';
import {useLiveQueries} from '../services/queries/useLiveQuery';
import {getTemplatesQuery} from './templates/templateQueries';

const MAX_PREFETCHED_LAB_COUNT = 5;

/** Keeps all that the form reads in the persisted cache, so that a prescription can be written after an offline start. */
export function PrescriptionPrefetch() {
  const {userId, orgId} = useAccount();
  const recentLabs = useConnectedLabs().data?.slice(0, MAX_PREFETCHED_LAB_COUNT) ?? [];
  useLiveQueries([
    getRecentPatientsQuery(orgId),
    ...recentLabs.flatMap(lab => [getActiveServiceItemsQuery(lab.id), getTemplatesQuery(userId, lab.id)]),
  ]);
  return null;
}
