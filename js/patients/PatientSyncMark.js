import {View} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {Icon} from '../ui/Icon';
import {Pill} from '../ui/Pill';

/** Marks a patient whose last change is queued or was refused. sync is the row's outbox state. */
export function PatientSyncMark({sync}) {
  const strings = useStrings();
  if (sync.state === 'refused') {
    return <Pill label={strings.patients.notSaved} icon="alert-circle-outline" tone="danger" />;
  }
  return (
    <View accessible role="img" aria-label={strings.patients.queued}>
      <Icon name="clock-outline" size={20} />
    </View>
  );
}
