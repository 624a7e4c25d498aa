import {useMemo} from 'react';
import {useAccount} from '../../account/AccountProvider';
import {useOpenCases} from '../../cases/useOpenCases';
import {useMergedCases} from '../../outbox/useMergedDocuments';
import {usePagedQuery} from '../../services/queries/usePagedQuery';
import {getPatientCasesQuery} from '../patientQueries';

/**
 * Lists patient's cases, newest first, with drafts and queued sends. Until the server answers, it lists the cached
 * open cases, and isPartial says that closed ones may be missing.
 */
export function usePatientCases(patient) {
  const pagedQuery = usePagedQuery(getPatientCasesQuery(useAccount(), patient.id));
  const pagedCases = useMergedCases(pagedQuery.data);
  const {data: openCases} = useOpenCases();
  const isLoaded = pagedQuery.data !== undefined;
  const knownCases = isLoaded ? pagedCases : openCases;
  const cases = useMemo(
    () =>
      (knownCases ?? [])
        .filter(labCase => labCase.patientId === patient.id)
        .sort((first, second) => second.createdAt - first.createdAt),
    [knownCases, patient.id],
  );
  const areOpenCasesComplete = openCases !== undefined && !patient.hasCases;
  return {cases, pagedQuery, isPartial: !isLoaded && !areOpenCasesComplete};
}
