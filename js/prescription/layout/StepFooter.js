import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {useMinTextWidthStyle} from '../../theme/useMinTextWidthStyle';
import {Button} from '../../ui/Button';
import {CollapsibleButton} from '../../ui/CollapsibleButton';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {estimateTotalPrice} from '../form/estimates';
import {useLineFields, usePrescription} from '../form/PrescriptionContext';
import {validatePrescription} from '../form/validation';

function EstimatedTotal() {
  const strings = useStrings();
  const {formatPrice} = useFormatters();
  const {lab, serviceItems} = usePrescription().references;
  const lines = useLineFields(['teeth', 'serviceItemId', 'quantity']);
  const isPriced = lab && serviceItems && lines.some(line => line.serviceItemId);
  return (
    <>
      <Text variant="subtitle" isTabular>
        {isPriced ? formatPrice(estimateTotalPrice(lines, serviceItems), lab.currency) : '–'}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {strings.prescription.estimatedTotal}
      </Text>
    </>
  );
}

/** Subscribes only to the required fields, so that typing optional text does not validate the form. */
function useIsSendable() {
  const {form, references} = usePrescription();
  useWatch({control: form.control, name: ['patientId', 'labId', 'dueDate']});
  useLineFields(['teeth', 'serviceItemId', 'shade', 'quantity']);
  return Object.keys(validatePrescription(form.getValues(), references)).length === 0;
}

/**
 * The footer of a step before Review: summary, Next, and a jump to Review once the prescription can be sent.
 * checkStep() flags what the step still needs, and returns whether it may be left. onNext replaces the next step.
 */
export function StepFooter({summary, checkStep = () => true, onNext}) {
  const texts = useStrings().prescription;
  const {steps} = usePrescription();
  const canJumpToReview = useIsSendable() && steps.position.stepName !== 'details';
  const summaryStyle = useMinTextWidthStyle(100);
  const openNext = onNext ?? steps.openNextStep;
  return (
    <Row isSpread isWrapping>
      <Column aria-live="polite" style={summary ? summaryStyle : styles.total}>
        {summary ?? <EstimatedTotal />}
      </Column>
      <Row style={[styles.buttons, canJumpToReview && styles.twoButtons]}>
        {canJumpToReview && (
          <CollapsibleButton
            collapsedIcon="clipboard-check-outline"
            variant="tonal"
            label={texts.review}
            onPress={() => checkStep() && steps.openPosition({stepName: 'review'})}
            style={styles.reviewButton}
          />
        )}
        <Button label={texts.next} onPress={() => checkStep() && openNext()} style={styles.nextButton} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Without a flexBasis, the buttons wrap below a long amount instead of breaking it.
  total: {flexGrow: 1},
  // Unless they fit in minWidth, Yoga measures growing buttons at maxWidth, and wraps them below the summary.
  buttons: {flexGrow: 1, minWidth: '36%', maxWidth: 240},
  twoButtons: {minWidth: '60%', maxWidth: 360},
  reviewButton: {minWidth: 52, flexGrow: 1, flexShrink: 1},
  nextButton: {flexGrow: 3, flexShrink: 1},
});
