import {formatCode} from '../../../functions/domain/codes';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {createUseStyles} from '../../theme/createUseStyles';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Sheet} from '../../ui/Sheet';
import {Text} from '../../ui/Text';
import {useShareInviteCode} from './useShareInviteCode';

export function InviteCodeSheet({inviteCode, onClose}) {
  const styles = useStyles();
  const strings = useStrings();
  const {formatDayAndTime} = useFormatters();
  const shareInviteCode = useShareInviteCode(inviteCode);
  return (
    <Sheet
      title={strings.employees.newInviteCode}
      onClose={onClose}
      footer={<Button label={strings.common.share} icon="export-variant" onPress={shareInviteCode} />}>
      <Card gap={4} style={styles.card}>
        <Text variant="headline" color="inverseOnSurface" isCentered selectable style={styles.code}>
          {formatCode(inviteCode.id)}
        </Text>
        <Text variant="caption" color="inverseOnSurfaceVariant" isCentered>
          {strings.employees.expires(formatDayAndTime(inviteCode.expiresAt))}
        </Text>
      </Card>
      <Text color="onSurfaceVariant">{strings.employees.inviteInstructions(strings.account.joinWithCode)}</Text>
    </Sheet>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  card: {paddingVertical: 24, backgroundColor: colors.inverseSurface},
  code: {letterSpacing: 2},
}));
