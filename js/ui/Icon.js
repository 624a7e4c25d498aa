import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from 'react-native-paper';
import {getThemeColor} from '../theme/themes';

/** A decorative Material Design icon. color is a colour token or a tone name. */
export function Icon({name, size = 22, color = 'onSurfaceVariant'}) {
  const theme = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={getThemeColor(theme, color)} />;
}
