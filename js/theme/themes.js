import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {FONT_FAMILY} from '../../src/components/Fonts';
import {darkColors, darkTones, lightColors, lightTones} from './colors';

const fonts = configureFonts({config: {fontFamily: FONT_FAMILY, letterSpacing: 0}});

/** Derives the Material roles that Paper's components read, so that none of its default palette shows. */
function buildTheme(baseTheme, colors, tones) {
  const elevationLevels = Object.keys(baseTheme.colors.elevation);
  return {
    ...baseTheme,
    fonts,
    tones,
    colors: {
      ...baseTheme.colors,
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      onBackground: colors.onSurface,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      elevation: Object.fromEntries(elevationLevels.map(level => [level, colors.surface])),
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors, lightTones);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors, darkTones);

/** Resolves a colour token such as 'onSurfaceVariant', or a tone name such as 'warning', to its value. */
export function getThemeColor(theme, colorName) {
  return theme.colors[colorName] ?? theme.tones[colorName].text;
}
