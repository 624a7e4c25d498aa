import {useState} from 'react';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {RowGroup} from '../ui/lists/RowGroup';
import {SwitchRow} from '../ui/lists/SwitchRow';
import {Text} from '../ui/Text';
import {useAction} from '../ui/useAction';
import {deleteServiceItem, saveServiceItem} from './catalogueActions';

/** Deactivates or reactivates serviceItem, and deletes it if no case has used it. */
export function ServiceItemAvailability({serviceItem, disabled, onDeleted}) {
  const strings = useStrings();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saveAction = useAction(saveServiceItem);
  const deleteAction = useAction(deleteServiceItem, {
    onSuccess: () => {
      setIsConfirmingDelete(false);
      onDeleted();
    },
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={strings.catalogue.active}
          subtitle={strings.catalogue.activeHint}
          value={serviceItem.active}
          disabled={disabled || saveAction.isPending}
          onChange={active => saveAction.run({id: serviceItem.id, active})}
        />
      </RowGroup>
      {serviceItem.hasCases ? (
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {strings.catalogue.usedInCases}
        </Text>
      ) : (
        <Button
          label={strings.catalogue.deleteItem}
          icon="trash-can-outline"
          variant="dangerText"
          disabled={disabled}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={strings.catalogue.deleteTitle(serviceItem.name)}
          message={strings.catalogue.deleteMessage}
          confirmLabel={strings.common.delete}
          isBusy={deleteAction.isPending}
          onConfirm={() => deleteAction.run(serviceItem)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
