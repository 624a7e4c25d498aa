import {useAccount} from '../../../account/AccountProvider';
import {Column, Row} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';
import {StatusPill} from '../../StatusPill';
import {formatOtherParty} from '../describePrescription';

export function PatientHeading({labCase}) {
  const {side} = useAccount();
  return (
    <Column gap={2}>
      <Row>
        <Column isFlexible>
          <Text role="heading" aria-level={2} variant="title">
            {labCase.patientName}
          </Text>
        </Column>
        <StatusPill status={labCase.status} />
      </Row>
      <Text variant="caption" color="onSurfaceVariant">
        {formatOtherParty(labCase, side)}
      </Text>
    </Column>
  );
}
