import {getLinesTeeth} from '../../../functions/domain/teeth';
import {useStrings} from '../../strings/LocalizationProvider';
import {useToothFormatters} from '../../teeth/useToothFormatters';
import {Text} from '../../ui/Text';
import {joinDetails} from '../../utilities/joinDetails';
import {useToothGroups} from './useToothGroups';

export function SelectionSummary() {
  const lines = useToothGroups();
  const strings = useStrings();
  const {notationName, formatGroupTitle, formatToothNumbers} = useToothFormatters();
  const toothCount = getLinesTeeth(lines).length;
  const groupTitles = lines.map(line =>
    line.groupKind === 'single' ? formatToothNumbers(line.teeth) : formatGroupTitle(line),
  );
  return (
    <>
      <Text variant="subtitle">
        {toothCount > 0 ? strings.teeth.toothCount(toothCount) : strings.prescription.noTeeth}
        <Text variant="captionStrong" color="onSurfaceVariant">
          {` · ${notationName}`}
        </Text>
      </Text>
      {toothCount > 0 && (
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {joinDetails(...new Set(groupTitles))}
        </Text>
      )}
    </>
  );
}
