import {useRoute} from '@react-navigation/native';
import {DraftNotice} from '../../cases/card/DraftNotice';
import {getDraftState} from '../../cases/draftState';
import {useStrings} from '../../strings/LocalizationProvider';
import {Notice} from '../../ui/Notice';
import {joinDetails} from '../../utilities/joinDetails';

/** Returns draft.sync when it needs a notice, and null while the draft is only being saved. */
export function getSyncNotice(draft) {
  return getDraftState(draft) === 'draft' ? null : draft.sync;
}

function describeRemake({caseNumber, reason}, strings) {
  const title = strings.prescription.remakeOf(strings.cases.caseNumber(caseNumber));
  return joinDetails(title, strings.restorations.remakeReasons[reason]);
}

export function PrescriptionNotices({syncNotice, remakeOf}) {
  const strings = useStrings();
  const {caseId} = useRoute().params;
  return (
    <>
      {syncNotice && <DraftNotice draft={{id: caseId, sync: syncNotice}} />}
      {remakeOf && <Notice tone="info" icon="restore" message={describeRemake(remakeOf, strings)} />}
    </>
  );
}
