import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../../account/AccountProvider';
import {Column, Row} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';
import {StatusPill} from '../../StatusPill';
import {formatOtherParty} from '../describePrescription';

export const PatientHeading = memo(function PatientHeading({labCase}) {
  const {side} = useAccount();
  return (
    <Column gap={2}>
      <Row gap={4} isSpread isWrapping>
        <Text role="heading" aria-level={2} variant="title" style={styles.name}>
          {labCase.patientName}
        </Text>
        <StatusPill status={labCase.status} />
      </Row>
      <Text variant="caption" color="onSurfaceVariant">
        {formatOtherParty(labCase, side)}
      </Text>
    </Column>
  );
});

const styles = StyleSheet.create({name: {flexShrink: 1}});
