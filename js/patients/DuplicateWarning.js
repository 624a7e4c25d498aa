import {useWatch} from 'react-hook-form';
import {useStrings} from '../strings/LocalizationProvider';
import {Notice} from '../ui/Notice';
import {joinDetails} from '../utilities/joinDetails';
import {formatPatientDetails} from './formatPatientDetails';
import {isLikelyDuplicate} from './isLikelyDuplicate';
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
    <Notice
      role="alert"
      aria-live="polite"
      tone="warning"
      title={strings.patients.likelyDuplicate}
      message={joinDetails(duplicate.fullName, formatPatientDetails(duplicate, strings))}
      action={
        onSelectDuplicate && {label: strings.patients.selectDuplicate, onPress: () => onSelectDuplicate(duplicate)}
      }
    />
  );
}
