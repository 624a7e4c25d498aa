import {Avatar} from '../ui/Avatar';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/lists/ListRow';
import {Spinner} from '../ui/Spinner';

/** A radio row. An icon replaces the avatar of an option that is not a person. */
export function AssigneeOption({name, workload, isSelected, isBusy, ...rowProps}) {
  const radioIcon = isSelected ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="outline" />
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-busy={isBusy}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={workload}
      trailing={isBusy ? <Spinner /> : radioIcon}
      hasChevron={false}
      {...rowProps}
    />
  );
}
