import {RadioMark} from '../RadioMark';
import {ListRow} from './ListRow';

/** A ListRow that is one choice of a radio group. */
export function OptionRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={<RadioMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
