import {ScreenBody} from '../../ui/screen/Screen';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {useFieldValue, usePrescription} from '../form/PrescriptionContext';
import {PrescriptionNotices} from './PrescriptionNotices';

export function StepNotices() {
  const {syncNotice} = usePrescription();
  const remakeOf = useFieldValue('remakeOf');
  return <PrescriptionNotices syncNotice={syncNotice} remakeOf={remakeOf} />;
}

/** A step's part of the screen, below the shared header. A new contentKey remounts the content, scrolled to the top. */
export function StepBody({toolbar, footer, contentKey, children}) {
  return (
    <ScreenBody toolbar={toolbar} footer={footer}>
      <ScrollContent key={contentKey}>
        <StepNotices />
        {children}
      </ScrollContent>
    </ScreenBody>
  );
}
