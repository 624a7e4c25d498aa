import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/lists/ListRow';

/** An empty state that is small enough to share the step with the other picker. action takes Button props. */
export function EmptyPickerCard({icon, title, message, action}) {
  return (
    <Card gap={4}>
      <ListRow icon={icon} title={title} subtitle={message} />
      <Button variant="tonal" icon="plus" isCompact {...action} />
    </Card>
  );
}
