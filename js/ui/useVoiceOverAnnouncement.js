import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks each new message on iOS, which ignores aria-live. A falsy message is skipped. */
export function useVoiceOverAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    }
  }, [message]);
}
