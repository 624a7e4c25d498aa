import {completionSchema} from '../../../../functions/domain/caseStatus';
import {useStrings} from '../../../strings/LocalizationProvider';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {useIdempotentAction} from '../../../ui/useIdempotentAction';
import {transitionCase} from '../../caseActions';
import {CaseActionSheet} from './CaseActionSheet';

export function CompleteSheet({labCase, unsentValues, onDismiss, onClose}) {
  const {complete: labels, shippingNote: noteLabel} = useStrings().caseDetail;
  const form = useSchemaForm(completionSchema, unsentValues ?? {shippingNote: ''});
  const completeAction = useIdempotentAction(transitionCase, {onSuccess: onClose});
  const submitForm = form.createSubmitHandler(values =>
    completeAction.run({caseId: labCase.id, toStatus: 'completed', ...values}),
  );
  return (
    <CaseActionSheet
      form={form}
      title={labels.title(labCase.caseNumber)}
      message={labels.message(labCase.dentistName)}
      submitButton={{label: labels.confirm, icon: 'check', isBusy: completeAction.isPending, onPress: submitForm}}
      onDismiss={onDismiss}>
      <TextField control={form.control} name="shippingNote" label={noteLabel} hint={labels.hint} multiline />
    </CaseActionSheet>
  );
}
