import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/screen/Screen';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {StackHeader} from '../../ui/screen/StackHeader';
import {DraftSummary} from './DraftSummary';

/** Replaces the form while the subscription has lapsed. */
export function ReadOnlyPrescription({draft, isStored}) {
  const strings = useStrings().prescription;
  return (
    <Screen
      header={<StackHeader title={strings.title} subtitle={draft.patientName} />}
      footer={isStored && <Button icon="send-outline" label={strings.send} disabled />}>
      {isStored ? (
        <ScrollContent>
          <DraftSummary draft={draft} />
        </ScrollContent>
      ) : (
        <EmptyState icon="lock-outline" tone="neutral" {...strings.readOnly} />
      )}
    </Screen>
  );
}
