import memoize from 'lodash.memoize';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {darkTheme, lightTheme} from './themes';

/** Creates a hook that returns buildStyles(theme) for the current theme. The styles are built on first use. */
export function createUseStyles(buildStyles) {
  const getStyles = memoize(isDark => StyleSheet.create(buildStyles(isDark ? darkTheme : lightTheme)));
  return function useStyles() {
    return getStyles(useTheme().dark);
  };
}
