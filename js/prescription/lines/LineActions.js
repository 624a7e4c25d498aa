import {useState} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {ListRow} from '../../ui/lists/ListRow';
import {RowGroup} from '../../ui/lists/RowGroup';
import {SaveTemplateRow} from '../templates/SaveTemplateRow';
import {addLineOnSameTeeth, removeLine, splitLine} from './lineEdits';
import {SplitLineSheet} from './SplitLineSheet';
import {useLineEditor} from './useLineEditor';

export function LineActions({line, serviceItem, onLineAdded}) {
  const texts = useStrings().prescription;
  const {getLines, setLines, confirmLines, removalSheet} = useLineEditor();
  const [isSplitting, setIsSplitting] = useState(false);

  function splitTeeth(toothGroups) {
    setIsSplitting(false);
    setLines(splitLine(getLines(), line.id, toothGroups));
  }

  function addLine() {
    if (setLines(addLineOnSameTeeth(getLines(), line.id))) {
      onLineAdded();
    }
  }

  return (
    <>
      <RowGroup>
        {line.groupKind === 'single' && line.teeth.length > 1 && (
          <ListRow
            icon="call-split"
            title={texts.splitLine}
            subtitle={texts.splitLineHint}
            onPress={() => setIsSplitting(true)}
          />
        )}
        <ListRow icon="plus" title={texts.addLine} subtitle={texts.addLineHint} onPress={addLine} />
        {serviceItem && <SaveTemplateRow lineId={line.id} serviceItem={serviceItem} />}
        {getLines().length > 1 && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={texts.removeLine}
            hasChevron={false}
            onPress={() => confirmLines(removeLine(getLines(), line.id))}
          />
        )}
      </RowGroup>
      {isSplitting && <SplitLineSheet teeth={line.teeth} onSplit={splitTeeth} onClose={() => setIsSplitting(false)} />}
      {removalSheet}
    </>
  );
}
