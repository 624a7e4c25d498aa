import {memo} from 'react';
import {View} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {createUseStyles} from '../../theme/createUseStyles';
import {RADII} from '../../theme/metrics';
import {CollapsibleButton} from '../../ui/CollapsibleButton';
import {Row} from '../../ui/Layout';
import {StackHeader} from '../../ui/screen/StackHeader';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {useAction} from '../../ui/useAction';
import {joinDetails} from '../../utilities/joinDetails';
import {useFieldValue, usePrescription} from '../form/PrescriptionContext';
import {STEP_NAMES} from '../form/steps';
import {DeleteDraftButton} from './DeleteDraftButton';

export const StepHeader = memo(function StepHeader({stepName}) {
  const styles = useStyles();
  const texts = useStrings().prescription;
  const showToast = useShowToast();
  const {steps, draftWriter, isResumed} = usePrescription();
  const patientName = useFieldValue('patientName');
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const saveAction = useAction(draftWriter.saveDraft, {
    requiresNetwork: false,
    onSuccess: () => {
      showToast(texts.draftSaved);
      steps.closeForm();
    },
  });

  return (
    <>
      <StackHeader
        title={texts.steps[stepName]}
        subtitle={joinDetails(texts.stepOfCount(stepIndex + 1, STEP_NAMES.length), patientName)}>
        {isResumed && <DeleteDraftButton patientName={patientName} />}
        <CollapsibleButton
          collapsedIcon="content-save-outline"
          variant="text"
          label={texts.saveDraft}
          disabled={!patientName}
          onPress={() => saveAction.run()}
        />
      </StackHeader>
      <Row aria-hidden gap={4} style={styles.progress}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
    </>
  );
});

const useStyles = createUseStyles(({colors}) => ({
  progress: {marginBottom: 10},
  segment: {flex: 1, height: 4, borderRadius: RADII.full, backgroundColor: colors.outlineVariant},
  reachedSegment: {backgroundColor: colors.brand},
}));
