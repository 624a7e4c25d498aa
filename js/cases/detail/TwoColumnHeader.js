import {useNavigation, useNavigationState} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../account/AccountProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {useIsWideLayout} from '../../theme/useIsWideLayout';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {BackButton} from '../../ui/screen/BackButton';
import {Text} from '../../ui/Text';
import {joinDetails} from '../../utilities/joinDetails';
import {StatusPill} from '../StatusPill';
import {ChatButton} from './ChatButton';
import {formatOtherParty} from './describePrescription';

/** actions are Button props. They wrap below a long patient name. */
export function TwoColumnHeader({labCase, actions, onPrint}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const {side} = useAccount();
  const isFirstInPane = useNavigationState(state => state.index === 1);
  const isBesideItsList = useIsWideLayout() && isFirstInPane;
  return (
    <Row isSpread isWrapping style={styles.header}>
      <Row gap={4} style={styles.shrinking}>
        {!isBesideItsList && <BackButton onPress={() => navigation.goBack()} />}
        <Column style={styles.shrinking}>
          <Row gap={10}>
            <Text role="heading" aria-level={1} variant="headline" maxFontSizeMultiplier={1.4} style={styles.shrinking}>
              {labCase.patientName}
            </Text>
            <StatusPill status={labCase.status} />
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {joinDetails(strings.caseDetail.title(labCase.caseNumber), formatOtherParty(labCase, side))}
          </Text>
        </Column>
      </Row>
      <Row isWrapping style={styles.shrinking}>
        <IconButton icon="printer-outline" variant="surface" label={strings.print.action} onPress={onPrint} />
        <ChatButton labCase={labCase} />
        {actions.map(action => (
          <Button key={action.label} {...action} icon={null} isCompact />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 18, paddingBottom: 10},
  shrinking: {flexShrink: 1},
});
