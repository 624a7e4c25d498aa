import {memo} from 'react';
import {useController} from 'react-hook-form';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../../../functions/domain/limits';
import {ENCLOSURES, REMAKE_REASONS} from '../../../functions/domain/prescription';
import {useStrings} from '../../strings/LocalizationProvider';
import {Card} from '../../ui/Card';
import {TextField} from '../../ui/forms/TextField';
import {TileField} from '../../ui/forms/TileField';
import {SwitchRow} from '../../ui/lists/SwitchRow';
import {buildOptions} from '../../utilities/buildOptions';
import {useFieldValue, usePrescription} from '../form/PrescriptionContext';
import {StepBody} from '../layout/StepBody';
import {StepColumns} from '../layout/StepColumns';
import {StepFooter} from '../layout/StepFooter';
import {DueDateCard} from './DueDateCard';

function NotesCard({control}) {
  const strings = useStrings();
  const remakeOf = useFieldValue('remakeOf');
  return (
    <Card>
      {remakeOf && (
        <TileField
          control={control}
          name="remakeOf.reason"
          label={strings.prescription.remakeReason}
          options={buildOptions(REMAKE_REASONS, strings.restorations.remakeReasons)}
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={strings.prescription.notes}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
    </Card>
  );
}

function EnclosuresCard({control}) {
  const strings = useStrings();
  const {field: disinfected} = useController({control, name: 'disinfected'});
  return (
    <Card>
      <TileField
        control={control}
        name="enclosures"
        selection="multiple"
        label={strings.prescription.enclosures}
        options={buildOptions(ENCLOSURES, strings.restorations.enclosures)}
      />
      <SwitchRow
        title={strings.prescription.disinfected}
        subtitle={strings.prescription.disinfectedHint}
        value={disinfected.value}
        onChange={disinfected.onChange}
      />
      <TextField
        control={control}
        name="scanReference"
        label={strings.prescription.scanReference}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Card>
  );
}

export const DetailsStep = memo(function DetailsStep() {
  const {control} = usePrescription().form;
  return (
    <StepBody footer={<StepFooter />}>
      <StepColumns
        first={
          <>
            <DueDateCard />
            <NotesCard control={control} />
          </>
        }
        second={<EnclosuresCard control={control} />}
      />
    </StepBody>
  );
});
