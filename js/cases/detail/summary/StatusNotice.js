import {useStrings} from '../../../strings/LocalizationProvider';
import {Notice} from '../../../ui/Notice';
import {STATUS_ICONS} from '../../statusAppearance';

/** The text that the lab attached to the case's current status, if any. */
export function StatusNotice({labCase: {status, labName, declineReason, delayReason, shippingNote}}) {
  const texts = useStrings().caseDetail;
  if (status === 'sent' && declineReason) {
    return <Notice tone="danger" icon="cancel" title={texts.decline.notice(labName)} message={declineReason} />;
  }
  if (status === 'delayed') {
    return <Notice tone="warning" icon={STATUS_ICONS.delayed} message={delayReason} />;
  }
  if (status === 'completed' && shippingNote) {
    return <Notice tone="success" icon="truck-outline" message={shippingNote} />;
  }
  return null;
}
