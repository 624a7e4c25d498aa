import {memo} from 'react';
import {useStrings} from '../strings/LocalizationProvider';
import {Avatar} from '../ui/Avatar';
import {ListRow} from '../ui/lists/ListRow';
import {arePropsDeepEqual} from '../utilities/arePropsDeepEqual';
import {formatPatientDetails} from './formatPatientDetails';
import {PatientSyncMark} from './PatientSyncMark';

function PatientRowContent({patient, onPress, ...rowProps}) {
  const strings = useStrings();
  return (
    <ListRow
      leading={<Avatar name={patient.fullName} />}
      title={patient.fullName}
      subtitle={formatPatientDetails(patient, strings)}
      trailing={patient.sync && <PatientSyncMark sync={patient.sync} />}
      onPress={onPress && (() => onPress(patient))}
      {...rowProps}
    />
  );
}

export const PatientRow = memo(PatientRowContent, arePropsDeepEqual);
