import {StyleSheet} from 'react-native';
import {useAccount} from '../account/AccountProvider';
import {transitionCase} from '../cases/caseActions';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Row} from '../ui/Layout';
import {useShowToast} from '../ui/toast/ToastProvider';
import {useIdempotentAction} from '../ui/useIdempotentAction';
import {joinDetails} from '../utilities/joinDetails';

/** The lab's actions on a Sent case's card. Only the owner assigns. */
export function InboxActions({labCase, onAssign}) {
  const strings = useStrings();
  const showToast = useShowToast();
  const {role, isReadOnly} = useAccount();
  // The card moves to another section, which may be off screen.
  const acceptAction = useIdempotentAction(transitionCase, {
    onSuccess: () => showToast(strings.home.caseAccepted(labCase.caseNumber)),
  });
  const getButtonProps = label => ({
    label,
    'aria-label': joinDetails(label, strings.cases.caseNumber(labCase.caseNumber)),
    isCompact: true,
    disabled: isReadOnly,
    style: styles.button,
  });
  return (
    <Row gap={10}>
      {role === 'technician' && (
        <Button
          {...getButtonProps(labCase.assigneeId ? strings.home.reassign : strings.home.assign)}
          variant="tonal"
          onPress={() => onAssign(labCase)}
        />
      )}
      <Button
        {...getButtonProps(strings.home.accept)}
        isBusy={acceptAction.isPending}
        onPress={() => acceptAction.run({caseId: labCase.id, toStatus: 'accepted'})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({button: {flex: 1}});
