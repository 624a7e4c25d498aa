import {memo, useState} from 'react';
import {useLineFields, usePrescription} from '../form/PrescriptionContext';
import {findLineError, validatePrescription} from '../form/validation';
import {StepBody} from '../layout/StepBody';
import {StepFooter} from '../layout/StepFooter';
import {LineFields} from './LineFields';
import {LineTabs} from './LineTabs';

export const LinesStep = memo(function LinesStep() {
  const {form, references, steps} = usePrescription();
  const lines = useLineFields(['id', 'groupKind', 'teeth', 'serviceItemId']);

  function findUnfinishedIndex(startIndex) {
    const fieldErrors = validatePrescription(form.getValues(), references);
    return [...lines.keys()].slice(startIndex).find(index => findLineError(fieldErrors, index));
  }

  const [selectedIndex, setSelectedIndex] = useState(() => steps.position.lineIndex ?? findUnfinishedIndex(0) ?? 0);
  const lineIndex = Math.min(selectedIndex, lines.length - 1);
  const line = lines[lineIndex];

  function openNextLineOrStep() {
    const nextIndex = findUnfinishedIndex(lineIndex + 1);
    if (nextIndex === undefined) {
      steps.openNextStep();
    } else {
      setSelectedIndex(nextIndex);
    }
  }

  return (
    <StepBody
      contentKey={`${lineIndex}:${line?.id}`}
      toolbar={line && <LineTabs lines={lines} lineIndex={lineIndex} onChange={setSelectedIndex} />}
      footer={<StepFooter onNext={openNextLineOrStep} />}>
      {line && <LineFields line={line} lineIndex={lineIndex} onLineAdded={() => setSelectedIndex(lineIndex + 1)} />}
    </StepBody>
  );
});
