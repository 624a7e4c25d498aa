import {useStrings} from '../../../strings/LocalizationProvider';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import {useIdempotentAction} from '../../../ui/useIdempotentAction';
import {transitionCase} from '../../caseActions';
import {useCopyCase} from './useCopyCase';

function CancellationSheet({labCase, labels, performCancellation, onClose}) {
  const strings = useStrings();
  const cancelAction = useIdempotentAction(performCancellation, {onSuccess: onClose});
  return (
    <ConfirmSheet
      title={labels.title(labCase.caseNumber)}
      message={labels.message(labCase.labName, labCase.patientName)}
      confirmLabel={labels.confirm}
      cancelLabel={strings.caseDetail.cancel.keep}
      isBusy={cancelAction.isPending}
      onConfirm={() => cancelAction.run({caseId: labCase.id, toStatus: 'cancelled'})}
      onClose={onClose}
    />
  );
}

export function CancelSheet({labCase, onClose}) {
  const labels = useStrings().caseDetail.cancel;
  return <CancellationSheet labCase={labCase} labels={labels} performCancellation={transitionCase} onClose={onClose} />;
}

export function ChangeLabSheet({labCase, queries, onClose}) {
  const labels = useStrings().caseDetail.changeLab;
  const copyCase = useCopyCase(labCase, queries);

  // Cancelling first keeps the work from being open at two labs. If the copy fails, the cancelled case still offers it.
  async function cancelAndCopyCase(services, request) {
    await transitionCase(services, request);
    await copyCase();
  }

  return (
    <CancellationSheet labCase={labCase} labels={labels} performCancellation={cancelAndCopyCase} onClose={onClose} />
  );
}
