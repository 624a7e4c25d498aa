import {StyleSheet} from 'react-native';
import {useOutbox} from '../outbox/OutboxProvider';
import {useUpload} from '../outbox/useQueuedWork';
import {useStrings} from '../strings/LocalizationProvider';
import {getErrorMessage} from '../strings/messages';
import {Button} from '../ui/Button';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {useAction} from '../ui/useAction';

/** Says why a queued message was refused or its photo was not uploaded, and offers Retry and Delete. */
export function UnsentMessageActions({message, onDelete}) {
  const strings = useStrings();
  const {retryMessage} = useOutbox();
  const upload = useUpload(message.photoPath);
  const retryAction = useAction(() => retryMessage(message.id), {requiresNetwork: false});
  const errorCode = message.sync.errorCode ?? upload?.errorCode;

  if (!errorCode) {
    return null;
  }
  return (
    <Column style={styles.actions}>
      <Text role="alert" variant="caption" color="error" style={styles.reason}>
        {/* The rules give no reason for a refusal. */}
        {errorCode === 'permission-denied' ? strings.chat.refusal : getErrorMessage(strings, {errorCode})}
      </Text>
      <Row gap={20}>
        <Button label={strings.common.delete} variant="dangerText" onPress={() => onDelete(message.id)} />
        <Button label={strings.common.retry} variant="text" onPress={() => retryAction.run()} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: {alignItems: 'flex-end', paddingTop: 4, paddingRight: 4},
  reason: {textAlign: 'right'},
});
