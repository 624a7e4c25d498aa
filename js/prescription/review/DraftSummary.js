import {memo} from 'react';
import {arePropsDeepEqual} from '../../utilities/arePropsDeepEqual';
import {buildFormValues} from '../form/formValues';
import {useReferences} from '../form/useReferences';
import {PrescriptionNotices, getSyncNotice} from '../layout/PrescriptionNotices';
import {PrescriptionSummary} from './PrescriptionSummary';

// Each change of draft.sync precedes the request that sends the case, and would delay it.
const MemoizedSummary = memo(PrescriptionSummary, arePropsDeepEqual);

/** The summary of a stored draft that cannot be edited. */
export function DraftSummary({draft}) {
  const references = useReferences(draft);
  return (
    <>
      <PrescriptionNotices syncNotice={getSyncNotice(draft)} remakeOf={draft.remakeOf} />
      <MemoizedSummary values={buildFormValues(draft)} references={references} photos={draft.draftPhotos} />
    </>
  );
}
