import {MAX_MATERIAL_DETAIL_LENGTH} from '../../../functions/domain/limits';
import {findServiceItem} from '../../../functions/domain/serviceItem';
import {triggerHaptic} from '../../../src/components/Haptics';
import {DesignDetailsFields} from '../../restorations/DesignDetailsFields';
import {ShadeCard} from '../../restorations/ShadeCard';
import {useStrings} from '../../strings/LocalizationProvider';
import {Card} from '../../ui/Card';
import {TextField} from '../../ui/forms/TextField';
import {FormFieldError} from '../form/FormFieldError';
import {usePrescription} from '../form/PrescriptionContext';
import {ItemPicker} from '../items/ItemPicker';
import {StepColumns} from '../layout/StepColumns';
import {applyTemplate} from '../templates/templateFields';
import {TemplatePicker} from '../templates/TemplatePicker';
import {LineActions} from './LineActions';
import {replaceLine, setServiceItem} from './lineEdits';
import {useLineEditor} from './useLineEditor';

/** Edits one line. line holds its id, groupKind, teeth and serviceItemId; each field watches its own value. */
export function LineFields({line, lineIndex, onLineAdded}) {
  const strings = useStrings();
  const {form, references} = usePrescription();
  const {getLines, setLines} = useLineEditor();
  const {control} = form;
  const prefix = `lines.${lineIndex}.`;
  const serviceItem = findServiceItem(references.serviceItems, line);

  function updateLine(buildNextLine) {
    triggerHaptic('selection');
    setLines(replaceLine(getLines(), line.id, buildNextLine));
  }

  return (
    <StepColumns
      first={
        <>
          <TemplatePicker onApply={template => updateLine(formLine => applyTemplate(formLine, template))} />
          <ItemPicker line={line} onSelect={item => updateLine(formLine => setServiceItem(formLine, item))} />
          <FormFieldError name={`${prefix}serviceItemId`} />
          <ShadeCard control={control} prefix={prefix} restorationType={serviceItem?.restorationType} />
        </>
      }
      second={
        <>
          <Card>
            {serviceItem?.pricingUnit === 'item' && (
              <TextField
                control={control}
                name={`${prefix}quantity`}
                label={strings.prescription.quantity}
                inputMode="numeric"
                enterKeyHint="done"
                selectTextOnFocus
              />
            )}
            <TextField
              control={control}
              name={`${prefix}materialDetail`}
              label={strings.restorations.fields.materialDetail}
              maxLength={MAX_MATERIAL_DETAIL_LENGTH}
              enterKeyHint="done"
            />
          </Card>
          <DesignDetailsFields control={control} prefix={prefix} restorationType={serviceItem?.restorationType} />
          <LineActions line={line} serviceItem={serviceItem} onLineAdded={onLineAdded} />
        </>
      }
    />
  );
}
