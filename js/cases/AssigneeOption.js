import {Avatar} from '../ui/Avatar';
import {OptionRow} from '../ui/lists/OptionRow';
import {Spinner} from '../ui/Spinner';

/** An OptionRow for a person. Its icon prop replaces the avatar. */
export function AssigneeOption({name, workload, isBusy, ...rowProps}) {
  return (
    <OptionRow
      aria-busy={isBusy}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={workload}
      {...(isBusy && {trailing: <Spinner />})}
      {...rowProps}
    />
  );
}
