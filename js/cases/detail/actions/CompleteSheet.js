import {completionSchema} from '../../../../functions/domain/caseStatus';
import {useStrings} from '../../../strings/LocalizationProvider';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {useIdempotentAction} from '../../../ui/useIdempotentAction';
import {transitionCase} from '../../caseActions';
import {CaseActionSheet} from './CaseActionSheet';

export function CompleteSheet({labCase, unsentValues, onDismiss, onClose}) {
  const {complete: texts, shippingNote: noteLabel} = useStrings().caseDetail;
  const form = useSchemaForm(completionSchema, unsentValues ?? {shippingNote: ''});
  const completeAction = useIdempotentAction(transitionCase, {onSuccess: onClose});
  const submitForm = form.createSubmitHandler(values =>
    completeAction.run({caseId: labCase.id, toStatus: 'completed', ...values}),
  );
  return (
    <CaseActionSheet
      form={form}
      title={texts.title(labCase.caseNumber)}
      message={texts.message(labCase.dentistName)}
      submitButton={{label: texts.confirm, icon: 'check', isBusy: completeAction.isPending, onPress: submitForm}}
      onDismiss={onDismiss}>
      <TextField control={form.control} name="shippingNote" label={noteLabel} hint={texts.hint} multiline />
    </CaseActionSheet>
  );
}
