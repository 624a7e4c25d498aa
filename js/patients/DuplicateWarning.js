import {useWatch} from 'react-hook-form';
import {useStrings} from '../strings/LocalizationProvider';
import {Column} from '../ui/Layout';
import {Notice} from '../ui/Notice';
import {isLikelyDuplicate} from './isLikelyDuplicate';
import {PatientRow} from './PatientRow';
import {usePatientSearch} from './usePatientSearch';

/** Shows another patient who resembles the form's values. It never blocks saving, since namesakes exist. */
export function DuplicateWarning({control, patientId, onSelectDuplicate}) {
  const strings = useStrings();
  const {fullName, birthYear, reference} = useWatch({control});
  const {data: nameMatches = []} = usePatientSearch(fullName);
  const {data: referenceMatches = []} = usePatientSearch(reference);
  const typedPatient = {fullName, birthYear: Number(birthYear), reference};
  const duplicate = [...referenceMatches, ...nameMatches].find(
    patient => patient.id !== patientId && isLikelyDuplicate(patient, typedPatient),
  );

  if (!duplicate) {
    return null;
  }
  return (
    <Column>
      <Notice role="alert" tone="warning" icon="account-alert-outline" message={strings.patients.likelyDuplicate} />
      <PatientRow patient={duplicate} onPress={onSelectDuplicate} />
    </Column>
  );
}
