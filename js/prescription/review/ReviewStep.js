import {useWatch} from 'react-hook-form';
import {triggerHaptic} from '../../../src/components/Haptics';
import {PhotoImportProgress} from '../../photos/PhotoImportProgress';
import {useStrings} from '../../strings/LocalizationProvider';
import {getValidationMessage} from '../../strings/messages';
import {Notice} from '../../ui/Notice';
import {useAction} from '../../ui/useAction';
import {usePrescription} from '../form/PrescriptionContext';
import {findFirstInvalidPosition} from '../form/steps';
import {findLineError, validatePrescription} from '../form/validation';
import {StepBody} from '../layout/StepBody';
import {PrescriptionSummary} from './PrescriptionSummary';
import {SendButton} from './SendButton';

export function ReviewStep({photos, photoImport}) {
  const strings = useStrings();
  const {form, references, steps, draftWriter} = usePrescription();
  const values = useWatch({control: form.control});
  const fieldErrors = validatePrescription(values, references);
  const sendAction = useAction(() => draftWriter.sendCase(references), {requiresNetwork: false});

  const submitForm = form.handleSubmit(
    () => sendAction.run(),
    () => {
      triggerHaptic('error');
      steps.openPosition(findFirstInvalidPosition(fieldErrors));
    },
  );

  function renderLineError(line) {
    const lineIndex = values.lines.findIndex(({id}) => id === line.id);
    const validationCode = findLineError(fieldErrors, lineIndex);
    return (
      validationCode && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={getValidationMessage(strings, validationCode)}
          action={{label: strings.common.edit, onPress: () => steps.openPosition({stepName: 'lines', lineIndex})}}
        />
      )
    );
  }

  return (
    <StepBody
      footer={<SendButton isBusy={sendAction.isPending} disabled={photoImport.isProcessing} onPress={submitForm} />}>
      <PhotoImportProgress photoImport={photoImport} />
      <PrescriptionSummary
        values={values}
        references={references}
        photos={photos}
        onEdit={stepName => steps.openPosition({stepName})}
        renderLineAction={renderLineError}
      />
    </StepBody>
  );
}
