import {formatCode} from '../../../functions/domain/codes';
import {useAccount} from '../../account/AccountProvider';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {useShareText} from '../../ui/useShareText';

/** Returns the function that shares inviteCode with the instructions for joining. */
export function useShareInviteCode(inviteCode) {
  const strings = useStrings();
  const {formatLongDate} = useFormatters();
  const {organization} = useAccount();
  const shareText = useShareText();
  return () =>
    shareText(
      strings.employees.invitation({
        labName: organization.name,
        joinLabel: strings.account.joinWithCode,
        code: formatCode(inviteCode.id),
        date: formatLongDate(inviteCode.expiresAt),
      }),
    );
}
