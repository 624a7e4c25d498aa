import {useMemo, useState} from 'react';
import {useDraftAutosave} from './form/useDraftAutosave';
import {usePrescriptionForm} from './form/usePrescriptionForm';
import {getSyncNotice} from './layout/PrescriptionNotices';
import {useDraftPhotoImport} from './photos/useDraftPhotoImport';
import {PrescriptionSteps} from './PrescriptionSteps';

/** Edits draft, and saves each change. */
export function PrescriptionForm({draft, isStored}) {
  const [isResumed] = useState(isStored);
  const syncNotice = getSyncNotice(draft);
  const {form, references} = usePrescriptionForm(draft, syncNotice?.state === 'refused');
  const draftWriter = useDraftAutosave(form, draft);
  const photoImport = useDraftPhotoImport(draft);
  const editor = useMemo(
    () => ({form, references, draftWriter, syncNotice, isResumed}),
    [form, references, draftWriter, syncNotice, isResumed],
  );
  return <PrescriptionSteps editor={editor} photos={draft.draftPhotos} photoImport={photoImport} />;
}
