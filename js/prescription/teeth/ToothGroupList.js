import {memo, useDeferredValue} from 'react';
import {formatPontics} from '../../restorations/describeLine';
import {useStrings} from '../../strings/LocalizationProvider';
import {useToothFormatters} from '../../teeth/useToothFormatters';
import {IconButton} from '../../ui/IconButton';
import {ListRow} from '../../ui/lists/ListRow';
import {RowGroup} from '../../ui/lists/RowGroup';
import {SectionHeader} from '../../ui/SectionHeader';
import {joinDetails} from '../../utilities/joinDetails';
import {useToothGroups} from './useToothGroups';

function ToothGroupRow({line, onRemove}) {
  const strings = useStrings();
  const {formatGroupTitle, formatToothNumbers, formatTeethInWords} = useToothFormatters();
  const {itemName, teeth} = line;
  const title = formatGroupTitle(line);
  const ponticsText = formatPontics(line, strings, formatToothNumbers);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(itemName, formatTeethInWords(teeth), ponticsText)}
      trailing={
        <IconButton
          icon="close"
          size={20}
          color="onSurfaceVariant"
          label={strings.prescription.removeGroup(title)}
          onPress={() => onRemove(line.id)}
        />
      }
    />
  );
}

const ToothGroupRows = memo(function ToothGroupRows({lines, onRemove}) {
  const strings = useStrings();
  const {notationName} = useToothFormatters();
  return (
    lines.length > 0 && (
      <>
        <SectionHeader title={strings.prescription.selectedGroups} detail={notationName} />
        <RowGroup>
          {lines.map(line => (
            <ToothGroupRow key={line.id} line={line} onRemove={onRemove} />
          ))}
        </RowGroup>
      </>
    )
  );
});

/** It updates after the chart has been painted. */
export function ToothGroupList({onRemove}) {
  const lines = useDeferredValue(useToothGroups());
  return <ToothGroupRows lines={lines} onRemove={onRemove} />;
}
