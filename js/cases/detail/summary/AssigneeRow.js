import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {OPEN_STATUSES} from '../../../../functions/domain/caseStatus';
import {useAccount} from '../../../account/AccountProvider';
import {useStrings} from '../../../strings/LocalizationProvider';
import {Button} from '../../../ui/Button';
import {Row} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';
import {AssignSheet} from '../../AssignSheet';

export function AssigneeRow({labCase}) {
  const strings = useStrings();
  const {role, isReadOnly} = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {status, assigneeName} = labCase;
  const canAssign = role === 'technician' && OPEN_STATUSES.includes(status);
  if (!assigneeName && !canAssign) {
    return null;
  }
  return (
    <Row>
      <Text color="onSurfaceVariant" style={styles.label}>
        {assigneeName ? `${strings.cases.assignee} ` : strings.caseDetail.notAssigned}
        <Text variant="bodyStrong">{assigneeName}</Text>
      </Text>
      {canAssign && (
        <Button
          variant="text"
          label={assigneeName ? strings.caseDetail.change : strings.caseDetail.assign}
          disabled={isReadOnly}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
      )}
      {isSheetOpen && <AssignSheet labCase={labCase} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  // The 44 pt touch target overlaps the card's gap and padding.
  button: {marginVertical: -10},
});
