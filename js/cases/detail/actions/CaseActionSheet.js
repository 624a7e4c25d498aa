import {Button} from '../../../ui/Button';
import {Sheet} from '../../../ui/Sheet';
import {Text} from '../../../ui/Text';

/** A sheet around the fields of form. submitButton takes Button props, and onDismiss receives the unsent values. */
export function CaseActionSheet({form, title, message, submitButton, onDismiss, children}) {
  return (
    <Sheet title={title} onClose={() => onDismiss(form.getValues())} footer={<Button {...submitButton} />}>
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
    </Sheet>
  );
}
