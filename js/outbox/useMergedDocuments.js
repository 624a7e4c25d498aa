import {replaceEqualDeep} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {useOutboxContext, useOutboxState} from './OutboxProvider';
import {applyChangedRows, CASE_OVERLAY, findReflectedEntries, mergeChangedRows, PATIENT_OVERLAY} from './overlay';
import {releaseConfirmedEntries} from './state/confirmedEntries';

/** Returns the merged rows by id. A row keeps its identity until its content changes. */
function useChangedRows(overlay, getServerRow, isIncluded) {
  const {store} = useOutboxContext();
  const entries = useOutboxState(({confirmedEntries, queue}) =>
    [...confirmedEntries, ...queue.entries].filter(
      entry => overlay.entryTypes.includes(entry.type) && isIncluded(entry),
    ),
  );
  const notices = useOutboxState(({queue}) => queue.notices.filter(isIncluded));
  const previousRowsRef = useRef();
  const rowsById = useMemo(
    () => replaceEqualDeep(previousRowsRef.current, mergeChangedRows(overlay, getServerRow, entries, notices)),
    [overlay, getServerRow, entries, notices],
  );

  useEffect(() => {
    previousRowsRef.current = rowsById;
  }, [rowsById]);
  useEffect(
    () => releaseConfirmedEntries(store, findReflectedEntries(overlay, getServerRow, entries)),
    [store, overlay, getServerRow, entries],
  );

  return rowsById;
}

function useMergedRows(overlay, serverRows) {
  const getServerRow = useCallback(id => serverRows && (serverRows.find(row => row.id === id) ?? null), [serverRows]);
  const changedRowsById = useChangedRows(overlay, getServerRow, () => true);
  return useMemo(() => applyChangedRows(serverRows, changedRowsById), [serverRows, changedRowsById]);
}

function useMergedRow(overlay, id, serverRow) {
  const getServerRow = useCallback(() => serverRow, [serverRow]);
  const changedRowsById = useChangedRows(overlay, getServerRow, ({documentId}) => documentId === id);
  return Object.hasOwn(changedRowsById, id) ? changedRowsById[id] : serverRow;
}

/** Includes every case with queued work, so filter and sort the result rather than serverCases. */
export function useMergedCases(serverCases) {
  return useMergedRows(CASE_OVERLAY, serverCases);
}

export function useMergedCase(caseId, serverCase) {
  return useMergedRow(CASE_OVERLAY, caseId, serverCase);
}

/** Includes every patient with queued work, so filter and sort the result rather than serverPatients. */
export function useMergedPatients(serverPatients) {
  return useMergedRows(PATIENT_OVERLAY, serverPatients);
}

export function useMergedPatient(patientId, serverPatient) {
  return useMergedRow(PATIENT_OVERLAY, patientId, serverPatient);
}
