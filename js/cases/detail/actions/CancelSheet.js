import {useStrings} from '../../../strings/LocalizationProvider';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import {useIdempotentAction} from '../../../ui/useIdempotentAction';
import {transitionCase} from '../../caseActions';
import {useCopyCase} from './useCopyCase';

function CancellationSheet({labCase, texts, performCancellation, onClose}) {
  const strings = useStrings();
  const cancelAction = useIdempotentAction(performCancellation, {onSuccess: onClose});
  return (
    <ConfirmSheet
      title={texts.title(labCase.caseNumber)}
      message={texts.message(labCase.labName, labCase.patientName)}
      confirmLabel={texts.confirm}
      cancelLabel={strings.caseDetail.cancel.keep}
      isBusy={cancelAction.isPending}
      onConfirm={() => cancelAction.run({caseId: labCase.id, toStatus: 'cancelled'})}
      onClose={onClose}
    />
  );
}

export function CancelSheet({labCase, onClose}) {
  const texts = useStrings().caseDetail.cancel;
  return <CancellationSheet labCase={labCase} texts={texts} performCancellation={transitionCase} onClose={onClose} />;
}

export function ChangeLabSheet({labCase, queries, onClose}) {
  const texts = useStrings().caseDetail.changeLab;
  const copyCase = useCopyCase(labCase, queries);

  // Cancelling first keeps the work from being open at two labs. If the copy fails, the cancelled case still offers it.
  async function cancelAndCopyCase(services, request) {
    await transitionCase(services, request);
    await copyCase();
  }

  return (
    <CancellationSheet labCase={labCase} texts={texts} performCancellation={cancelAndCopyCase} onClose={onClose} />
  );
}
