import {useMemo, useState} from 'react';
import {DetailsStep} from './details/DetailsStep';
import {PrescriptionContext} from './form/PrescriptionContext';
import {findFirstInvalidPosition} from './form/steps';
import {useDraftAutosave} from './form/useDraftAutosave';
import {usePrescriptionForm} from './form/usePrescriptionForm';
import {useStepNavigation} from './form/useStepNavigation';
import {validatePrescription} from './form/validation';
import {getSyncNotice} from './layout/PrescriptionNotices';
import {StepBackSwipe} from './layout/StepBackSwipe';
import {LinesStep} from './lines/LinesStep';
import {PatientStep} from './patient/PatientStep';
import {PhotosStep} from './photos/PhotosStep';
import {useDraftPhotoImport} from './photos/useDraftPhotoImport';
import {ReviewStep} from './review/ReviewStep';
import {TeethStep} from './teeth/TeethStep';

/** The six steps that edit draft. Each autosave passes in a new draft, so the steps without photos are memoized. */
export function PrescriptionForm({draft, isStored}) {
  const [isResumed] = useState(isStored);
  const syncNotice = getSyncNotice(draft);
  const {form, references} = usePrescriptionForm(draft, syncNotice?.state === 'refused');
  const draftWriter = useDraftAutosave(form, draft);
  const photoImport = useDraftPhotoImport(draft);
  const steps = useStepNavigation(() =>
    findFirstInvalidPosition({...syncNotice?.fieldErrors, ...validatePrescription(form.getValues(), references)}),
  );
  const context = useMemo(
    () => ({form, references, steps, draftWriter, syncNotice, isResumed}),
    [form, references, steps, draftWriter, syncNotice, isResumed],
  );
  const {stepName} = steps.position;

  return (
    <PrescriptionContext value={context}>
      <StepBackSwipe hasPreviousStep={steps.stepIndex > 0}>
        {stepName === 'patient' && <PatientStep />}
        {stepName === 'teeth' && <TeethStep />}
        {stepName === 'lines' && <LinesStep />}
        {stepName === 'photos' && <PhotosStep photos={draft.draftPhotos} photoImport={photoImport} />}
        {stepName === 'details' && <DetailsStep />}
        {stepName === 'review' && <ReviewStep photos={draft.draftPhotos} photoImport={photoImport} />}
      </StepBackSwipe>
    </PrescriptionContext>
  );
}
