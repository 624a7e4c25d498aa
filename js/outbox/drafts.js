import {getSearchPrefixes} from '../../functions/domain/search';
import {getLinesTeeth} from '../../functions/domain/teeth';

export function createEmptyDraft(id, createdAt = Date.now()) {
  return {
    id,
    status: 'draft',
    labId: null,
    labName: '',
    patientId: null,
    patientName: '',
    teeth: [],
    notes: '',
    dueDate: null,
    enclosures: [],
    scanReference: '',
    disinfected: false,
    remakeOf: null,
    searchPrefixes: [],
    draftLines: [],
    draftPhotos: [],
    createdAt,
    updatedAt: createdAt,
  };
}

/** Keeps only the fields of a draft, fills in absent ones and recomputes the derived ones. */
export function normalizeDraft(input) {
  // Serializing detaches the draft from the form's mutable values, and drops the undefined ones that Firestore rejects.
  const fields = JSON.parse(JSON.stringify(input));
  const defaults = Object.entries(createEmptyDraft(input.id));
  const draft = Object.fromEntries(defaults.map(([name, defaultValue]) => [name, fields[name] ?? defaultValue]));
  return {
    ...draft,
    status: 'draft',
    teeth: getLinesTeeth(draft.draftLines),
    searchPrefixes: getSearchPrefixes(`${draft.patientName} ${draft.labName}`),
    // An edit is always later than the version that it changes, even if that version's device has a faster clock.
    updatedAt: Math.max(Date.now(), draft.updatedAt + 1),
  };
}

/** Builds the prescription that the sendCase callable takes. */
export function buildPrescription(draft) {
  const {patientId, labId, dueDate, notes, enclosures, scanReference, disinfected, remakeOf} = draft;
  return {
    patientId,
    labId,
    lines: draft.draftLines,
    photos: draft.draftPhotos,
    dueDate,
    notes,
    enclosures,
    scanReference,
    disinfected,
    remakeOf,
  };
}

/** Appends photo, or updates it in place. An uploadState of 'uploaded' is final. */
export function upsertPhoto(photos, photo) {
  if (!photos.some(({id}) => id === photo.id)) {
    return [...photos, photo];
  }
  return photos.map(stored => (stored.id === photo.id && stored.uploadState !== 'uploaded' ? photo : stored));
}

export function omitPhoto(photos, photo) {
  return photos.filter(({id}) => id !== photo.id);
}
