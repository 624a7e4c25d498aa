import {buildFormValues} from '../form/formValues';
import {useReferences} from '../form/useReferences';
import {PrescriptionNotices, getSyncNotice} from '../layout/PrescriptionNotices';
import {PrescriptionSummary} from './PrescriptionSummary';

/** The summary of a stored draft that cannot be edited. */
export function DraftSummary({draft}) {
  const references = useReferences(draft);
  return (
    <>
      <PrescriptionNotices syncNotice={getSyncNotice(draft)} remakeOf={draft.remakeOf} />
      <PrescriptionSummary values={buildFormValues(draft)} references={references} photos={draft.draftPhotos} />
    </>
  );
}
