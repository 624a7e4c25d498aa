import {useEffect, useId} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardStickyView} from '../../../src/components/Keyboard';
import {SCREEN_MARGIN, SHADOWS} from '../../theme/metrics';
import {Notice} from '../Notice';
import {useToastStore} from './ToastProvider';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 12000;
const FOOTER_CLEARANCE = 88;

function Toast({toast: {message, action, dismiss}}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(dismiss, action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, action, dismiss]);

  function handleActionPress() {
    dismiss();
    action.onPress();
  }

  return (
    <Notice
      role="alert"
      tone="inverse"
      message={message}
      action={action && {label: action.label, onPress: handleActionPress}}
      style={[styles.toast, !action && styles.passive]}
    />
  );
}

/** Shows the current toast. A modal covers the root host, so each modal renders its own, and the newest host wins. */
export function ToastHost({edge = 'bottom'}) {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const registerHost = useToastStore(state => state.registerHost);
  const toast = useToastStore(state => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const position = edge === 'top' ? {top: insets.top + SCREEN_MARGIN} : {bottom: insets.bottom + FOOTER_CLEARANCE};

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  return (
    toast && (
      <KeyboardStickyView enabled={edge === 'bottom'} style={[styles.host, position]}>
        <Toast toast={toast} />
      </KeyboardStickyView>
    )
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {width: '100%', maxWidth: 480, minHeight: 48, paddingHorizontal: 16, boxShadow: SHADOWS.floating},
  passive: {pointerEvents: 'none'},
});
