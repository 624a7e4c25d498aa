import {View} from 'react-native';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII, SHADOWS} from '../theme/metrics';
import {getGapStyle} from '../theme/sharedStyles';

export function Card({gap = 12, style, ...viewProps}) {
  const styles = useStyles();
  return <View style={[styles.card, getGapStyle(gap), style]} {...viewProps} />;
}

const useStyles = createUseStyles(({colors}) => ({
  card: {padding: 14, borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card},
}));
