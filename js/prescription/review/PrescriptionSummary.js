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
  const {prescription: texts, cases: caseTexts, common: commonTexts} = useStrings();
  const {formatDate} = useFormatters();
  const {patient, lab, serviceItems} = references;
  const patientText = joinDetails(patient?.fullName ?? values.patientName, patient?.birthYear);
  const lines = values.lines.map(line =>
    resolveLine({...line, itemName: line.itemName || caseTexts.noItem}, serviceItems),
  );

  function buildEditAction(stepName, title) {
    return (
      onEdit && {
        label: commonTexts.edit,
        'aria-label': texts.editSection(title),
        onPress: () => onEdit(stepName),
      }
    );
  }

  return (
    <>
      <Card gap={6}>
        <SummaryRow
          icon="account-outline"
          label={texts.patient}
          value={patientText || caseTexts.noPatient}
          action={buildEditAction('patient', texts.patient)}
        />
        <SummaryRow
          icon="flask-outline"
          label={texts.lab}
          value={(lab?.name ?? values.labName) || caseTexts.noLab}
          action={buildEditAction('patient', texts.lab)}
        />
        <SummaryRow
          icon="calendar-outline"
          label={texts.dueDate}
          value={formatDate(getDueDate(values, references))}
          action={buildEditAction('details', texts.dueDate)}
        />
      </Card>
      {lines.length > 0 && (
        <>
          <SectionHeader title={texts.restorations} action={buildEditAction('lines', texts.restorations)} />
          <LinesCard
            lines={lines}
            currency={lab?.currency}
            totalLabel={texts.estimatedTotal}
            renderLineAction={renderLineAction}
          />
        </>
      )}
      <SectionHeader
        title={photos.length > 0 ? texts.photoCount(photos.length) : texts.noPhotos}
        action={buildEditAction('photos', texts.steps.photos)}
      />
      <PhotoGrid photos={photos} columnCount={4} />
      <NotesSection values={values} action={buildEditAction('details', texts.notesAndEnclosures)} />
    </>
  );
}
