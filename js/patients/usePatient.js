import {useAccount} from '../account/AccountProvider';
import {useMergedPatient} from '../outbox/useMergedDocuments';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {getPatientQuery, getRecentPatientsQuery} from './patientQueries';

/** Listens to one patient, merged with the outbox. A recent patient is known at once, offline too. */
export function usePatient(patientId) {
  const {data: recentPatients} = useLiveQuery(getRecentPatientsQuery(useAccount().orgId));
  const query = useLiveQuery(patientId ? getPatientQuery(patientId) : null);
  const serverPatient = query.data === undefined ? recentPatients?.find(({id}) => id === patientId) : query.data;
  return {...query, data: useMergedPatient(patientId, serverPatient)};
}
