import {useOutbox} from '../../outbox/OutboxProvider';
import {PhotoAttachments} from '../../photos/PhotoAttachments';
import {useAction} from '../../ui/useAction';
import {StepFooter} from '../layout/StepFooter';
import {StepScreen} from '../layout/StepScreen';

export function PhotosStep({photos, photoImport}) {
  const outbox = useOutbox();
  const removeAction = useAction((services, photo) => outbox.removePhoto(photo), {requiresNetwork: false});
  return (
    <StepScreen footer={<StepFooter />}>
      <PhotoAttachments photos={photos} photoImport={photoImport} onRemove={removeAction.run} />
    </StepScreen>
  );
}
