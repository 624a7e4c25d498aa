import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {darkTheme, lightTheme} from './themes';

/** Creates a hook that returns buildStyles(theme) for the current theme. */
export function createUseStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
