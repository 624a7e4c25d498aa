import {useTheme} from 'react-native-paper';
import {darkColors, lightColors} from './colors';

export const PRESSED_TOOTH_COLOR = 'rgba(29, 179, 179, 0.3)';

export const lightToothColors = {
  enamel: '#FFFDF7',
  outline: lightColors.outline,
  fissure: '#B4C1C4',
  selectedEnamel: lightColors.brand,
  selectedOutline: lightColors.primary,
  selectedFissure: '#FFFFFF',
  pontic: lightColors.surface,
  band: '#BDEEEC',
  axis: lightColors.fieldOutline,
  label: lightColors.onSurfaceVariant,
};

const darkToothColors = {
  enamel: '#2C3F43',
  outline: '#8CA1A6',
  fissure: darkColors.outline,
  selectedEnamel: darkColors.brand,
  selectedOutline: darkColors.onPrimaryContainer,
  selectedFissure: darkColors.onPrimary,
  pontic: darkColors.surface,
  band: '#175558',
  axis: darkColors.fieldOutline,
  label: darkColors.onSurfaceVariant,
};

export function useToothColors() {
  return useTheme().dark ? darkToothColors : lightToothColors;
}
