import {useContext, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {getValidationMessage} from '../../strings/messages';
import {RevealViewContext} from '../screen/ScrollContent';
import {Text} from '../Text';

/** Shows the message of validationCode, if any, and scrolls it into view after each submission. */
export function FieldError({validationCode, submitCount}) {
  const strings = useStrings();
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef(null);
  const isInvalid = Boolean(validationCode);

  useEffect(() => {
    if (isInvalid) {
      revealView?.(viewRef.current);
    }
  }, [isInvalid, submitCount, revealView]);

  return (
    isInvalid && (
      <View ref={viewRef} role="alert" aria-live="polite" collapsable={false}>
        <Text variant="caption" color="error">
          {getValidationMessage(strings, validationCode)}
        </Text>
      </View>
    )
  );
}
