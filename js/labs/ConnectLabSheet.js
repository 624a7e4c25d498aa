import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {CodeField} from '../ui/forms/CodeField';
import {FormSheet} from '../ui/forms/FormSheet';
import {useConnectLabForm} from './useConnectLabForm';

export function ConnectLabSheet({onConnected, onClose}) {
  const strings = useStrings();
  const {isDirty, fieldProps, buttonProps} = useConnectLabForm(onConnected);
  return (
    <FormSheet title={strings.labs.connectLab} isDirty={isDirty} onClose={onClose} footer={<Button {...buttonProps} />}>
      <CodeField {...fieldProps} />
    </FormSheet>
  );
}
