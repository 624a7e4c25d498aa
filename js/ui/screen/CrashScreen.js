import {useStrings} from '../../strings/LocalizationProvider';
import {EmptyState} from '../EmptyState';
import {Screen} from './Screen';

/** The fallback of an error boundary. */
export function CrashScreen({header, resetErrorBoundary}) {
  const strings = useStrings();
  return (
    <Screen header={header}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={strings.common.crashTitle}
        message={strings.common.crashMessage}
        action={{label: strings.common.retry, icon: 'refresh', onPress: () => resetErrorBoundary()}}
      />
    </Screen>
  );
}
