import {View} from 'react-native';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';

/** Outlines its parent, the card or row whose detail is open in the wide layout. */
export function SelectionOutline() {
  return <View style={useStyles().outline} />;
}

const useStyles = createUseStyles(({colors}) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
}));
