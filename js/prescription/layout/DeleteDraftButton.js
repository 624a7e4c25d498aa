import {useState} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {IconButton} from '../../ui/IconButton';
import {useAction} from '../../ui/useAction';
import {usePrescription} from '../form/PrescriptionContext';

export function DeleteDraftButton({patientName}) {
  const strings = useStrings();
  const {draftWriter, steps} = usePrescription();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAction = useAction(draftWriter.deleteDraft, {
    requiresNetwork: false,
    onSuccess: () => {
      setIsConfirming(false);
      steps.closeForm();
    },
  });

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        size={22}
        color="onSurfaceVariant"
        label={strings.prescription.deleteDraft}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={strings.prescription.deleteTitle(patientName)}
          message={strings.prescription.deleteMessage}
          confirmLabel={strings.common.delete}
          isBusy={deleteAction.isPending}
          onConfirm={deleteAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
