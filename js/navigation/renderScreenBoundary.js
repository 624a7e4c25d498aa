import {ErrorBoundary} from 'react-error-boundary';
import {CrashScreen} from '../ui/screen/CrashScreen';
import {StackHeader} from '../ui/screen/StackHeader';

/** Confines a rendering error to its screen, so that the user can go back or try again. */
export function renderScreenBoundary({navigation, children}) {
  const renderFallback = ({resetErrorBoundary}) => (
    <CrashScreen header={navigation.canGoBack() && <StackHeader />} resetErrorBoundary={resetErrorBoundary} />
  );
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
