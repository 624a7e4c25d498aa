import {useMemo, useState} from 'react';
import {useCase} from '../cases/useCase';
import {useConnectedLabs} from '../labs/useConnectedLabs';
import {createEmptyDraft} from '../outbox/drafts';
import {usePatient} from '../patients/usePatient';
import {combineQueries} from '../services/queries/combineQueries';
import {useLastDefined} from '../utilities/useLastDefined';

function prefillDraft(emptyDraft, lastLab, patient) {
  return {
    ...emptyDraft,
    ...(lastLab && {labId: lastLab.id, labName: lastLab.name}),
    ...(patient && !patient.deletedAt && {patientId: patient.id, patientName: patient.fullName}),
  };
}

function useNewDraft({caseId, patientId = null}) {
  const [emptyDraft] = useState(() => createEmptyDraft(caseId));
  const labsQuery = useConnectedLabs();
  const patientQuery = usePatient(patientId);
  const query = combineQueries({labs: labsQuery, ...(patientId && {patient: patientQuery})});
  const {labs, patient} = query.data ?? {};
  const draft = useMemo(() => labs && prefillDraft(emptyDraft, labs[0], patient), [emptyDraft, labs, patient]);
  return {...query, data: useLastDefined(draft)};
}

/** Returns a query for the case of route. When no such case isStored, its data is a new draft for the last lab. */
export function useDraft(route) {
  const caseQuery = useCase(route.params.caseId);
  const newDraftQuery = useNewDraft(route.params);
  const lastStoredCase = useLastDefined(caseQuery.data);
  // A listener that fails in the middle of the form must not close it or drop its photos.
  const storedCase = caseQuery.data === undefined ? lastStoredCase : caseQuery.data;
  // The app navigates only to cached cases and new ids, so only a link's unknown id has to wait for the server.
  const isNew = storedCase === null || (storedCase === undefined && !route.path);
  return isNew ? {...newDraftQuery, isStored: false} : {...caseQuery, data: storedCase, isStored: true};
}
