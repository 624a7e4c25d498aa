import {PhotoGrid} from '../../photos/PhotoGrid';
import {LinesCard} from '../../restorations/LinesCard';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {Card} from '../../ui/Card';
import {SectionHeader} from '../../ui/SectionHeader';
import {joinDetails} from '../../utilities/joinDetails';
import {getDueDate, resolveLine} from '../form/estimates';
import {NotesSection} from './NotesSection';
import {SummaryRow} from './SummaryRow';

/** Everything in the form's values, as the lab will receive it. With onEdit(stepName), each part has an Edit link. */
export function PrescriptionSummary({values, references, photos, onEdit, renderLineAction}) {
  const {prescription: strings, cases: caseStrings, common: commonStrings} = useStrings();
  const {formatDate} = useFormatters();
  const {patient, lab, serviceItems} = references;
  const patientText = joinDetails(patient?.fullName ?? values.patientName, patient?.birthYear);
  const lines = values.lines.map(line =>
    resolveLine({...line, itemName: line.itemName || caseStrings.noItem}, serviceItems),
  );

  function buildEditAction(stepName, title) {
    return (
      onEdit && {
        label: commonStrings.edit,
        'aria-label': strings.editSection(title),
        onPress: () => onEdit(stepName),
      }
    );
  }

  return (
    <>
      <Card gap={6}>
        <SummaryRow
          icon="account-outline"
          label={strings.patient}
          value={patientText || caseStrings.noPatient}
          action={buildEditAction('patient', strings.patient)}
        />
        <SummaryRow
          icon="flask-outline"
          label={strings.lab}
          value={(lab?.name ?? values.labName) || caseStrings.noLab}
          action={buildEditAction('patient', strings.lab)}
        />
        <SummaryRow
          icon="calendar-outline"
          label={strings.dueDate}
          value={formatDate(getDueDate(values, references))}
          action={buildEditAction('details', strings.dueDate)}
        />
      </Card>
      {lines.length > 0 && (
        <>
          <SectionHeader title={strings.restorations} action={buildEditAction('lines', strings.restorations)} />
          <LinesCard
            lines={lines}
            currency={lab?.currency}
            totalLabel={strings.estimatedTotal}
            renderLineAction={renderLineAction}
          />
        </>
      )}
      <SectionHeader
        title={photos.length > 0 ? strings.photoCount(photos.length) : strings.noPhotos}
        action={buildEditAction('photos', strings.steps.photos)}
      />
      <PhotoGrid photos={photos} columnCount={4} />
      <NotesSection values={values} action={buildEditAction('details', strings.notesAndEnclosures)} />
    </>
  );
}
