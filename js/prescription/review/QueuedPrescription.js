import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../../account/AccountProvider';
import {useIsOnline} from '../../services/ConnectivityProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {Screen} from '../../ui/screen/Screen';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {StackHeader} from '../../ui/screen/StackHeader';
import {Spinner} from '../../ui/Spinner';
import {DraftSummary} from './DraftSummary';

/** Replaces the form from Send until the server has accepted or refused the case. */
export function QueuedPrescription({draft}) {
  const navigation = useNavigation();
  const texts = useStrings().prescription;
  const {isReadOnly} = useAccount();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={
        <StackHeader title={texts.title} subtitle={draft.patientName}>
          {isOnline && !isReadOnly && <Spinner />}
        </StackHeader>
      }
      footer={<Button variant="tonal" label={texts.done} onPress={() => navigation.goBack()} />}>
      <ScrollContent>
        <DraftSummary draft={draft} />
      </ScrollContent>
    </Screen>
  );
}
