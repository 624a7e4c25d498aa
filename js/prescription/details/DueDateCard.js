import {addDays} from '../../../functions/domain/dates';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {Card} from '../../ui/Card';
import {DateField} from '../../ui/forms/DateField';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {getDueDate, getTurnaroundDate} from '../form/estimates';
import {useFieldValue, useLineFields, usePrescription} from '../form/PrescriptionContext';

function TurnaroundHint({dueDate, turnaroundDate}) {
  const texts = useStrings().prescription;
  const dateText = useFormatters().formatDate(turnaroundDate);
  if (dueDate < turnaroundDate) {
    return <Notice role="status" tone="warning" icon="clock-alert-outline" message={texts.earlyDateHint(dateText)} />;
  }
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {texts.turnaroundHint(dateText)}
    </Text>
  );
}

export function DueDateCard() {
  const strings = useStrings();
  const {form, references} = usePrescription();
  const lines = useLineFields(['serviceItemId']);
  const dueDate = getDueDate({dueDate: useFieldValue('dueDate'), lines}, references);
  const turnaroundDate = getTurnaroundDate(lines, references);
  return (
    <Card gap={8}>
      <DateField
        control={form.control}
        name="dueDate"
        label={strings.prescription.dueDate}
        fallbackDate={dueDate}
        minimumDate={addDays(references.today, 1)}
      />
      {turnaroundDate && <TurnaroundHint dueDate={dueDate} turnaroundDate={turnaroundDate} />}
    </Card>
  );
}
