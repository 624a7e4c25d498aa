import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {CodeField} from '../ui/forms/CodeField';
import {useDiscardGuard} from '../ui/forms/useDiscardGuard';
import {IconCircle} from '../ui/IconCircle';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {StackHeader} from '../ui/screen/StackHeader';
import {Text} from '../ui/Text';
import {useShowToast} from '../ui/toast/ToastProvider';
import {useConnectLabForm} from './useConnectLabForm';

export function ConnectLabScreen() {
  const strings = useStrings();
  const showToast = useShowToast();
  const {isDirty, fieldProps, buttonProps} = useConnectLabForm(handleConnected);
  const {discardSheet, closeScreen} = useDiscardGuard(isDirty);

  function handleConnected() {
    showToast(strings.labs.connected);
    closeScreen();
  }

  return (
    <Screen header={<StackHeader title={strings.labs.connectLab} />} footer={<Button {...buttonProps} />}>
      <ScrollContent>
        <Card>
          <IconCircle icon="link-variant" size={56} />
          <Text role="heading" aria-level={2} variant="title">
            {strings.labs.connectIntroduction.title}
          </Text>
          <Text color="onSurfaceVariant">{strings.labs.connectIntroduction.message}</Text>
          <CodeField {...fieldProps} />
        </Card>
      </ScrollContent>
      {discardSheet}
    </Screen>
  );
}
