import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../../account/AccountProvider';
import {useStrings} from '../../../strings/LocalizationProvider';
import {useToothFormatters} from '../../../teeth/useToothFormatters';
import {Button} from '../../../ui/Button';

export function AmendLineButton({caseId, line}) {
  const navigation = useNavigation();
  const label = useStrings().caseDetail.amendment.action;
  const {formatTeeth} = useToothFormatters();
  const {isReadOnly} = useAccount();
  return (
    <Button
      variant="text"
      icon="pencil-outline"
      label={label}
      aria-label={`${label}, ${line.itemName}, ${formatTeeth(line.teeth)}`}
      disabled={isReadOnly}
      onPress={() => navigation.navigate('AmendLine', {caseId, lineId: line.id})}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -8}});
