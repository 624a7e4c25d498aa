import {Screen} from '../../ui/screen/Screen';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {useFieldValue, usePrescription} from '../form/PrescriptionContext';
import {PrescriptionNotices} from './PrescriptionNotices';
import {StepHeader} from './StepHeader';

/** The frame of a step. A new contentKey remounts the content, scrolled to the top. */
export function StepScreen({toolbar, footer, contentKey, children}) {
  const {syncNotice} = usePrescription();
  const remakeOf = useFieldValue('remakeOf');
  return (
    <Screen header={<StepHeader />} toolbar={toolbar} footer={footer}>
      <ScrollContent key={contentKey}>
        <PrescriptionNotices syncNotice={syncNotice} remakeOf={remakeOf} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
