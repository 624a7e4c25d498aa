import {buildDelaySchema, getEffectiveDueDate} from '../../../../functions/domain/caseStatus';
import {addWorkingDays} from '../../../../functions/domain/dates';
import {useFormatters, useStrings} from '../../../strings/LocalizationProvider';
import {DateField} from '../../../ui/forms/DateField';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {useIdempotentAction} from '../../../ui/useIdempotentAction';
import {transitionCase} from '../../caseActions';
import {useGetLabToday} from '../../useGetLabToday';
import {CaseActionSheet} from './CaseActionSheet';

export function DelaySheet({labCase, unsentValues, onDismiss, onClose}) {
  const {delay: texts, reason: reasonLabel} = useStrings().caseDetail;
  const {formatDate} = useFormatters();
  const today = useGetLabToday()(labCase);
  const dueDate = getEffectiveDueDate(labCase);
  const defaultValues = {proposedDueDate: addWorkingDays(dueDate > today ? dueDate : today, 1), reason: ''};
  const form = useSchemaForm(buildDelaySchema(labCase), unsentValues ?? defaultValues);
  const delayAction = useIdempotentAction(transitionCase, {onSuccess: onClose});
  const submitForm = form.createSubmitHandler(values =>
    delayAction.run({caseId: labCase.id, toStatus: 'delayed', ...values}),
  );
  return (
    <CaseActionSheet
      form={form}
      title={texts.title(labCase.caseNumber)}
      message={texts.message(formatDate(dueDate), labCase.dentistName)}
      submitButton={{label: texts.confirm, isBusy: delayAction.isPending, onPress: submitForm}}
      onDismiss={onDismiss}>
      <DateField control={form.control} name="proposedDueDate" label={texts.date} minimumDate={today} />
      <TextField control={form.control} name="reason" label={reasonLabel} multiline />
    </CaseActionSheet>
  );
}
