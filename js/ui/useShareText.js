import {shareText} from '../../src/components/Share';
import {useStrings} from '../strings/LocalizationProvider';
import {useShowToast} from './toast/ToastProvider';
import {useAction} from './useAction';

/** Returns a function that opens the share sheet for a text, or copies it where there is no share sheet. */
export function useShareText() {
  const strings = useStrings();
  const showToast = useShowToast();
  const shareAction = useAction((services, text) => shareText(text), {
    requiresNetwork: false,
    onSuccess: outcome => outcome === 'copied' && showToast(strings.common.copied),
  });
  return shareAction.run;
}
