import {memo, useCallback, useRef} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {ScreenBody} from '../../ui/screen/Screen';
import {Text} from '../../ui/Text';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {useFieldValue, usePrescription} from '../form/PrescriptionContext';
import {validatePrescription} from '../form/validation';
import {StepFooter} from '../layout/StepFooter';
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
  const listRef = useRef(null);

  // Both errors are in the list's header.
  const flagFields = useCallback(
    fieldNames => {
      form.trigger(fieldNames);
      listRef.current.scrollToTop();
    },
    [form],
  );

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
        flagFields(['labId']);
      }
    },
    [form, steps, texts, showToast, flagFields],
  );

  function checkStep() {
    const fieldErrors = validatePrescription(form.getValues(), references);
    flagFields(['patientId', 'labId']);
    return !fieldErrors.patientId && !fieldErrors.labId;
  }

  return (
    <ScreenBody footer={<StepFooter summary={<PartiesSummary />} checkStep={checkStep} />}>
      <PatientPicker listRef={listRef} header={<LabPicker />} onSelect={selectPatient} />
    </ScreenBody>
  );
});
