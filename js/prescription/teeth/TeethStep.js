import {memo, useState} from 'react';
import {GROUP_KINDS} from '../../../functions/domain/prescription';
import {triggerHaptic} from '../../../src/components/Haptics';
import {useStrings} from '../../strings/LocalizationProvider';
import {includesPrimaryTeeth} from '../../teeth/chart/toothStates';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {buildOptions} from '../../utilities/buildOptions';
import {StepBody} from '../layout/StepBody';
import {StepColumns} from '../layout/StepColumns';
import {StepFooter} from '../layout/StepFooter';
import {removeLine} from '../lines/lineEdits';
import {useLineEditor} from '../lines/useLineEditor';
import {ChartCard} from './ChartCard';
import {PrimaryTeethSwitch} from './PrimaryTeethSwitch';
import {SelectionHint} from './SelectionHint';
import {SelectionSummary} from './SelectionSummary';
import {ToothGroupList} from './ToothGroupList';
import {pressTooth} from './toothSelection';

/** Its parts watch the lines themselves, so that a tooth tap does not render the step's frame again. */
export const TeethStep = memo(function TeethStep() {
  const texts = useStrings().prescription;
  const {getLines, confirmLines, removalSheet} = useLineEditor();
  const [groupKind, setGroupKind] = useState(() => getLines().at(-1)?.groupKind ?? 'single');
  const [anchorTooth, setAnchorTooth] = useState(null);
  const [errorName, setErrorName] = useState(null);
  const [hasPrimaryTeeth, setHasPrimaryTeeth] = useState(() => includesPrimaryTeeth(getLines()));

  function reportError(nextErrorName) {
    setErrorName(nextErrorName);
    if (nextErrorName) {
      triggerHaptic('error');
    }
  }

  function changeGroupKind(nextGroupKind) {
    setGroupKind(nextGroupKind);
    setAnchorTooth(null);
    setErrorName(null);
  }

  function handlePressTooth(toothNumber) {
    const selection = pressTooth({groupKind, lines: getLines(), anchorTooth}, toothNumber);
    confirmLines(selection.lines);
    setAnchorTooth(selection.anchorTooth);
    reportError(selection.errorName);
  }

  function checkStep() {
    const isComplete = !anchorTooth && getLines().length > 0;
    if (!isComplete) {
      reportError(anchorTooth ? 'unfinishedBridge' : 'noTeeth');
    }
    return isComplete;
  }

  return (
    <StepBody
      toolbar={
        <>
          <SegmentedControl
            label={texts.groupKind}
            options={buildOptions(GROUP_KINDS, texts.groupKinds)}
            value={groupKind}
            onChange={changeGroupKind}
          />
          <SelectionHint groupKind={groupKind} anchorTooth={anchorTooth} errorName={errorName} />
        </>
      }
      footer={<StepFooter summary={<SelectionSummary />} checkStep={checkStep} />}>
      <StepColumns
        first={
          <ChartCard anchorTooth={anchorTooth} hasPrimaryTeeth={hasPrimaryTeeth} onPressTooth={handlePressTooth} />
        }
        second={
          <>
            <PrimaryTeethSwitch value={hasPrimaryTeeth} onChange={setHasPrimaryTeeth} />
            <ToothGroupList onRemove={lineId => confirmLines(removeLine(getLines(), lineId))} />
          </>
        }
      />
      {removalSheet}
    </StepBody>
  );
});
