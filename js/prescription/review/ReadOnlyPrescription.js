import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/screen/Screen';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {StackHeader} from '../../ui/screen/StackHeader';
import {DraftSummary} from './DraftSummary';

/** Replaces the form while the subscription has lapsed. */
export function ReadOnlyPrescription({draft, isStored}) {
  const texts = useStrings().prescription;
  return (
    <Screen
      header={<StackHeader title={texts.title} subtitle={draft.patientName} />}
      footer={isStored && <Button icon="send-outline" label={texts.send} disabled />}>
      {isStored ? (
        <ScrollContent>
          <DraftSummary draft={draft} />
        </ScrollContent>
      ) : (
        <EmptyState icon="lock-outline" tone="neutral" {...texts.readOnly} />
      )}
    </Screen>
  );
}
