import {useStrings} from '../../strings/LocalizationProvider';
import {UnavailableScreen} from '../../ui/screen/UnavailableScreen';
import {useLastDefined} from '../../utilities/useLastDefined';
import {usePatient} from '../usePatient';
import {PatientHistory} from './PatientHistory';

export function PatientHistoryScreen({route}) {
  const strings = useStrings();
  const patientQuery = usePatient(route.params.patientId);
  const patient = useLastDefined(patientQuery.data);

  if (!patient) {
    return <UnavailableScreen title={strings.patients.history} query={patientQuery} />;
  }
  return <PatientHistory patient={patient} isDeleted={patientQuery.data === null || Boolean(patient.deletedAt)} />;
}
