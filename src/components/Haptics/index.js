import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {selection: 'selection', success: 'notificationSuccess', error: 'notificationError'};

/** kind is 'selection', 'success' or 'error'. */
export function triggerHaptic(kind) {
  trigger(FEEDBACK_TYPES[kind]);
}
