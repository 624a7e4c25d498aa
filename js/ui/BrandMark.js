import {View} from 'react-native';
import {createUseStyles} from '../theme/createUseStyles';
import {Icon} from './Icon';

export function BrandMark({size = 60}) {
  return (
    <View style={[useStyles().mark, {width: size, height: size, borderRadius: size * 0.3}]}>
      <Icon name="tooth" size={size * 0.66} color="inverseOnSurface" />
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  mark: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand},
}));
