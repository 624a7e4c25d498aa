import {createEmptyDraft, omitPhoto, upsertPhoto} from './drafts';
import {CASE_ENTRY_TYPES, PATIENT_ENTRY_TYPES} from './state/entries';

// A row is undefined while it is unknown, and null when it does not exist.

export function buildSync(state, {errorCode = null, fieldErrors = null} = {}) {
  return {state, canWithdraw: false, errorCode, fieldErrors};
}

function getSync(entries, notice) {
  const sendEntry = entries.find(entry => entry.type === 'sendCase');
  if (sendEntry) {
    return sendEntry.isAttempted ? buildSync('sending') : {...buildSync('queued'), canWithdraw: true};
  }
  const refusal = entries.find(entry => entry.refusal)?.refusal;
  if (refusal) {
    return buildSync('refused', refusal);
  }
  if (notice) {
    return buildSync(notice.state, notice);
  }
  return entries.some(entry => !entry.isConfirmed) ? buildSync('saving') : null;
}

function attachSync(row, entries, notice) {
  const sync = getSync(entries, notice);
  return row && sync ? {...row, sync} : row;
}

function applyPatientEntry(row, {type, documentId, patient, refusal}) {
  if (type === 'savePatient') {
    return {...row, ...patient, id: documentId};
  }
  return refusal ? row : null;
}

function applyCaseEntry(row, {type, documentId, queuedAt, draft, photo, refusal}) {
  switch (type) {
    case 'deleteDraft':
      return refusal ? row : null;
    case 'savePhoto':
      return {
        ...(row ?? createEmptyDraft(documentId, queuedAt)),
        draftPhotos: upsertPhoto(row?.draftPhotos ?? [], photo),
      };
    case 'removePhoto':
      return row && {...row, draftPhotos: omitPhoto(row.draftPhotos, photo)};
    default:
      return {...row, ...draft, draftPhotos: row?.draftPhotos ?? []};
  }
}

function mergeCase(serverCase, entries, notice) {
  if (serverCase && serverCase.status !== 'draft') {
    return serverCase;
  }
  const baseDraft = serverCase ?? entries.filter(entry => entry.draft).at(-1)?.draft;
  // Photo entries alone would present a draft that is still loading as an empty one.
  if (serverCase === undefined && !baseDraft) {
    return undefined;
  }
  return attachSync(entries.reduce(applyCaseEntry, baseDraft ?? null), entries, notice);
}

function isCaseEntryReflected(serverCase, {type, draft, photo}) {
  if (serverCase.status !== 'draft') {
    return true;
  }
  if (type === 'savePhoto') {
    return serverCase.draftPhotos.some(({id, uploadState}) => id === photo.id && uploadState === photo.uploadState);
  }
  return type === 'saveDraft' && serverCase.updatedAt >= draft.updatedAt;
}

export const CASE_OVERLAY = {entryTypes: CASE_ENTRY_TYPES, mergeRow: mergeCase, isReflected: isCaseEntryReflected};

export const PATIENT_OVERLAY = {
  entryTypes: PATIENT_ENTRY_TYPES,
  mergeRow: (serverPatient, entries) => attachSync(entries.reduce(applyPatientEntry, serverPatient), entries),
  isReflected: (serverPatient, {patient}) => Boolean(patient) && serverPatient.lastActivityAt >= patient.lastActivityAt,
};

/** Returns the merged row of each document that has an entry or a notice, by id. */
export function mergeChangedRows(overlay, getServerRow, entries, notices) {
  const documentIds = [...new Set([...entries, ...notices].map(({documentId}) => documentId))];
  return Object.fromEntries(
    documentIds.map(id => {
      const isOfDocument = ({documentId}) => documentId === id;
      return [id, overlay.mergeRow(getServerRow(id), entries.filter(isOfDocument), notices.find(isOfDocument))];
    }),
  );
}

/** Substitutes changedRowsById in serverRows, and puts the rows that serverRows lacks first, newest first. */
export function applyChangedRows(serverRows, changedRowsById) {
  const serverIds = new Set(serverRows?.map(row => row.id));
  const addedRows = Object.values(changedRowsById).filter(row => row && !serverIds.has(row.id));
  if (addedRows.length === 0 && !serverRows?.some(row => row.id in changedRowsById)) {
    return serverRows;
  }
  const updatedRows = (serverRows ?? []).map(row => (row.id in changedRowsById ? changedRowsById[row.id] : row));
  return [...addedRows.reverse(), ...updatedRows.filter(Boolean)];
}

/** Returns the confirmed entries that the server's rows already include. A write includes those before it. */
export function findReflectedEntries(overlay, getServerRow, entries) {
  const confirmedEntries = entries.filter(entry => entry.isConfirmed && getServerRow(entry.documentId));
  return confirmedEntries.filter(({documentId}, index) =>
    confirmedEntries
      .slice(index)
      .some(entry => entry.documentId === documentId && overlay.isReflected(getServerRow(documentId), entry)),
  );
}
