import {ActivityIndicator} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useStrings} from '../strings/LocalizationProvider';
import {getThemeColor} from '../theme/themes';

export function Spinner({color = 'primary'}) {
  const theme = useTheme();
  const strings = useStrings();
  return <ActivityIndicator aria-label={strings.common.loading} color={getThemeColor(theme, color)} />;
}
