import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {useHasElapsed} from '../../utilities/useHasElapsed';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** It appears where Review and Next were, so it starts disabled: a double tap must not send an unreviewed case. */
export function SendButton({disabled, ...buttonProps}) {
  const strings = useStrings();
  const isReady = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return (
    <Button icon="send-outline" label={strings.prescription.send} disabled={disabled || !isReady} {...buttonProps} />
  );
}
