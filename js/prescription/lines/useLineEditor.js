import {useState} from 'react';
import {MAX_LINE_COUNT} from '../../../functions/domain/limits';
import {useStrings} from '../../strings/LocalizationProvider';
import {useToothFormatters} from '../../teeth/useToothFormatters';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {usePrescription} from '../form/PrescriptionContext';
import {isBlankLine} from './lineEdits';

/**
 * Changes the form's lines. setLines(nextLines) returns false when they exceed the limit. confirmLines(nextLines)
 * first asks if a line with an item, a shade or details would be removed; the caller renders removalSheet.
 */
export function useLineEditor() {
  const strings = useStrings();
  const showToast = useShowToast();
  const {formatGroupTitle} = useToothFormatters();
  const {form} = usePrescription();
  const [removal, setRemoval] = useState(null);
  const getLines = () => form.getValues('lines');

  function setLines(nextLines) {
    if (nextLines.length > MAX_LINE_COUNT) {
      showToast(strings.validation['too-many-lines'](MAX_LINE_COUNT));
      return false;
    }
    form.setValue('lines', nextLines);
    if (form.formState.isSubmitted) {
      form.trigger();
    }
    return true;
  }

  function confirmLines(nextLines) {
    const removedLine = getLines().find(line => !isBlankLine(line) && !nextLines.some(({id}) => id === line.id));
    if (removedLine) {
      setRemoval({removedLine, nextLines});
    } else {
      setLines(nextLines);
    }
  }

  const removalSheet = removal && (
    <ConfirmSheet
      title={strings.prescription.removeLineTitle(formatGroupTitle(removal.removedLine))}
      message={strings.prescription.removeLineMessage}
      confirmLabel={strings.prescription.remove}
      onConfirm={() => {
        setRemoval(null);
        setLines(removal.nextLines);
      }}
      onClose={() => setRemoval(null)}
    />
  );

  return {getLines, setLines, confirmLines, removalSheet};
}
