import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../theme/metrics';
import {Icon} from './Icon';

/** A tinted disc that holds icon, or children in its place. */
export function IconCircle({icon, tone = 'progress', size = 40, children}) {
  const {tones} = useTheme();
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size, backgroundColor: tones[tone].fill}]}>
      {children ?? <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full}});
