import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScreenFrame} from '../ui/screen/Screen';
import {DetailsStep} from './details/DetailsStep';
import {PrescriptionContext} from './form/PrescriptionContext';
import {findFirstInvalidPosition} from './form/steps';
import {useStepNavigation} from './form/useStepNavigation';
import {validatePrescription} from './form/validation';
import {StepBackSwipe} from './layout/StepBackSwipe';
import {StepHeader} from './layout/StepHeader';
import {LinesStep} from './lines/LinesStep';
import {PatientStep} from './patient/PatientStep';
import {PhotosStep} from './photos/PhotosStep';
import {ReviewStep} from './review/ReviewStep';
import {TeethStep} from './teeth/TeethStep';

// It is memoized so that the header can change without it. Each autosave passes in new photoProps, so the steps
// without photos are memoized too.
const Step = memo(function Step({stepName, ...photoProps}) {
  return {
    patient: <PatientStep />,
    teeth: <TeethStep />,
    lines: <LinesStep />,
    photos: <PhotosStep {...photoProps} />,
    details: <DetailsStep />,
    review: <ReviewStep {...photoProps} />,
  }[stepName];
});

/** The header answers a step change at once. The previous step stays, and takes no touches, until the next has rendered. */
export function PrescriptionSteps({editor, photos, photoImport}) {
  const {form, references, syncNotice} = editor;
  const {steps, requestedStepName} = useStepNavigation(() =>
    findFirstInvalidPosition({...syncNotice?.fieldErrors, ...validatePrescription(form.getValues(), references)}),
  );
  const context = useMemo(() => ({...editor, steps}), [editor, steps]);
  const {stepName} = steps.position;

  return (
    <PrescriptionContext value={context}>
      <StepBackSwipe hasPreviousStep={steps.stepIndex > 0}>
        <ScreenFrame header={<StepHeader stepName={requestedStepName} />}>
          <View style={styles.step}>
            <Step stepName={stepName} photos={photos} photoImport={photoImport} />
            {stepName !== requestedStepName && <View collapsable={false} style={StyleSheet.absoluteFill} />}
          </View>
        </ScreenFrame>
      </StepBackSwipe>
    </PrescriptionContext>
  );
}

const styles = StyleSheet.create({step: {flex: 1}});
