import {View} from 'react-native';
import {createUseStyles} from '../theme/createUseStyles';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createUseStyles(({colors}) => ({divider: {height: 1, backgroundColor: colors.outlineVariant}}));
