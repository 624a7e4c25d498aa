import {describeEnclosures} from '../../cases/detail/describePrescription';
import {useStrings} from '../../strings/LocalizationProvider';
import {Card} from '../../ui/Card';
import {LabeledValue} from '../../ui/LabeledValue';
import {SectionHeader} from '../../ui/SectionHeader';

export function NotesSection({values, action}) {
  const strings = useStrings();
  const {notes: notesLabel, notesAndEnclosures, noNotes} = strings.prescription;
  const notesRow = {label: notesLabel, value: values.notes.trim()};
  const rows = [notesRow, ...describeEnclosures(values, strings)].filter(row => row.value);
  return (
    <>
      <SectionHeader title={rows.length > 0 ? notesAndEnclosures : noNotes} action={action} />
      {rows.length > 0 && (
        <Card>
          {rows.map(row => (
            <LabeledValue key={row.label} {...row} />
          ))}
        </Card>
      )}
    </>
  );
}
