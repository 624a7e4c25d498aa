import {OPEN_STATUSES} from '../../../../functions/domain/caseStatus';
import {useAccount} from '../../../account/AccountProvider';
import {useStrings} from '../../../strings/LocalizationProvider';
import {useToothFormatters} from '../../../teeth/useToothFormatters';
import {createUseStyles} from '../../../theme/createUseStyles';
import {RADII} from '../../../theme/metrics';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import {Column, Row} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';
import {useAction} from '../../../ui/useAction';
import {acknowledgeAmendment} from '../caseDetailActions';
import {describeAmendment} from './describeAmendment';

function PendingAmendment({amendment}) {
  const styles = useStyles();
  const strings = useStrings();
  const {side, isReadOnly} = useAccount();
  const acknowledgeAction = useAction(acknowledgeAmendment);
  const {restoration, changes} = describeAmendment(amendment, strings, useToothFormatters());
  return (
    <Column gap={10} style={styles.amendment}>
      <Column gap={2}>
        <Text variant="caption" color="onSurfaceVariant">
          {restoration}
        </Text>
        {changes.map(change => (
          <Text key={change} variant="subtitle">
            {change}
          </Text>
        ))}
      </Column>
      {side === 'lab' && (
        <Button
          label={strings.caseDetail.amendment.acknowledge}
          isCompact
          isBusy={acknowledgeAction.isPending}
          disabled={isReadOnly}
          onPress={() => acknowledgeAction.run({caseId: amendment.caseId, amendmentId: amendment.id})}
        />
      )}
    </Column>
  );
}

/** The amendments that the lab has not acknowledged. Its title shows before amendments load, and so offline too. */
export function AmendmentBanner({labCase, amendments = []}) {
  const styles = useStyles();
  const {banner, hint, waiting} = useStrings().caseDetail.amendment;
  const {side} = useAccount();
  if (labCase.unacknowledgedAmendmentCount === 0 || !OPEN_STATUSES.includes(labCase.status)) {
    return null;
  }
  return (
    <Column gap={6} aria-live="polite" style={styles.banner}>
      <Row style={styles.header}>
        <Icon name="file-edit-outline" size={20} color="warning" />
        <Column isFlexible>
          <Text role="heading" aria-level={2} variant="bodyStrong" color="warning">
            {side === 'lab' ? banner(labCase.dentistName) : waiting}
          </Text>
          {side === 'lab' && (
            <Text variant="caption" color="warning">
              {hint}
            </Text>
          )}
        </Column>
      </Row>
      {amendments
        .filter(amendment => !amendment.acknowledgedAt)
        .map(amendment => (
          <PendingAmendment key={amendment.id} amendment={amendment} />
        ))}
    </Column>
  );
}

const useStyles = createUseStyles(({colors, tones}) => ({
  banner: {padding: 5, borderRadius: RADII.card, backgroundColor: tones.warning.fill},
  header: {paddingHorizontal: 9, paddingVertical: 5},
  amendment: {padding: 10, borderRadius: RADII.field, backgroundColor: colors.surface},
}));
