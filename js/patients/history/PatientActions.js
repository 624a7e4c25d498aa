import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAccount} from '../../account/AccountProvider';
import {useOutbox} from '../../outbox/OutboxProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {IconButton} from '../../ui/IconButton';
import {useAction} from '../../ui/useAction';
import {PatientSheet} from '../PatientSheet';

/** The header's Edit and Delete. hasCases counts drafts too, since a draft also makes the deletion soft. */
export function PatientActions({patient, hasCases}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const outbox = useOutbox();
  const {isReadOnly} = useAccount();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const deleteAction = useAction(() => outbox.deletePatient(patient), {
    requiresNetwork: false,
    onSuccess: () => {
      closeSheet();
      navigation.goBack();
    },
  });

  return (
    <>
      <IconButton
        icon="pencil-outline"
        variant="surface"
        label={strings.patients.editPatient}
        disabled={isReadOnly}
        onPress={() => setSheetName('edit')}
      />
      <IconButton
        icon="trash-can-outline"
        variant="surface"
        label={strings.patients.deletePatient}
        disabled={isReadOnly}
        onPress={() => setSheetName('delete')}
      />
      {sheetName === 'edit' && <PatientSheet patient={patient} onSaved={closeSheet} onClose={closeSheet} />}
      {sheetName === 'delete' && (
        <ConfirmSheet
          title={strings.patients.deleteTitle(patient.fullName)}
          message={hasCases ? strings.patients.softDeleteMessage : strings.patients.hardDeleteMessage}
          confirmLabel={strings.common.delete}
          isBusy={deleteAction.isPending}
          onConfirm={deleteAction.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
