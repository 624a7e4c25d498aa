import {Switch, useTheme} from 'react-native-paper';
import {ListRow} from './ListRow';

export function SwitchRow({value, onChange, disabled, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      trailing={
        <Switch
          aria-label={rowProps.title}
          color={colors.primary}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      }
      {...rowProps}
    />
  );
}
