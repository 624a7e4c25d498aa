import {useState} from 'react';
import {formatCode} from '../../../functions/domain/codes';
import {useAccount} from '../../account/AccountProvider';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {useAction} from '../../ui/useAction';
import {revokeInviteCode} from '../employeeActions';
import {useShareInviteCode} from './useShareInviteCode';

export function InviteCodeRow({inviteCode}) {
  const strings = useStrings();
  const {formatDayAndTime} = useFormatters();
  const {isReadOnly} = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const shareInviteCode = useShareInviteCode(inviteCode);
  const revokeAction = useAction(revokeInviteCode, {onSuccess: () => setIsConfirming(false)});
  const code = formatCode(inviteCode.id);

  return (
    <>
      <ListRow
        title={code}
        subtitle={strings.employees.expires(formatDayAndTime(inviteCode.expiresAt))}
        trailing={
          <Row gap={0}>
            <IconButton
              icon="export-variant"
              color="primary"
              label={`${strings.common.share} ${code}`}
              onPress={shareInviteCode}
            />
            <IconButton
              icon="trash-can-outline"
              color="onSurfaceVariant"
              label={`${strings.employees.revoke} ${code}`}
              disabled={isReadOnly}
              onPress={() => setIsConfirming(true)}
            />
          </Row>
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={strings.employees.revokeTitle(code)}
          message={strings.employees.revokeMessage}
          confirmLabel={strings.employees.revoke}
          isBusy={revokeAction.isPending}
          onConfirm={() => revokeAction.run(inviteCode.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
