import {useForm, useWatch} from 'react-hook-form';
import {useStrings} from '../../strings/LocalizationProvider';
import {useToothFormatters} from '../../teeth/useToothFormatters';
import {Button} from '../../ui/Button';
import {ButtonRow} from '../../ui/ButtonRow';
import {TileField} from '../../ui/forms/TileField';
import {Sheet} from '../../ui/Sheet';

/** Divides teeth into two groups, or into one group per tooth, and passes the groups to onSplit. */
export function SplitLineSheet({teeth, onSplit, onClose}) {
  const texts = useStrings().prescription;
  const {notationName, formatToothNumbers} = useToothFormatters();
  const {control} = useForm({defaultValues: {selectedTeeth: []}});
  const selectedTeeth = useWatch({control, name: 'selectedTeeth'});
  const movedTeeth = teeth.filter(toothNumber => selectedTeeth.includes(toothNumber));
  const keptTeeth = teeth.filter(toothNumber => !selectedTeeth.includes(toothNumber));

  return (
    <Sheet
      title={texts.splitLine}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={texts.splitAll}
            onPress={() => onSplit(teeth.map(toothNumber => [toothNumber]))}
          />
          <Button
            label={texts.splitSelected}
            disabled={movedTeeth.length === 0 || keptTeeth.length === 0}
            onPress={() => onSplit([keptTeeth, movedTeeth])}
          />
        </ButtonRow>
      }>
      <TileField
        control={control}
        name="selectedTeeth"
        selection="multiple"
        label={texts.splitTeeth(notationName)}
        options={teeth.map(toothNumber => ({value: toothNumber, label: formatToothNumbers([toothNumber])}))}
      />
    </Sheet>
  );
}
