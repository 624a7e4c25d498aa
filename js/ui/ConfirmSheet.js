import {useStrings} from '../strings/LocalizationProvider';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Confirms a destructive action. title names the object. */
export function ConfirmSheet({title, message, confirmLabel, cancelLabel, isBusy, onConfirm, onClose}) {
  const strings = useStrings();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={cancelLabel ?? strings.common.cancel} variant="tonal" onPress={onClose} />
          <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={() => onConfirm()} />
        </ButtonRow>
      }>
      <Text color="onSurfaceVariant">{message}</Text>
    </Sheet>
  );
}
