import {memo, useCallback} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {Text} from '../../ui/Text';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {useFieldValue, usePrescription} from '../form/PrescriptionContext';
import {validatePrescription} from '../form/validation';
import {StepFooter} from '../layout/StepFooter';
import {StepScreen} from '../layout/StepScreen';
import {LabPicker} from './LabPicker';
import {PatientPicker} from './PatientPicker';

function PartiesSummary() {
  const texts = useStrings().cases;
  const patientName = useFieldValue('patientName');
  const labName = useFieldValue('labName');
  return (
    <>
      <Text variant="subtitle" numberOfLines={1}>
        {patientName || texts.noPatient}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
        {labName || texts.noLab}
      </Text>
    </>
  );
}

export const PatientStep = memo(function PatientStep() {
  const texts = useStrings().prescription;
  const showToast = useShowToast();
  const {form, references, steps} = usePrescription();

  const selectPatient = useCallback(
    patient => {
      const {patientId, labId, remakeOf} = form.getValues();
      if (remakeOf && patient.id !== patientId) {
        form.setValue('remakeOf', null);
        showToast(texts.remakeCleared);
      }
      form.setValue('patientId', patient.id);
      form.setValue('patientName', patient.fullName);
      form.clearErrors('patientId');
      if (labId) {
        steps.openNextStep();
      } else {
        form.trigger('labId');
      }
    },
    [form, steps, texts, showToast],
  );

  function checkStep() {
    const fieldErrors = validatePrescription(form.getValues(), references);
    form.trigger(['patientId', 'labId']);
    return !fieldErrors.patientId && !fieldErrors.labId;
  }

  return (
    <StepScreen footer={<StepFooter summary={<PartiesSummary />} checkStep={checkStep} />}>
      <PatientPicker header={<LabPicker />} onSelect={selectPatient} />
    </StepScreen>
  );
});
