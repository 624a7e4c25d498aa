import {getCaseIdFromPath} from '../../../functions/domain/photoPaths';
import {generateId} from '../../utilities/generateId';

export const PATIENT_ENTRY_TYPES = ['savePatient', 'deletePatient'];
export const CASE_ENTRY_TYPES = ['saveDraft', 'deleteDraft', 'sendCase', 'savePhoto', 'removePhoto'];

/** An entry is one queued write to documentId. It holds back the uploads of its storagePaths. */
export function buildEntry(type, documentId, payload) {
  return {id: generateId(), type, documentId, queuedAt: Date.now(), storagePaths: [], refusal: null, ...payload};
}

export function buildPhotoEntry(type, photo) {
  return buildEntry(type, getCaseIdFromPath(photo.storagePath), {photo, storagePaths: [photo.storagePath]});
}

export function findEntry({entries}, type, documentId) {
  return entries.find(entry => entry.type === type && entry.documentId === documentId);
}

export function hasEntry({entries}, {id}) {
  return entries.some(entry => entry.id === id);
}

export function appendEntry(queue, entry) {
  return {...queue, entries: [...queue.entries, entry]};
}

export function replaceEntry(queue, {id}, replacement) {
  return {...queue, entries: queue.entries.map(entry => (entry.id === id ? replacement : entry))};
}

export function removeEntries(queue, isRemoved) {
  return {...queue, entries: queue.entries.filter(entry => !isRemoved(entry))};
}
