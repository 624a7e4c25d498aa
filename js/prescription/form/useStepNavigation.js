import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {STEP_NAMES} from './steps';

// The header, Android's back button and the browser's dispatch GO_BACK, and the iOS gesture dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Holds the position {stepName, lineIndex?}. A back action goes back one step; any other action leaves the form. */
export function useStepNavigation(getInitialPosition) {
  const navigation = useNavigation();
  const [position, setPosition] = useState(getInitialPosition);
  const isClosingRef = useRef(false);
  const stepIndex = STEP_NAMES.indexOf(position.stepName);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (stepIndex > 0 && !isClosingRef.current && BACK_ACTION_TYPES.includes(event.data.action.type)) {
          event.preventDefault();
          setPosition({stepName: STEP_NAMES[stepIndex - 1]});
        }
      }),
    [navigation, stepIndex],
  );

  return useMemo(
    () => ({
      position,
      stepIndex,
      openPosition: setPosition,
      openNextStep: () => setPosition({stepName: STEP_NAMES[stepIndex + 1]}),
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
}
