import * as z from 'zod';
import {reasonSchema} from '../../../../functions/domain/fields';
import {useStrings} from '../../../strings/LocalizationProvider';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {useAction} from '../../../ui/useAction';
import {declineCase} from '../caseDetailActions';
import {CaseActionSheet} from './CaseActionSheet';

const declineSchema = z.object({reason: reasonSchema});

export function DeclineSheet({labCase, unsentValues, onDismiss, onClose}) {
  const {decline: texts, reason: reasonLabel} = useStrings().caseDetail;
  const form = useSchemaForm(declineSchema, unsentValues ?? {reason: ''});
  const declineAction = useAction(declineCase, {onSuccess: onClose});
  const submitForm = form.createSubmitHandler(({reason}) => declineAction.run({caseId: labCase.id, reason}));
  return (
    <CaseActionSheet
      form={form}
      title={texts.title(labCase.caseNumber)}
      message={texts.message(labCase.dentistName)}
      submitButton={{label: texts.confirm, variant: 'danger', isBusy: declineAction.isPending, onPress: submitForm}}
      onDismiss={onDismiss}>
      <TextField control={form.control} name="reason" label={reasonLabel} multiline />
    </CaseActionSheet>
  );
}
