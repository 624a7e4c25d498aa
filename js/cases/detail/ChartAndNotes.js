import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {ToothChart} from '../../teeth/ToothChart';
import {Card} from '../../ui/Card';
import {LabeledValue} from '../../ui/LabeledValue';
import {describeEnclosures, formatCasePatientDetails} from './describePrescription';

export const ChartAndNotes = memo(function ChartAndNotes({labCase}) {
  const strings = useStrings();
  const fields = [
    {label: strings.caseDetail.notes, value: labCase.notes},
    ...describeEnclosures(labCase, strings),
    {label: strings.caseDetail.patient, value: formatCasePatientDetails(labCase, strings)},
  ].filter(({value}) => value);
  return (
    <>
      <Card style={styles.chartCard}>
        <ToothChart lines={labCase.lineSummaries} />
      </Card>
      {fields.length > 0 && (
        <Card>
          {fields.map(field => (
            <LabeledValue key={field.label} {...field} selectable />
          ))}
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({chartCard: {padding: 8}});
