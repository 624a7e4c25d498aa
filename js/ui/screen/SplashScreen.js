import {View} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {createUseStyles} from '../../theme/createUseStyles';
import {BrandMark} from '../BrandMark';

/** Continues the native launch screen while the stored session is read. */
export function SplashScreen() {
  const styles = useStyles();
  const strings = useStrings();
  return (
    <View accessible role="progressbar" aria-label={strings.common.loading} style={styles.splash}>
      <BrandMark size={96} />
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background},
}));
