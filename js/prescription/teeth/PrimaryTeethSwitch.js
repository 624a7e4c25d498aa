import {useWatch} from 'react-hook-form';
import {useStrings} from '../../strings/LocalizationProvider';
import {includesPrimaryTeeth} from '../../teeth/chart/toothStates';
import {RowGroup} from '../../ui/lists/RowGroup';
import {SwitchRow} from '../../ui/lists/SwitchRow';
import {usePrescription} from '../form/PrescriptionContext';

export function PrimaryTeethSwitch({value, onChange}) {
  const texts = useStrings().prescription;
  const {control} = usePrescription().form;
  const hasSelectedPrimaryTeeth = useWatch({control, name: 'lines', compute: includesPrimaryTeeth});
  return (
    <RowGroup>
      <SwitchRow
        title={texts.primaryTeeth}
        subtitle={texts.primaryTeethHint}
        value={value}
        disabled={hasSelectedPrimaryTeeth}
        onChange={onChange}
      />
    </RowGroup>
  );
}
