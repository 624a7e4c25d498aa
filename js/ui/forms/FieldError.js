import {useContext, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {getValidationMessage} from '../../strings/messages';
import {Text} from '../Text';
import {RevealViewContext} from '../useRevealView';
import {useVoiceOverAnnouncement} from '../useVoiceOverAnnouncement';

/** Shows the message of validationCode, if any, and scrolls it into view after each submission. */
export function FieldError({validationCode, submitCount}) {
  const strings = useStrings();
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef(null);
  const isInvalid = Boolean(validationCode);
  const message = isInvalid && getValidationMessage(strings, validationCode);
  useVoiceOverAnnouncement(message);

  useEffect(() => {
    if (isInvalid) {
      revealView?.(viewRef.current);
    }
  }, [isInvalid, submitCount, revealView]);

  return (
    isInvalid && (
      <View ref={viewRef} role="alert" aria-live="polite" collapsable={false}>
        <Text variant="caption" color="error">
          {message}
        </Text>
      </View>
    )
  );
}
