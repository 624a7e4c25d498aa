import * as z from 'zod';
import {nameSchema} from '../../../functions/domain/fields';
import {useAccount} from '../../account/AccountProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {TextField} from '../../ui/forms/TextField';
import {useSchemaForm} from '../../ui/forms/useSchemaForm';
import {Sheet} from '../../ui/Sheet';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {useAction} from '../../ui/useAction';

const templateNameSchema = z.object({name: nameSchema});

/** Asks for the name of template, and stores it with saveTemplate, an action from templateActions. */
export function TemplateNameSheet({title, template, saveTemplate, onClose}) {
  const strings = useStrings();
  const showToast = useShowToast();
  const {userId} = useAccount();
  const form = useSchemaForm(templateNameSchema, {name: template.name});
  const saveAction = useAction(saveTemplate, {
    onSuccess: () => {
      onClose();
      showToast(strings.prescription.templates.saved);
    },
  });
  const submitName = form.createSubmitHandler(({name}) => saveAction.run({...template, userId, name}));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={strings.common.save} isBusy={saveAction.isPending} onPress={submitName} />}>
      <TextField
        control={form.control}
        name="name"
        label={strings.prescription.templates.name}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
