import {Text as NativeText, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {getColorStyle} from '../theme/sharedStyles';
import {getThemeColor} from '../theme/themes';
import {TYPOGRAPHY} from '../theme/typography';

/** variant is a key of TYPOGRAPHY, and color a colour token or a tone name. isTabular aligns the digits of amounts. */
export function Text({variant = 'body', color = 'onSurface', isCentered, isTabular, style, ...textProps}) {
  const theme = useTheme();
  return (
    <NativeText
      style={[
        styles[variant],
        getColorStyle(getThemeColor(theme, color)),
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
