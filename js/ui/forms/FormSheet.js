import {useState} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

/** A Sheet that asks before it closes while its form isDirty. */
export function FormSheet({isDirty, onClose, ...sheetProps}) {
  const strings = useStrings();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const resumeEditing = () => setIsConfirmingDiscard(false);

  if (!isConfirmingDiscard) {
    return <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose} />;
  }
  // The question replaces the form inside the same Modal, since iOS presents one Modal per view controller.
  return (
    <Sheet
      title={strings.common.discardTitle}
      onClose={resumeEditing}
      footer={
        <ButtonRow>
          <Button label={strings.common.keepEditing} variant="tonal" onPress={resumeEditing} />
          <Button label={strings.common.discard} variant="danger" onPress={onClose} />
        </ButtonRow>
      }>
      <Text color="onSurfaceVariant">{strings.common.discardMessage}</Text>
    </Sheet>
  );
}
