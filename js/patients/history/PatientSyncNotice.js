import {useStrings} from '../../strings/LocalizationProvider';
import {getErrorMessage} from '../../strings/messages';
import {Notice} from '../../ui/Notice';
import {useSavePatient} from '../useSavePatient';

/** Explains patient.sync: a queued change, or a refused one with Retry. */
export function PatientSyncNotice({patient}) {
  const strings = useStrings();
  const saveAction = useSavePatient();
  if (patient.sync.state !== 'refused') {
    return <Notice tone="neutral" icon="clock-outline" message={strings.patients.queued} />;
  }
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={strings.patients.notSaved}
      message={getErrorMessage(strings, patient.sync)}
      action={{label: strings.common.retry, onPress: () => saveAction.run(patient)}}
    />
  );
}
