import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Platform} from 'react-native';
import {BackSwipe} from '../../../src/components/BackSwipe';

/** Replaces the stack's iOS gesture while hasPreviousStep, because that gesture drags the whole form off the screen. */
export function StepBackSwipe({hasPreviousStep, children}) {
  const navigation = useNavigation();

  useEffect(() => {
    if (Platform.OS !== 'ios' || !hasPreviousStep) {
      return undefined;
    }
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: true});
  }, [navigation, hasPreviousStep]);

  return (
    <BackSwipe isEnabled={hasPreviousStep} onSwipe={navigation.goBack}>
      {children}
    </BackSwipe>
  );
}
