import {useMemo} from 'react';
import {useAccount} from '../../account/AccountProvider';
import {getActiveServiceItemsQuery} from '../../catalogue/catalogueQueries';
import {useConnectedLabs} from '../../labs/useConnectedLabs';
import {usePatient} from '../../patients/usePatient';
import {useLiveQuery} from '../../services/queries/useLiveQuery';
import {useToday} from '../../utilities/useClockValue';

export function useCatalogue(labId) {
  return useLiveQuery(labId && getActiveServiceItemsQuery(labId));
}

/**
 * Returns what a prescription is priced and validated against: {patient, lab, serviceItems, today}.
 * A document is undefined while it is unknown, and null when it is not available.
 */
export function useReferences({patientId, labId}) {
  const today = useToday(useAccount().timeZone);
  const patient = usePatient(patientId).data;
  const labs = useConnectedLabs().data;
  const lab = labs && (labs.find(({id}) => id === labId) ?? null);
  const serviceItems = useCatalogue(labId).data;
  return useMemo(() => ({patient, lab, serviceItems, today}), [patient, lab, serviceItems, today]);
}
