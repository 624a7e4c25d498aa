import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useEffect, useMemo, useRef, useState} from 'react';
import {STEP_NAMES} from './steps';

// The header, Android's back button and the browser's dispatch GO_BACK, and the iOS gesture dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Returns {steps, requestedStepName}. steps.position, {stepName, lineIndex?}, follows a request once its step has
 * rendered. A back action goes back one step; any other action leaves the form.
 */
export function useStepNavigation(getInitialPosition) {
  const navigation = useNavigation();
  const [requestedPosition, requestPosition] = useState(getInitialPosition);
  const position = useDeferredValue(requestedPosition);
  const isClosingRef = useRef(false);
  const requestedIndex = STEP_NAMES.indexOf(requestedPosition.stepName);
  const stepIndex = STEP_NAMES.indexOf(position.stepName);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (requestedIndex > 0 && !isClosingRef.current && BACK_ACTION_TYPES.includes(event.data.action.type)) {
          event.preventDefault();
          requestPosition({stepName: STEP_NAMES[requestedIndex - 1]});
        }
      }),
    [navigation, requestedIndex],
  );

  const steps = useMemo(
    () => ({
      position,
      stepIndex,
      openPosition: requestPosition,
      openNextStep: () => requestPosition({stepName: STEP_NAMES[stepIndex + 1]}),
      closeForm() {
        // The user may already have left while a save was in flight.
        if (navigation.isFocused()) {
          isClosingRef.current = true;
          navigation.goBack();
        }
      },
    }),
    [navigation, position, stepIndex],
  );
  return {steps, requestedStepName: requestedPosition.stepName};
}
