import {useStrings} from '../../strings/LocalizationProvider';
import {getErrorMessage} from '../../strings/messages';
import {RowGroup} from '../../ui/lists/RowGroup';
import {Notice} from '../../ui/Notice';
import {SectionHeader} from '../../ui/SectionHeader';
import {InviteCodeRow} from './InviteCodeRow';

/** The section for query (from useInviteCodes). It renders nothing while there are no codes. */
export function InviteCodes({query: {data: inviteCodes = [], error, retry}}) {
  const strings = useStrings();
  if (error) {
    return (
      <Notice
        tone="warning"
        title={strings.employees.inviteCodes}
        message={getErrorMessage(strings, error)}
        action={{label: strings.common.retry, onPress: () => retry()}}
      />
    );
  }
  return (
    inviteCodes.length > 0 && (
      <>
        <SectionHeader title={strings.employees.inviteCodes} detail={inviteCodes.length} />
        <RowGroup>
          {inviteCodes.map(inviteCode => (
            <InviteCodeRow key={inviteCode.id} inviteCode={inviteCode} />
          ))}
        </RowGroup>
      </>
    )
  );
}
