import {ErrorBoundary} from 'react-error-boundary';
import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {CrashScreen} from '../ui/screen/CrashScreen';
import {StackHeader} from '../ui/screen/StackHeader';

export function useStackScreenOptions() {
  const isWideLayout = useIsWideLayout();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // In any other mode, a card on the web grows with its content and scrolls the document.
    headerMode: 'float',
    // By default, a stack without animation also loses the iOS back gesture.
    gestureEnabled: Platform.OS === 'ios',
    ...((isWideLayout || isMotionReduced) && {animation: 'none'}),
  };
}

/** Confines a rendering error to its screen, so that the user can go back or try again. */
export function renderScreenBoundary({navigation, children}) {
  const renderFallback = ({resetErrorBoundary}) => (
    <CrashScreen header={navigation.canGoBack() && <StackHeader />} resetErrorBoundary={resetErrorBoundary} />
  );
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
