import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useStrings} from '../strings/LocalizationProvider';
import {CollapsibleButton} from '../ui/CollapsibleButton';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {closeFocusedScreen} from '../ui/screen/closeFocusedScreen';
import {useAction} from '../ui/useAction';
import {removeEmployee} from './employeeActions';

function formatConsequences(openCaseCount, {employees: {removeMessage, unassignWarning}}) {
  return openCaseCount > 0 ? `${unassignWarning(openCaseCount)} ${removeMessage}` : removeMessage;
}

export function RemoveEmployeeButton({employee, disabled}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeAction = useAction(removeEmployee, {
    onSuccess: () => {
      setIsConfirming(false);
      closeFocusedScreen(navigation);
    },
  });

  return (
    <>
      <CollapsibleButton
        label={strings.employees.remove}
        icon="account-remove-outline"
        variant="dangerText"
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={strings.employees.removeTitle(employee.displayName)}
          message={formatConsequences(employee.openCases.length, strings)}
          confirmLabel={strings.employees.removeEmployee}
          isBusy={removeAction.isPending}
          onConfirm={() => removeAction.run(employee.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
