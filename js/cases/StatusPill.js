import {useStrings} from '../strings/LocalizationProvider';
import {Pill} from '../ui/Pill';
import {STATUS_ICONS, STATUS_TONES} from './statusAppearance';

/** status is a case status, or 'queued' for a draft whose send is in the outbox. */
export function StatusPill({status}) {
  const strings = useStrings();
  return <Pill label={strings.cases.statuses[status]} icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />;
}
