import {StyleSheet} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {IconButton} from '../IconButton';

export function BackButton(buttonProps) {
  const strings = useStrings();
  return (
    <IconButton icon="chevron-left" size={30} label={strings.common.back} style={styles.button} {...buttonProps} />
  );
}

const styles = StyleSheet.create({button: {marginLeft: -12}});
