import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {Screen} from '../ui/screen/Screen';

export function OtherTabScreen({onTakeOver}) {
  const {title, message, takeOver} = useStrings().outbox.otherTab;
  return (
    <Screen>
      <EmptyState icon="tab" title={title} message={message} action={{label: takeOver, onPress: onTakeOver}} />
    </Screen>
  );
}
