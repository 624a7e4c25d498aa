import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {triggerHaptic} from '../../src/components/Haptics';
import {AppError} from '../services/AppError';
import {useIsOnline} from '../services/ConnectivityProvider';
import {normalizeError} from '../services/normalizeError';
import {useServices} from '../services/ServicesProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {getErrorMessage} from '../strings/messages';
import {useShowToast} from './toast/ToastProvider';

/**
 * Wraps a user action. run(input) calls performAction(services, input), once at a time, with haptic feedback.
 * A failure shows a toast, with Retry when it is transient, unless handleError(appError) returns true.
 */
export function useAction(performAction, {onSuccess, handleError, requiresNetwork = true} = {}) {
  const services = useServices();
  const strings = useStrings();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  // isPending updates one render later, which is too late for the second event of a double tap.
  const isRunningRef = useRef(false);
  const dismissErrorToastRef = useRef(null);

  const {mutate, isPending} = useMutation({
    mutationFn: async input => {
      if (requiresNetwork && !isOnline) {
        throw new AppError('offline', 'The action requires a network connection', {isTransient: true});
      }
      return performAction(services, input);
    },
    onSuccess: (result, input) => {
      triggerHaptic('success');
      onSuccess?.(result, input);
    },
    onError: (cause, input) => {
      const error = normalizeError(cause);
      triggerHaptic('error');
      if (!handleError?.(error)) {
        const retryAction = error.isTransient ? {label: strings.common.retry, onPress: () => run(input)} : undefined;
        dismissErrorToastRef.current = showToast(getErrorMessage(strings, error), retryAction);
      }
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(input) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      dismissErrorToastRef.current?.();
      mutate(input);
    }
  }

  // Retry must not outlive the screen whose input it would submit.
  useEffect(() => () => dismissErrorToastRef.current?.(), []);

  return {run, isPending};
}
