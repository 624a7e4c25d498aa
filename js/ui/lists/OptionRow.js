import {Icon} from '../Icon';
import {ListRow} from './ListRow';

/** A ListRow that is one choice of a radio group. */
export function OptionRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
      {...rowProps}
    />
  );
}
