import {memo, useState} from 'react';
import {GROUP_KINDS} from '../../../functions/domain/prescription';
import {triggerHaptic} from '../../../src/components/Haptics';
import {useStrings} from '../../strings/LocalizationProvider';
import {includesPrimaryTeeth} from '../../teeth/chart/toothStates';
import {RowGroup} from '../../ui/lists/RowGroup';
import {SwitchRow} from '../../ui/lists/SwitchRow';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {buildOptions} from '../../utilities/buildOptions';
import {useLineFields} from '../form/PrescriptionContext';
import {StepColumns} from '../layout/StepColumns';
import {StepFooter} from '../layout/StepFooter';
import {StepScreen} from '../layout/StepScreen';
import {removeLine} from '../lines/lineEdits';
import {useLineEditor} from '../lines/useLineEditor';
import {ChartCard} from './ChartCard';
import {SelectionHint} from './SelectionHint';
import {SelectionSummary} from './SelectionSummary';
import {ToothGroupList} from './ToothGroupList';
import {pressTooth} from './toothSelection';

export const TeethStep = memo(function TeethStep() {
  const texts = useStrings().prescription;
  const lines = useLineFields(['id', 'groupKind', 'teeth', 'ponticTeeth', 'itemName']);
  const {getLines, confirmLines, removalSheet} = useLineEditor();
  const [groupKind, setGroupKind] = useState(lines.at(-1)?.groupKind ?? 'single');
  const [anchorTooth, setAnchorTooth] = useState(null);
  const [errorName, setErrorName] = useState(null);
  const hasSelectedPrimaryTeeth = includesPrimaryTeeth(lines);
  const [hasPrimaryTeeth, setHasPrimaryTeeth] = useState(hasSelectedPrimaryTeeth);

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
    const isComplete = !anchorTooth && lines.length > 0;
    if (!isComplete) {
      reportError(anchorTooth ? 'unfinishedBridge' : 'noTeeth');
    }
    return isComplete;
  }

  return (
    <StepScreen
      toolbar={
        <>
          <SegmentedControl
            label={texts.groupKind}
            options={buildOptions(GROUP_KINDS, texts.groupKinds)}
            value={groupKind}
            onChange={changeGroupKind}
          />
          <SelectionHint selection={{groupKind, lines, anchorTooth}} errorName={errorName} />
        </>
      }
      footer={<StepFooter summary={<SelectionSummary lines={lines} />} checkStep={checkStep} />}>
      <StepColumns
        first={
          <ChartCard
            lines={lines}
            anchorTooth={anchorTooth}
            hasPrimaryTeeth={hasPrimaryTeeth}
            onPressTooth={handlePressTooth}
          />
        }
        second={
          <>
            <RowGroup>
              <SwitchRow
                title={texts.primaryTeeth}
                subtitle={texts.primaryTeethHint}
                value={hasPrimaryTeeth}
                disabled={hasSelectedPrimaryTeeth}
                onChange={setHasPrimaryTeeth}
              />
            </RowGroup>
            <ToothGroupList lines={lines} onRemove={lineId => confirmLines(removeLine(getLines(), lineId))} />
          </>
        }
      />
      {removalSheet}
    </StepScreen>
  );
});
