import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAccount} from '../account/AccountProvider';
import {getDraftState} from '../cases/draftState';
import {useStrings} from '../strings/LocalizationProvider';
import {UnavailableScreen} from '../ui/screen/UnavailableScreen';
import {PrescriptionForm} from './PrescriptionForm';
import {QueuedPrescription} from './review/QueuedPrescription';
import {ReadOnlyPrescription} from './review/ReadOnlyPrescription';
import {useDraft} from './useDraft';

export function PrescriptionScreen({navigation, route}) {
  const {caseId} = route.params;
  const strings = useStrings();
  const {isReadOnly} = useAccount();
  const isFocused = useIsFocused();
  const {data: draft, isStored, ...queryState} = useDraft(route);
  const isSent = Boolean(draft) && draft.status !== 'draft';

  useEffect(() => {
    if (isSent && isFocused) {
      navigation.replace('CaseDetail', {caseId});
    }
  }, [navigation, caseId, isSent, isFocused]);

  if (!draft || isSent) {
    return <UnavailableScreen title={strings.prescription.title} query={queryState} />;
  }
  if (getDraftState(draft) === 'queued') {
    return <QueuedPrescription draft={draft} />;
  }
  if (isReadOnly) {
    return <ReadOnlyPrescription draft={draft} isStored={isStored} />;
  }
  return <PrescriptionForm draft={draft} isStored={isStored} />;
}
