import {useOutbox} from '../../outbox/OutboxProvider';
import {PhotoAttachments} from '../../photos/PhotoAttachments';
import {useAction} from '../../ui/useAction';
import {StepBody} from '../layout/StepBody';
import {StepFooter} from '../layout/StepFooter';

export function PhotosStep({photos, photoImport}) {
  const outbox = useOutbox();
  const removeAction = useAction((services, photo) => outbox.removePhoto(photo), {requiresNetwork: false});
  return (
    <StepBody footer={<StepFooter />}>
      <PhotoAttachments photos={photos} photoImport={photoImport} onRemove={removeAction.run} />
    </StepBody>
  );
}
